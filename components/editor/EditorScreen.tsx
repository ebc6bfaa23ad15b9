import { useIsFocused } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Removal } from '@/components/editor/removals';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { goBack } from '@/components/ui/go-back';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { PremiumFeature } from '@/constants/premium-features';
import type { Edit, Refusal } from '@/domain/edits/edit';
import type { Schedule } from '@/domain/resolution/schedule';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useIsPremium } from '@/hooks/use-app-state';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useSave } from '@/hooks/use-save';

interface EditorScreenProps {
  title: string;
  /** Saves the draft. Memoize it: a refusal shows until it changes. */
  edit: Edit;
  /** Whether leaving would drop something that the user changed. */
  dirty: boolean;
  /** Typed text that is not valid yet, which blocks saving. */
  inputError?: string | null;
  /** Set where saving needs Premium. */
  feature?: PremiumFeature;
  /** For a record that already exists. */
  remove?: Removal;
  /** A way out of a refusal, such as a link to the rule in the way. */
  refusalAction?: (refusal: Refusal, saveInstead: (edit: Edit) => void) => Action | undefined;
  children: ReactNode;
}

/** A press of Save. Its refusal holds only for the draft and the saved records that it was about. */
interface Attempt {
  edit: Edit;
  schedule: Schedule;
  refusal: Refusal | null;
}

/** What every editor shares: Save, the reason for a refusal, a confirmed delete and a question before leaving. */
export function EditorScreen({
  title,
  edit,
  dirty,
  inputError,
  feature,
  remove,
  refusalAction,
  children,
}: EditorScreenProps): ReactElement {
  const save = useSave();
  const gate = usePremiumGate();
  const premium = useIsPremium();
  const focused = useIsFocused();
  const { store } = useEngine();
  const [phase, setPhase] = useState<'editing' | 'confirmingDelete' | 'saving' | 'saved'>('editing');
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const question = useLeaveGuard(dirty && phase !== 'saved');

  useEffect(() => {
    // An alarm may have opened over the editor meanwhile, and going back would close that instead.
    if (phase === 'saved' && focused) goBack();
  }, [phase, focused]);

  function recordAttempt(refusal: Refusal | null): void {
    setAttempt({ edit, schedule: store.getState().outlook.schedule, refusal });
  }

  async function submit(change: Edit, confirm: string = 'Saved'): Promise<void> {
    setPhase('saving');
    const result = await save(change, { confirm, quietRefusal: true });
    recordAttempt(result.ok ? null : result);
    setPhase(result.ok ? 'saved' : 'editing');
  }

  function onSave(): void {
    if (inputError) recordAttempt(null);
    else if (feature && !premium) gate(feature);
    else void submit(edit);
  }

  const isAttemptCurrent = useEngineState(
    ({ outlook }) => attempt?.edit === edit && attempt.schedule === outlook.schedule,
  );
  const refusal = isAttemptCurrent && !inputError ? attempt?.refusal : null;
  const problem = isAttemptCurrent ? (inputError ?? refusal?.message) : undefined;

  return (
    <Screen
      title={title}
      leading="close"
      trailing={
        remove && (
          <IconButton icon={Trash} label={remove.label} onPress={() => setPhase('confirmingDelete')} />
        )
      }
      footer={
        <>
          {problem && (
            <Notice
              kind="error"
              title={problem}
              action={refusal ? refusalAction?.(refusal, (other) => void submit(other)) : undefined}
            />
          )}
          <Button label="Save" busy={phase === 'saving' || phase === 'saved'} onPress={onSave} />
        </>
      }
    >
      {feature && !premium && (
        <Notice
          kind="warning"
          text="Saving this needs Premium."
          action={{ label: 'See Premium', onPress: () => gate(feature) }}
        />
      )}
      {children}
      {remove && (
        <ConfirmDialog
          visible={phase === 'confirmingDelete'}
          title={remove.question}
          message={remove.consequence}
          confirmLabel="Delete"
          onConfirm={() => void submit(remove.edit, 'Deleted')}
          onCancel={() => setPhase('editing')}
        />
      )}
      <ConfirmDialog
        visible={question.asking}
        title="Discard your changes?"
        message="They have not been saved, so your alarms stay as they were."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={question.leave}
        onCancel={question.stay}
      />
    </Screen>
  );
}
