import type { Href } from 'expo-router';

import type { Entry } from '@/domain/rules/list';
import type { LocalDate } from '@/types/fields';
import type { Rule } from '@/types/rule';

export function dayLink(date: LocalDate): Href {
  return { pathname: '/day/[date]', params: { date } };
}

/** With `serious`, the editor opens with Serious already off. */
export function overrideLink(date: LocalDate, serious?: 'off'): Href {
  return { pathname: '/override/[date]', params: { date, ...(serious && { serious }) } };
}

export function ruleEditorLink({ kind, id }: Rule): Href {
  return { pathname: kind === 'rota' ? '/rota/[id]' : '/rule/[id]', params: { id } };
}

/** Takes the source of an alarm, or an entry of the list of rules. */
export function sourceEditorLink(source: Entry): Href {
  if ('rule' in source) return ruleEditorLink(source.rule);
  if (source.kind === 'override') return overrideLink(source.override.date);
  return { pathname: source.kind === 'extra' ? '/extra/[id]' : '/time-off/[id]', params: { id: source.id } };
}
