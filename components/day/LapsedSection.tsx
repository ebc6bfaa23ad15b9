import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';

import { ShortList } from '@/components/day/ShortList';
import { TimeCard } from '@/components/day/TimeCard';
import { RemovalDialog } from '@/components/editor/RemovalDialog';
import { createExtraRemoval, createOverrideRemoval, type Removal } from '@/components/editor/removals';
import { sourceEditorLink } from '@/components/navigation/links';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { lapsedEntries, type LapsedEntry } from '@/domain/day/entries';
import { sourceLine } from '@/domain/day/explain';
import type { Source } from '@/domain/resolution/claim';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { useEngineState } from '@/hooks/engine-provider';

/** Rules and time off reach further than this screen shows, so they are deleted in their editors. */
function removalOf(source: Source): Removal | null {
  if (source.kind === 'override') return createOverrideRemoval(source.override.date);
  return source.kind === 'extra' ? createExtraRemoval(source.extra) : null;
}

/** What Premium left on this date: kept and greyed until it returns. */
export function LapsedSection({ day }: { day: ResolvedDay }): ReactElement | null {
  const data = useEngineState((state) => state.data);
  const holidays = useEngineState((state) => state.holidays);
  const zone = useEngineState((state) => state.zone);
  const entries = useMemo(() => lapsedEntries(day, { data, holidays, zone }), [day, data, holidays, zone]);
  const [removing, setRemoving] = useState<Removal | null>(null);
  if (entries.length === 0) return null;

  function card({ source, time }: LapsedEntry): ReactElement {
    const removal = removalOf(source);
    return (
      <TimeCard
        key={source.id}
        inactive
        small
        time={time}
        source={source}
        caption={sourceLine(source)}
        notes={['Inactive without Premium.']}
        link={sourceEditorLink(source)}
        trailing={
          removal && <IconButton icon={Trash} label={removal.label} onPress={() => setRemoving(removal)} />
        }
      />
    );
  }

  return (
    <>
      <SectionLabel>On hold</SectionLabel>
      <ShortList items={entries} render={card} />
      {removing && <RemovalDialog removal={removing} onClose={() => setRemoving(null)} />}
    </>
  );
}
