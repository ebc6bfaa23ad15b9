import { router } from 'expo-router';
import Power from 'lucide-react-native/icons/power';
import { type ReactElement, useState } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { createRuleRemoval } from '@/components/editor/removals';
import { ruleEditorLink } from '@/components/navigation/links';
import { AlarmFields } from '@/components/rules/AlarmFields';
import { DayFields } from '@/components/rules/DayFields';
import { HolidayFields } from '@/components/rules/HolidayFields';
import { KINDS } from '@/components/rules/kinds';
import { KindTabs } from '@/components/rules/KindTabs';
import type { Action } from '@/components/ui/action';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ruleName } from '@/domain/describe';
import type { Refusal } from '@/domain/edits/edit';
import { rulesOfKind } from '@/domain/resolution/rules-of-kind';
import { sameDays } from '@/domain/rules/draft';
import { needsPremium } from '@/domain/rules/list';
import { weekdayName } from '@/domain/time/format';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { type RuleSubject, useRuleDraft } from '@/hooks/use-rule-draft';

function titleOf(subject: RuleSubject): string {
  if (subject.mode === 'new') return 'New rule';
  return subject.mode === 'oneDay' ? `Every ${weekdayName(subject.weekday)}` : KINDS[subject.rule.kind].name;
}

/** Opens the rule in the way over this editor, so the draft is still here afterwards. */
function openClash(refusal: Refusal): Action | undefined {
  if (refusal.reason !== 'clash' || refusal.rule.kind !== 'weekday') return undefined;
  const { rule } = refusal;
  return { label: `Open the ${ruleName(rule)} rule`, onPress: () => router.navigate(ruleEditorLink(rule)) };
}

export function RuleEditor({ subject }: { subject: RuleSubject }): ReactElement {
  const draft = useRuleDraft(subject);
  const { id, kind, enabled } = draft.rule;
  const { store } = useEngine();
  const [timeError, setTimeError] = useState<string | null>(null);
  // One day of a wider rule has nothing of its own to delete.
  const [saved] = useState(() =>
    rulesOfKind(store.getState().data.rules, kind).find(
      (other) => other.id === id && sameDays(other, draft.rule),
    ),
  );
  const holidayRule = useEngineState(
    ({ data }) => kind === 'holiday' && data.rules.find((other) => other.kind === kind && other.id !== id),
  );

  return (
    <EditorScreen
      title={titleOf(subject)}
      edit={draft.edit}
      dirty={draft.dirty || timeError !== null}
      inputError={timeError}
      feature={needsPremium(kind) ? kind : undefined}
      refusalAction={openClash}
      remove={saved && createRuleRemoval(saved)}
    >
      {subject.mode === 'new' && <KindTabs value={kind} onChange={draft.setKind} />}
      {subject.mode === 'existing' && !subject.rule.enabled && (
        <Group>
          <SwitchRow
            icon={Power}
            title="Use this rule"
            subtitle={enabled ? 'Switches on when you save' : 'It is switched off, so it decides no dates'}
            value={enabled}
            onChange={(on) => draft.changeAlarm({ enabled: on })}
          />
        </Group>
      )}
      {holidayRule ? (
        <Notice
          text="One rule covers all holidays, and you have it already."
          action={{
            label: 'Open the holiday rule',
            onPress: () => router.replace(ruleEditorLink(holidayRule)),
          }}
        />
      ) : (
        <>
          <DayFields draft={draft} oneDay={subject.mode === 'oneDay'} />
          <AlarmFields draft={draft} onTimeError={setTimeError} />
          {kind === 'holiday' && <HolidayFields draft={draft} />}
        </>
      )}
    </EditorScreen>
  );
}
