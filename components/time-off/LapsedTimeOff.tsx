import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { formatShortDate } from '@/domain/time/format';
import { useToday } from '@/hooks/use-app-state';
import type { TimeOff } from '@/types/exceptions';

export function LapsedTimeOff({
  timeOff: { label, startDate, endDate },
}: {
  timeOff: TimeOff;
}): ReactElement {
  const today = useToday();
  return (
    <>
      <Notice
        kind="warning"
        title="Your usual alarms ring on these days"
        text="Without Premium this time off is kept, but silences nothing. Renew to have it back."
      />
      <Group>
        {label ? <Row title="Name" value={label} /> : null}
        <Row title="First day" value={formatShortDate(startDate, today)} />
        <Row title="Last day" value={formatShortDate(endDate, today)} />
      </Group>
    </>
  );
}
