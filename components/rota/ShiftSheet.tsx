import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Paw } from '@/components/art/Paw';
import { ColorChoice } from '@/components/rota/ColorChoice';
import { useSeriousIntro } from '@/components/serious/use-serious-intro';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldError } from '@/components/ui/FieldError';
import { Group } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TimePicker } from '@/components/ui/TimePicker';
import { SPACE } from '@/constants/scales';
import type { DraftShift } from '@/domain/rota/draft';
import { plainLetters } from '@/domain/rota/parse-pattern';
import { shiftColorName } from '@/domain/rota/shift-color';
import { letterError, letterFor, nameError } from '@/domain/rota/shifts';
import { useAppSettings, useLocale } from '@/hooks/use-app-state';
import type { Shift } from '@/types/rule';

interface ShiftSheetProps {
  /** A new one has no letter yet. */
  opened: DraftShift;
  others: readonly Shift[];
  onKeep: (shift: DraftShift) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** However it is closed, what was entered is kept. Only what cannot be kept is dropped, after a question. */
export function ShiftSheet({ opened, others, onKeep, onRemove, onClose }: ShiftSheetProps): ReactElement {
  const { hour12 } = useLocale();
  const { stepGoal } = useAppSettings();
  // With its colour named, a shift keeps it under a new letter.
  const initial = { ...opened, color: shiftColorName(opened) };
  const [shift, setShift] = useState<DraftShift>(initial);
  const [ownLetter, setOwnLetter] = useState(opened.code !== letterFor(opened.name, others));
  const [timeError, setTimeError] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState(false);

  const set = (fields: Partial<Shift>): void => setShift((before) => ({ ...before, ...fields }));
  const { turnOn, intro } = useSeriousIntro(() => set({ serious: true }));
  const errors = { name: nameError(shift.name), letter: letterError(shift.code, others) };
  const problem = errors.name ?? errors.letter ?? timeError;
  const changed = !shallow(shift, initial);

  function done(): void {
    setTried(true);
    if (problem) return;
    if (changed) onKeep({ ...shift, name: shift.name.trim() });
    onClose();
  }

  function leave(): void {
    if (!changed) onClose();
    else if (problem) setLeaving(true);
    else done();
  }

  return (
    <>
      <Sheet
        visible
        title={opened.code ? 'Edit shift' : 'New shift'}
        onClose={leave}
        footer={
          <>
            <FieldError message={tried ? problem : null} />
            <Button label="Done" onPress={done} />
          </>
        }
      >
        <View style={styles.naming}>
          <TextField
            label="Name"
            defaultValue={opened.name}
            onChangeText={(name) =>
              set(ownLetter ? { name } : { name, code: letterFor(name + opened.code, others) })
            }
            aria-invalid={tried && errors.name !== null}
            placeholder="Like Late or On call"
            enterKeyHint="done"
            style={styles.name}
          />
          <TextField
            label="Letter"
            value={shift.code}
            onChangeText={(text) => {
              setOwnLetter(true);
              // A second letter, typed on either side, takes the place of the first.
              const letters = plainLetters(text);
              set({ code: letters.length > 1 ? letters.replace(shift.code, '').charAt(0) : letters });
            }}
            aria-invalid={tried && errors.letter !== null}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            style={styles.letter}
          />
        </View>
        <ColorChoice value={shiftColorName(shift)} onChange={(color) => set({ color })} />
        <SectionLabel>The alarm rings at</SectionLabel>
        <TimePicker
          value={shift.time}
          hour12={hour12}
          onChange={(time) => set({ time })}
          onError={setTimeError}
        />
        <Group>
          <SwitchRow
            icon={Paw}
            title="Serious Alarm"
            subtitle={`Stops after ${stepGoal} steps`}
            value={shift.serious}
            onChange={shift.serious ? (serious) => set({ serious }) : turnOn}
          />
        </Group>
        {onRemove && (
          <Button
            label="Remove shift"
            variant="dangerText"
            size="small"
            onPress={() => {
              onRemove();
              onClose();
            }}
          />
        )}
      </Sheet>
      {intro}
      <ConfirmDialog
        visible={leaving}
        title="Discard the changes to this shift?"
        message={problem ?? undefined}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setLeaving(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  naming: { flexDirection: 'row', gap: SPACE.sm },
  name: { flex: 5 },
  letter: { flex: 2 },
});
