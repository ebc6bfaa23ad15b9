import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { RuleEditor } from '@/components/rules/RuleEditor';
import { useEngine } from '@/hooks/engine-provider';
import type { RuleSubject } from '@/hooks/use-rule-draft';
import type { Rule } from '@/types/rule';

const LinkSchema = v.object({
  id: v.string(),
  kind: v.optional(v.picklist(['weekday', 'holiday', 'nthWeek']), 'weekday'),
  weekday: v.optional(v.pipe(v.string(), v.regex(/^[0-6]$/), v.transform(Number))),
});

function subjectOf(params: unknown, rules: readonly Rule[]): RuleSubject | null {
  const link = v.safeParse(LinkSchema, params);
  if (!link.success) return null;
  const { id, kind, weekday } = link.output;
  if (id !== 'new') {
    const rule = rules.find((other) => other.id === id);
    return rule && rule.kind !== 'rota' ? { mode: 'existing', rule } : null;
  }
  if (weekday === undefined) return { mode: 'new', kind };
  return kind === 'weekday' ? { mode: 'oneDay', weekday } : null;
}

function LinkedRule({ params }: { params: unknown }): ReactElement {
  const { store } = useEngine();
  // Read once, so that a deleted rule stays on screen while its editor closes.
  const [subject] = useState(() => subjectOf(params, store.getState().data.rules));
  return subject ? <RuleEditor subject={subject} /> : <MissingRecord noun="rule" />;
}

export function RuleEditorScreen(): ReactElement {
  const { id, kind, weekday } = useLocalSearchParams();
  const params = { id, kind, weekday };
  return <LinkedRule key={JSON.stringify(params)} params={params} />;
}
