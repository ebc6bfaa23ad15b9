import { type ReactElement, useMemo } from 'react';

import { AlarmCard } from '@/components/day/AlarmCard';
import { OffCard } from '@/components/day/OffCard';
import { RingCard } from '@/components/day/RingCard';
import { ShortList } from '@/components/day/ShortList';
import { Footnote } from '@/components/ui/Footnote';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { dayEntries } from '@/domain/day/entries';
import { silencedExtrasNote } from '@/domain/day/explain';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { useEngineState } from '@/hooks/engine-provider';

/** What has rung on a date, then what the rules give it besides. */
export function AlarmsSection({ day, past }: { day: ResolvedDay; past: boolean }): ReactElement {
  const history = useEngineState((state) => state.data.history);
  const underWay = useEngineState((state) => state.data.alarms.rings);
  const silenced = useEngineState((state) => silencedExtrasNote(day, state.data.extras));
  const { recorded, planned } = useMemo(
    () => dayEntries(day, history.concat(underWay)),
    [day, history, underWay],
  );

  return (
    <>
      {recorded.length > 0 && <SectionLabel>What happened</SectionLabel>}
      <ShortList
        items={recorded}
        isPinned={({ plan }) => plan !== null && plan.source === day.main?.source}
        render={(entry) => (
          <RingCard key={`${entry.ring.id} ${entry.plan?.source.id}`} entry={entry} past={past} />
        )}
      />
      {(planned.length > 0 || !day.main) && (
        <SectionLabel>{past ? 'By your current rules' : 'Alarms'}</SectionLabel>
      )}
      {!day.main && <OffCard day={day} past={past} />}
      <ShortList
        items={planned}
        isPinned={({ source }) => source === day.main?.source}
        render={(entry) => <AlarmCard key={entry.source.id} entry={entry} past={past} />}
      />
      {silenced && <Footnote>{silenced}</Footnote>}
    </>
  );
}
