import { type ReactElement, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { LapsedScreen } from '@/components/editor/LapsedScreen';
import { createTimeOffRemoval } from '@/components/editor/removals';
import { FirstMorningBack } from '@/components/time-off/FirstMorningBack';
import { LapsedTimeOff } from '@/components/time-off/LapsedTimeOff';
import { RangeField } from '@/components/time-off/RangeField';
import { StillRinging } from '@/components/time-off/StillRinging';
import { TextField } from '@/components/ui/TextField';
import { saveTimeOff } from '@/domain/edits/exceptions';
import { getLabelError } from '@/domain/edits/label-error';
import { firstMorningBack, type RangeChoice } from '@/domain/time-off/range';
import { useEngine } from '@/hooks/engine-provider';
import { useIsPremium, useToday } from '@/hooks/use-app-state';
import { usePreview } from '@/hooks/use-preview';
import type { TimeOff } from '@/types/exceptions';

const NO_DATES = { startDate: '', endDate: '' };

export function TimeOffEditor({ saved }: { saved?: TimeOff }): ReactElement {
  const { device } = useEngine();
  const today = useToday();
  const premium = useIsPremium();
  const [initial] = useState(() => saved ?? { id: device.newId(), label: '', ...NO_DATES });
  const [label, setLabel] = useState(initial.label);
  // Of time off that has begun, it is the end that moves.
  const [choice, setChoice] = useState<RangeChoice>({
    range: saved ?? null,
    picking: saved && saved.startDate <= today ? 'endDate' : 'startDate',
  });
  const { range } = choice;
  const draft = useMemo(() => ({ ...initial, ...range, label }), [initial, range, label]);
  const edit = useMemo(() => saveTimeOff(draft), [draft]);
  // The name changes nothing that rings.
  const preview = usePreview(useMemo(() => saveTimeOff({ ...initial, ...range }), [initial, range]));

  const remove = saved && createTimeOffRemoval(saved);

  if (saved && remove && !premium) {
    return (
      <LapsedScreen title="Time off" feature="timeOff" remove={remove}>
        <LapsedTimeOff timeOff={saved} />
      </LapsedScreen>
    );
  }

  return (
    <EditorScreen
      title={saved ? 'Time off' : 'New time off'}
      feature="timeOff"
      edit={edit}
      dirty={!shallow(draft, initial)}
      inputError={range ? null : 'Tap your first day off on the calendar.'}
      remove={remove}
    >
      {premium && (
        <FirstMorningBack
          alarm={range && preview.ok ? firstMorningBack(preview.outlook.schedule, range) : undefined}
        />
      )}
      <RangeField value={choice} onChange={setChoice} />
      {range && preview.ok && <StillRinging schedule={preview.outlook.schedule} range={range} />}
      <TextField
        label="Name (optional)"
        value={label}
        onChangeText={setLabel}
        error={getLabelError(label, 'name')}
        placeholder="Summer leave, a long weekend"
        enterKeyHint="done"
      />
    </EditorScreen>
  );
}
