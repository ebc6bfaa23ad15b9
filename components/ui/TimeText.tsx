import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TYPE } from '@/constants/scales';
import { timeParts } from '@/domain/time/format';
import type { LocalTime } from '@/types/fields';

interface TimeTextProps {
  time: LocalTime;
  hour12: boolean;
}

/** A large, light time with a small AM or PM. */
export function TimeText({ time, hour12 }: TimeTextProps): ReactElement {
  const { clock, period } = timeParts(time, hour12);
  return (
    <Text variant="display">
      {clock}
      {period && (
        <Text
          weight="medium"
          maxFontSizeMultiplier={TYPE.display.maxScale}
          style={styles.period}
        >{` ${period}`}</Text>
      )}
    </Text>
  );
}

// On a phone, a smaller line height in nested text would clip the large figures.
const styles = StyleSheet.create({ period: { lineHeight: undefined } });
