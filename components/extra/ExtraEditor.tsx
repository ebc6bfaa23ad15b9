import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactElement, useMemo, useState } from 'react';

import { DateField } from '@/components/editor/DateField';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { createExtraRemoval } from '@/components/editor/removals';
import { ExtraPreview } from '@/components/extra/ExtraPreview';
import { Group } from '@/components/ui/Group';
import { Segmented } from '@/components/ui/Segmented';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TimePicker } from '@/components/ui/TimePicker';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import { saveExtra } from '@/domain/edits/exceptions';
import { getLabelError } from '@/domain/edits/label-error';
import { weekdayOf } from '@/domain/time/dates';
import { useLocale, useToday } from '@/hooks/use-app-state';
import type { ExtraAlarm } from '@/types/exceptions';

const REPEATS = [
  { value: false, label: 'One date' },
  { value: true, label: 'Every week' },
];

export function ExtraEditor({ initial, isNew }: { initial: ExtraAlarm; isNew: boolean }): ReactElement {
  const today = useToday();
  const { hour12, firstWeekday } = useLocale();
  // The form keeps both a date and weekdays, so that trying the other kind loses nothing.
  const [form, setForm] = useState({
    ...initial,
    date: initial.date ?? today,
    weekdays: initial.date ? [weekdayOf(initial.date)] : initial.weekdays,
  });
  const [weekly, setWeekly] = useState(initial.date === null);
  const [timeError, setTimeError] = useState<string | null>(null);
  const change = (fields: Partial<typeof form>): void => setForm((before) => ({ ...before, ...fields }));

  const draft = useMemo(() => (weekly ? { ...form, date: null } : { ...form, weekdays: [] }), [form, weekly]);
  const edit = useMemo(() => saveExtra(draft), [draft]);
  const labelError = getLabelError(form.label, 'label');

  return (
    <EditorScreen
      title={isNew ? 'New extra alarm' : 'Extra alarm'}
      feature="extra"
      edit={edit}
      dirty={JSON.stringify(draft) !== JSON.stringify(initial)}
      inputError={timeError ?? labelError}
      remove={isNew ? undefined : { ...createExtraRemoval(initial), label: 'Delete extra alarm' }}
    >
      <TextField
        label="Label"
        placeholder="Nap, medicine, second shift"
        value={form.label}
        error={labelError}
        enterKeyHint="done"
        onChangeText={(label) => change({ label })}
      />
      <Segmented label="Repeat" options={REPEATS} value={weekly} onChange={setWeekly} />
      {weekly ? (
        <WeekdayPicker
          value={form.weekdays}
          firstWeekday={firstWeekday}
          onChange={(weekdays) => change({ weekdays })}
        />
      ) : (
        <Group>
          <DateField title="Date" value={form.date} earliest={today} onChange={(date) => change({ date })} />
        </Group>
      )}
      <TimePicker
        value={form.time}
        hour12={hour12}
        onChange={(time) => change({ time })}
        onError={setTimeError}
      />
      <Group>
        <SwitchRow
          icon={AlarmClock}
          title="Always regular"
          subtitle="No walking, even on a Serious date"
          value={form.alwaysRegular}
          onChange={(alwaysRegular) => change({ alwaysRegular })}
        />
      </Group>
      <ExtraPreview extra={draft} edit={edit} />
    </EditorScreen>
  );
}
