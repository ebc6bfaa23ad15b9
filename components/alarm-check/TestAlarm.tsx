import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { startTestAlarm, stopRing } from '@/domain/rings/actions';
import { TEST_SOURCE } from '@/domain/rings/ids';
import { countOf } from '@/domain/time/format';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import type { Ring } from '@/types/ring';

const ADVICE = 'Lock your phone for a true test.';

export function TestAlarm(): ReactElement {
  const engine = useEngine();
  const waiting = useEngineState(({ data }) =>
    data.alarms.rings.find(({ sourceId, state }) => sourceId === TEST_SOURCE && state === 'scheduled'),
  );

  return (
    <>
      {waiting && <TestCountdown ring={waiting} />}
      <Button
        label="Test alarm"
        icon={BellRing}
        busy={waiting !== undefined}
        onPress={() => void engine.act(startTestAlarm)}
      />
    </>
  );
}

function TestCountdown({ ring }: { ring: Ring }): ReactElement {
  const engine = useEngine();
  const seconds = useSecondsUntil(ring.soundsAt);
  useAnnouncement(ADVICE);

  return (
    <Card>
      <View style={styles.countdown}>
        <Text role="timer" variant="button" style={styles.seconds}>
          Rings in {countOf(seconds, 'second')}
        </Text>
        <Button
          label="Cancel"
          variant="neutral"
          size="small"
          onPress={() => void engine.act(stopRing(ring.id))}
        />
      </View>
      <Text role="alert" aria-live="polite" variant="detail" tone="muted">
        {ADVICE}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  seconds: { flexShrink: 1 },
});
