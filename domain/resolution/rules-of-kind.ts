import type { RotaRule, Rule, SimpleRule } from '@/types/rule';

import { sortedBy } from '../lists';

type RuleOfKind<Kind> = Kind extends 'rota' ? RotaRule : SimpleRule;

/** Oldest first, which is the order in which they win. */
export function rulesOfKind<Kind extends Rule['kind']>(
  rules: readonly Rule[],
  kind: Kind,
): RuleOfKind<Kind>[] {
  const matching = rules.filter((rule): rule is RuleOfKind<Kind> => rule.kind === kind);
  return sortedBy(matching, (rule) => Date.parse(rule.createdAt));
}
