import Keyboard from 'lucide-react-native/icons/keyboard';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Way } from '@/components/rota/CycleFields';
import { PatternGallery } from '@/components/rota/PatternGallery';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/scales';

interface FirstStepProps {
  onPick: (pattern: string) => void;
  onOwn: (way: Way) => void;
}

export function FirstStep({ onPick, onOwn }: FirstStepProps): ReactElement {
  const look = { variant: 'tonal', size: 'small', style: styles.way } as const;
  return (
    <Screen title="New rota" leading="close">
      <Footnote>Pick the pattern you work, or make your own.</Footnote>
      <View style={styles.ways}>
        <Button label="Paint days" icon={Paintbrush} onPress={() => onOwn('paint')} {...look} />
        <Button label="Type letters" icon={Keyboard} onPress={() => onOwn('type')} {...look} />
      </View>
      <PatternGallery onPick={onPick} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  way: { flexGrow: 1 },
});
