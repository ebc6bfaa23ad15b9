import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PulsingClock } from '@/components/ringing/PulsingClock';
import { RegularAnswers, SeriousAnswer } from '@/components/ringing/RingAnswers';
import { WakingScreen } from '@/components/ringing/WakingScreen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { isSerious } from '@/domain/rings/mission';
import { formatLongDate, formatTime } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale, useToday } from '@/hooks/use-app-state';
import type { Ring } from '@/types/ring';

/** A ring with its answers. `children` go between the time and the buttons. */
export function RingFace({ ring, children }: { ring: Ring; children: ReactNode }): ReactElement {
  const today = useToday();
  const { hour12 } = useLocale();
  // After a snooze or a slow waking, the alarm's own time would tell the sleeper that it is earlier than it is.
  const time = useEngineState(({ zone, now }) => zone.timeAt(now));

  return (
    <WakingScreen
      heading={
        <>
          <Text heading={1} variant="label" weight="bold" tone="primary" align="center" style={styles.label}>
            {ring.label}
          </Text>
          <Text variant="headline" align="center">
            {formatLongDate(today)}
          </Text>
          {time !== ring.time && (
            <Text variant="detail" tone="muted" align="center">
              Set for {formatTime(ring.time, hour12)}
            </Text>
          )}
        </>
      }
      footer={isSerious(ring) ? <SeriousAnswer ring={ring} /> : <RegularAnswers key={ring.id} ring={ring} />}
    >
      <PulsingClock time={time} hour12={hour12} pose={isSerious(ring) ? 'standing' : 'sleeping'} />
      {children}
    </WakingScreen>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACE.xs, letterSpacing: 1, textTransform: 'uppercase' },
});
