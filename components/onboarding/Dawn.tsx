import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SunriseScene } from '@/components/scene/SunriseScene';
import { useJustChanged } from '@/hooks/use-just-changed';

const TROT_MS = 1000;
/** What the words and buttons need at the usual text size. The picture takes the rest, within bounds. */
const WORDS_HEIGHT = 550;
const HEIGHT = { min: 116, max: 450 };

function useRoom(): { picture: number; spare: number } {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = height - top - bottom - WORDS_HEIGHT * fontScale;
  return { picture: clamp(room, HEIGHT.min, HEIGHT.max), spare: Math.max(0, room - HEIGHT.max) };
}

/** The picture over the pages, reaching under the status bar. Each page brings the sun a little higher. */
export function Dawn({ progress }: { progress: number }): ReactElement {
  const height = useSafeAreaInsets().top + useRoom().picture;
  const walking = useJustChanged(progress, TROT_MS);
  return (
    <View style={{ height }}>
      <StatusBar style={progress < 1 ? 'light' : 'dark'} />
      <SunriseScene progress={progress} walking={walking} />
    </View>
  );
}

/** Keeps the pages clear of the picture and, on a tablet, midway down the rest. */
export function DawnSpace(): ReactElement {
  const { picture, spare } = useRoom();
  return <View style={{ height: picture + spare / 2 }} />;
}
