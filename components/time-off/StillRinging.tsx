import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { alarmLabel, describeAlarm } from '@/domain/describe';
import type { Schedule } from '@/domain/resolution/schedule';
import { countOf } from '@/domain/time/format';
import { type DateRange, lengthOf, stillRinging } from '@/domain/time-off/range';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale, useToday } from '@/hooks/use-app-state';

/** What the time off leaves ringing in `schedule`, which already has it. */
export function StillRinging({ schedule, range }: { schedule: Schedule; range: DateRange }): ReactElement {
  const { hour12 } = useLocale();
  const today = useToday();
  const now = useEngineState((state) => state.now);
  const alarms = stillRinging(schedule, range, now);
  const daysOff = `${countOf(lengthOf(range), 'day')} off`;

  if (alarms.length === 0) {
    return (
      <Footnote>{`${daysOff}, and nothing rings. Only a date's own override or extra alarm would.`}</Footnote>
    );
  }
  return (
    <>
      <Footnote>{`${daysOff}. What you set for a single date still rings:`}</Footnote>
      <Group>
        {alarms.map((alarm) => (
          <Row
            key={alarm.at}
            testID="still-rings"
            title={describeAlarm(alarm, today, hour12)}
            subtitle={alarm.source.kind === 'override' ? 'Date override' : alarmLabel(alarm.source)}
          />
        ))}
      </Group>
    </>
  );
}
