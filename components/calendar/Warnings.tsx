import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement, useState } from 'react';

import { NoticeLine } from '@/components/calendar/NoticeLine';
import { WarningCard } from '@/components/calendar/WarningCard';
import { Group, GroupSection } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/domain/time/format';
import { calendarWarnings } from '@/domain/warnings/calendar-warnings';
import type { Warning } from '@/domain/warnings/warning';
import { useEngineState } from '@/hooks/engine-provider';
import { useAlarmChecks } from '@/hooks/use-alarm-checks';

export function Warnings(): ReactElement | null {
  const state = useEngineState((whole) => whole);
  const [first, ...others] = calendarWarnings(state, useAlarmChecks());
  return first ? <MostUrgent first={first} others={others} /> : null;
}

/** One warning and a count of the others. A sheet has them all in full. */
function MostUrgent({ first, others }: { first: Warning; others: Warning[] }): ReactElement {
  const [showingAll, setShowingAll] = useState(false);
  const open = (): void => setShowingAll(true);
  const close = (): void => setShowingAll(false);
  const count = others.length > 0 ? countOf(others.length, 'more warning') : undefined;
  const label = count ?? (first.changes && 'See the dates');

  return (
    <>
      {first.level === 'standing' ? (
        <NoticeLine icon={TriangleAlert} title={first.title} detail={count} onPress={open} />
      ) : (
        <WarningCard warning={first} secondaryAction={label ? { label, onPress: open } : undefined} />
      )}
      <Sheet visible={showingAll} title="Warnings" onClose={close}>
        {[first, ...others].map((warning) => (
          <Fragment key={warning.topic}>
            <WarningCard warning={warning} onLeave={close} />
            {warning.changes && <ChangedDates {...warning.changes} />}
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}

function ChangedDates({ dates, more }: NonNullable<Warning['changes']>): ReactElement {
  return (
    <Group>
      {dates.map(({ date, change }) => (
        <Row key={date} title={date} subtitle={change} />
      ))}
      {more && (
        <GroupSection>
          <Text variant="detail" tone="muted">
            Later dates change too.
          </Text>
        </GroupSection>
      )}
    </Group>
  );
}
