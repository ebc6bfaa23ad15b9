import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { startTestAlarm, stopRing } from '@/domain/rings/actions';
import { TEST_SOURCE } from '@/domain/rings/ids';
import { countOf } from '@/domain/time/format';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import type { Ring } from '@/types/ring';

const ADVICE = 'Lock your phone now, to hear it as you would in bed.';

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
    <Card
      trailing={
        <Button
          label="Cancel"
          variant="text"
          size="small"
          onPress={() => void engine.act(stopRing(ring.id))}
        />
      }
    >
      <Text role="timer" variant="button">
        Rings in {countOf(seconds, 'second')}
      </Text>
      <Text role="alert" aria-live="polite" variant="caption" tone="muted">
        {ADVICE}
      </Text>
    </Card>
  );
}
