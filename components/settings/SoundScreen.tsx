import Bird from 'lucide-react-native/icons/bird';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Pup } from '@/components/art/Pup';
import { Sun } from '@/components/art/Sun';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import type { Glyph } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Screen } from '@/components/ui/Screen';
import { RADIUS, SPACE } from '@/constants/scales';
import { SOUND_IDS, type SoundId, SOUNDS } from '@/constants/sounds';
import { makeStyles } from '@/hooks/theme-provider';
import { useAlarmChecks, useCheckFix } from '@/hooks/use-alarm-checks';
import { useSettingsForm } from '@/hooks/use-settings-form';
import { useSoundPreview } from '@/hooks/use-sound-preview';

const ROOMY_HEIGHT = 640;
const ICONS: Record<SoundId, Glyph> = { sunrise: Sunrise, birdsong: Bird, marimba: Music, bugle: Megaphone };

export function SoundScreen(): ReactElement {
  const { settings, change } = useSettingsForm();
  const { playing, play, stop } = useSoundPreview();
  const preview = playing
    ? { label: 'Stop preview', icon: CircleStop, onPress: stop }
    : { label: 'Play preview', icon: CirclePlay, onPress: () => play(settings.soundId) };

  return (
    <Screen title="Sound" footer={<Button variant="tonal" {...preview} />}>
      <VolumeWarning />
      <Sleepers awake={playing !== null} />
      <Group radioLabel="Alarm sound">
        {SOUND_IDS.map((soundId) => (
          <RadioRow
            key={soundId}
            icon={soundId === playing ? Volume2 : ICONS[soundId]}
            tint={soundId === playing ? 'tertiary' : 'primary'}
            title={SOUNDS[soundId].name}
            subtitle={SOUNDS[soundId].description}
            selected={soundId === settings.soundId}
            onPress={() => {
              play(soundId);
              change({ soundId });
            }}
          />
        ))}
      </Group>
      <Footnote>Tap a sound to choose it and hear it. Every alarm uses it.</Footnote>
    </Screen>
  );
}

/** A preview wakes them. On a short phone they leave the room to the sounds. */
function Sleepers({ awake }: { awake: boolean }): ReactElement | null {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < ROOMY_HEIGHT) return null;
  return (
    <View style={styles.picture}>
      <Sun size={128} awake={awake} />
      <Pup size={124} pose={awake ? 'standing' : 'sleeping'} />
    </View>
  );
}

/** A preview plays at the alarm volume, so this explains a silent one. */
function VolumeWarning(): ReactElement | null {
  const check = useAlarmChecks().find(({ topic }) => topic === 'alarmVolume');
  const applyFix = useCheckFix();
  const fix = check?.fix;
  if (!fix) return null;
  const action = { label: fix.label, onPress: () => applyFix(fix) };
  return <Notice kind="warning" title={check.title} text={check.detail} action={action} />;
}

const useStyles = makeStyles((colors) => ({
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryContainer,
  },
}));
