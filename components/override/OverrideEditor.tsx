import { type ReactElement, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { AlarmTimeField } from '@/components/editor/AlarmTimeField';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { createOverrideRemoval } from '@/components/editor/removals';
import { SeriousChoice } from '@/components/override/SeriousChoice';
import { ShiftSwap } from '@/components/override/ShiftSwap';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { claimsOn } from '@/domain/day/claims';
import { usualNote } from '@/domain/day/explain';
import { overrideDraft } from '@/domain/day/override-draft';
import { saveOverride } from '@/domain/edits/exceptions';
import { formatShortDate } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale, useOutlook, useToday } from '@/hooks/use-app-state';
import type { DateOverride } from '@/types/exceptions';
import type { LocalDate } from '@/types/fields';

export function OverrideEditor({ date, seriousOff }: { date: LocalDate; seriousOff: boolean }): ReactElement {
  const day = useOutlook().schedule.day(date);
  const today = useToday();
  const { hour12 } = useLocale();
  const stored = useEngineState((state) => state.data.overrides.find((override) => override.date === date));
  const [existed] = useState(stored !== undefined);
  const [initial] = useState(() => overrideDraft(day, stored));
  const [draft, setDraft] = useState(seriousOff ? { ...initial, serious: false } : initial);
  const [timeError, setTimeError] = useState<string | null>(null);
  const edit = useMemo(() => saveOverride(draft), [draft]);

  const change = (fields: Partial<DateOverride>): void => setDraft((before) => ({ ...before, ...fields }));
  const shifts = claimsOn(day).flatMap(({ source }) => (source.kind === 'rota' ? source.rule.shifts : []));

  return (
    <EditorScreen
      title={`Override ${formatShortDate(date, today)}`}
      feature="override"
      edit={edit}
      dirty={!shallow(draft, initial)}
      inputError={timeError}
      remove={existed ? createOverrideRemoval(date) : undefined}
    >
      {date < today && <Notice kind="warning" text="This day is over. Pick a later one on the Calendar." />}
      <Footnote>{usualNote(day, hour12)}</Footnote>
      {shifts.length > 0 && (
        <ShiftSwap
          shifts={shifts}
          code={draft.shiftCode}
          onPick={({ code, time }) => change({ shiftCode: code, time })}
        />
      )}
      <AlarmTimeField
        value={draft.time}
        onChange={(time) => change({ time, shiftCode: undefined })}
        onError={setTimeError}
      />
      <SeriousChoice draft={draft} edit={edit} onChange={(serious) => change({ serious })} />
    </EditorScreen>
  );
}
