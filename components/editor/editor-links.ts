import type { Href } from 'expo-router';

import type { Entry } from '@/domain/rules/list';
import type { Rule } from '@/types/rule';

export function ruleEditorLink({ kind, id }: Rule): Href {
  return { pathname: kind === 'rota' ? '/rota/[id]' : '/rule/[id]', params: { id } };
}

/** Takes the source of an alarm, or an entry of the list of rules. */
export function sourceEditorLink(source: Entry): Href {
  if ('rule' in source) return ruleEditorLink(source.rule);
  if (source.kind === 'override')
    return { pathname: '/override/[date]', params: { date: source.override.date } };
  return { pathname: source.kind === 'extra' ? '/extra/[id]' : '/time-off/[id]', params: { id: source.id } };
}
