import type { ReactElement } from 'react';

import { HollowPaw } from '@/components/art/HollowPaw';
import { TimeCard } from '@/components/day/TimeCard';
import { sourceEditorLink } from '@/components/navigation/links';
import { Badge, SeriousBadge } from '@/components/ui/Badge';
import type { PlannedEntry } from '@/domain/day/entries';
import { alarmNotes, sourceLine } from '@/domain/day/explain';
import { ringsAsSerious } from '@/domain/outlook';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale, useOutlook } from '@/hooks/use-app-state';

/** An alarm that the rules give and that has no ring on record. */
export function AlarmCard({ entry, past }: { entry: PlannedEntry; past: boolean }): ReactElement {
  const { alarm, source } = entry;
  const outlook = useOutlook();
  const { schedule } = outlook;
  const { hour12 } = useLocale();
  const over = useEngineState((state) => alarm.at <= state.now);
  const badge = ringsAsSerious(outlook, alarm) ? (
    <SeriousBadge />
  ) : (
    <Badge label="Regular" icon={HollowPaw} tint="neutral" />
  );

  return (
    <TimeCard
      time={alarm.time}
      source={source}
      caption={sourceLine(source)}
      notes={[
        ...alarmNotes(entry, schedule.day(alarm.date), schedule.zone, hour12),
        over ? 'No ring was recorded at this time.' : null,
      ]}
      badge={alarm.serious && !over && badge}
      link={past ? undefined : sourceEditorLink(source)}
      inactive={over}
    />
  );
}
