import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { LapsedScreen } from '@/components/editor/LapsedScreen';
import { createRuleRemoval } from '@/components/editor/removals';
import { CycleFields, type Way } from '@/components/rota/CycleFields';
import { DateFields } from '@/components/rota/DateFields';
import { FirstStep } from '@/components/rota/FirstStep';
import { LapsedRota } from '@/components/rota/LapsedRota';
import { MonthPreview } from '@/components/rota/MonthPreview';
import { RotaOptions } from '@/components/rota/RotaOptions';
import { ShiftFields } from '@/components/rota/ShiftFields';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Edit, Refusal } from '@/domain/edits/edit';
import { anchorError, askedDate, pickPattern, typingError } from '@/domain/rota/draft';
import { handOverNote } from '@/domain/rota/wording';
import { addDays } from '@/domain/time/dates';
import { formatMonthDay } from '@/domain/time/format';
import { useIsPremium, useToday } from '@/hooks/use-app-state';
import { usePreview } from '@/hooks/use-preview';
import { useRotaDraft } from '@/hooks/use-rota-draft';
import type { RotaRule } from '@/types/rule';

export function RotaEditor({ saved }: { saved?: RotaRule }): ReactElement {
  const today = useToday();
  const premium = useIsPremium();
  const { draft, change, rota, dirty, save, previous, saveReplacingPrevious } = useRotaDraft(saved);
  const preview = usePreview(saveReplacingPrevious);
  const [way, setWay] = useState<Way | null>(saved ? 'ready' : null);
  const [askingDay, setAskingDay] = useState(false);

  const remove = saved && createRuleRemoval(saved);

  function pick(pattern: string): void {
    change(pickPattern(pattern, today));
    setWay('ready');
    setAskingDay(true);
  }

  function getOverlapAction(refusal: Refusal, saveInstead: (edit: Edit) => void): Action | undefined {
    if (refusal.reason !== 'clash' || refusal.rule.kind !== 'rota') return undefined;
    const other = refusal.rule;
    if (other.startDate === rota.startDate) {
      return { label: 'Replace the old rota', onPress: () => saveInstead(saveReplacingPrevious) };
    }
    const isOlder = other.startDate < rota.startDate;
    const endDate = addDays((isOlder ? rota : other).startDate, -1);
    const last = formatMonthDay(endDate, today);
    return isOlder
      ? { label: `End the old rota on ${last}`, onPress: () => saveInstead(saveReplacingPrevious) }
      : { label: `End this rota on ${last}`, onPress: () => change({ endDate }) };
  }

  if (saved && remove && !premium) {
    return (
      <LapsedScreen title="Shift rota" feature="rota" remove={remove}>
        <LapsedRota rota={saved} />
      </LapsedScreen>
    );
  }

  if (!way) return <FirstStep onPick={pick} onOwn={setWay} />;

  return (
    <EditorScreen
      title={saved ? 'Shift rota' : 'New rota'}
      feature="rota"
      edit={save}
      dirty={dirty}
      inputError={typingError(draft) ?? anchorError(draft)}
      remove={remove}
      refusalAction={getOverlapAction}
    >
      {!draft.enabled && (
        <Notice
          kind="warning"
          text="This rota is switched off, so it does not ring."
          action={{ label: 'Switch it on', onPress: () => change({ enabled: true }) }}
        />
      )}
      <CycleFields draft={draft} change={change} way={way} onPick={pick} />
      <SectionLabel>Alarms</SectionLabel>
      <ShiftFields draft={draft} change={change} />
      <SectionLabel>Dates</SectionLabel>
      <DateFields draft={draft} change={change} asking={askingDay} onAsking={setAskingDay} />
      {previous && <Notice text={handOverNote(previous, rota, today)} />}
      <SectionLabel>Preview</SectionLabel>
      <MonthPreview preview={preview} from={askedDate(draft, today)} />
      <RotaOptions draft={draft} change={change} />
      {saved && (
        <Button
          label="Move to a new rota"
          variant="text"
          size="small"
          onPress={() => router.replace('/rota/new')}
        />
      )}
    </EditorScreen>
  );
}
