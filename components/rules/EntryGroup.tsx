import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryCard } from '@/components/rules/EntryCard';
import { KINDS } from '@/components/rules/kinds';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Entry, EntryKind } from '@/domain/rules/list';

const SHOWN = 3;

interface EntryGroupProps {
  kind: EntryKind;
  /** Its place among the groups on show, from 1. */
  rank: number;
  entries: readonly Entry[];
}

/** One kind's first few records, and the way to the rest. Weekday rules, at most seven, all show. */
export function EntryGroup({ kind, rank, entries }: EntryGroupProps): ReactElement {
  const { group } = KINDS[kind];
  const shown = kind === 'weekday' ? entries : entries.slice(0, SHOWN);
  return (
    <>
      <SectionLabel>{kind === 'extra' ? group : `${rank} · ${group}`}</SectionLabel>
      {shown.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {shown.length < entries.length && (
        <Button
          label={`Show all ${entries.length}`}
          aria-label={`Show all ${entries.length}, ${group}`}
          variant="text"
          size="small"
          onPress={() => router.navigate({ pathname: '/rules/[list]', params: { list: kind } })}
        />
      )}
    </>
  );
}
