import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DatePicker } from '@/components/month/DatePicker';
import { overrideLink } from '@/components/navigation/links';
import { Sheet } from '@/components/ui/Sheet';
import type { EntryKind } from '@/domain/rules/list';
import { useToday } from '@/hooks/use-app-state';
import { useKindGate } from '@/hooks/use-kind-gate';
import type { LocalDate } from '@/types/fields';

const EDITORS: Record<Exclude<EntryKind, 'override'>, Href> = {
  weekday: '/rule/new',
  holiday: '/rule/new?kind=holiday',
  nthWeek: '/rule/new?kind=nthWeek',
  rota: '/rota/new',
  timeOff: '/time-off/new',
  extra: '/extra/new',
};

interface NewEntry {
  add: (kind: EntryKind) => void;
  /** For the caller to draw: an override needs its date before its editor opens. */
  datePicker: ReactNode;
}

/** Leads to the editor for a new record of any kind, by way of Premium where the kind is locked. */
export function useNewEntry(go: (editor: Href) => void): NewEntry {
  const gate = useKindGate();
  const today = useToday();
  const [pickingDate, setPickingDate] = useState(false);

  function override(date: LocalDate): void {
    setPickingDate(false);
    go(overrideLink(date));
  }

  return {
    add: (kind) => gate(kind, () => (kind === 'override' ? setPickingDate(true) : go(EDITORS[kind]))),
    datePicker: (
      <Sheet visible={pickingDate} title="Override which date?" onClose={() => setPickingDate(false)}>
        <DatePicker first={null} earliest={today} onPick={override} />
      </Sheet>
    ),
  };
}
