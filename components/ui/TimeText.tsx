import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';
import { TYPE } from '@/constants/scales';
import { timeParts } from '@/domain/time/format';
import type { LocalTime } from '@/types/fields';

interface TimeTextProps {
  time: LocalTime;
  hour12: boolean;
  tone?: Tone;
}

/** A large, light time with a small AM or PM. */
export function TimeText({ time, hour12, tone }: TimeTextProps): ReactElement {
  const { clock, period } = timeParts(time, hour12);
  return (
    <Text variant="display" tone={tone}>
      {clock}
      {period && (
        <Text
          weight="medium"
          tone={tone}
          maxFontSizeMultiplier={TYPE.display.maxScale}
          style={styles.period}
        >{` ${period}`}</Text>
      )}
    </Text>
  );
}

// On a phone, a smaller line height in nested text would clip the large figures.
const styles = StyleSheet.create({ period: { lineHeight: undefined } });
