import { type RotaRule, type Rule, RuleSchema, type SimpleRule } from '@/types/rule';

import { upsert } from '../lists';
import { addDays } from '../time/dates';
import { type Edit, refuse, requirePremium, together, validated } from './edit';
import { checkRule, isPremiumKind } from './rule-checks';

export function saveRule(draft: Rule): Edit {
  return (context) => {
    if (isPremiumKind(draft.kind)) requirePremium(context);
    const rule = validated(RuleSchema, draft);
    checkRule(rule, context);
    return { rules: upsert(context.data.rules, rule, 'id') };
  };
}

/** Splits the rule's weekdays out of whichever rules hold them, and drops a rule left with none. */
export function saveWeekdayAlone(rule: SimpleRule): Edit {
  const release: Edit = ({ data }) => ({
    rules: data.rules.flatMap((other) => {
      if (other.kind !== 'weekday' || other.id === rule.id) return other;
      const weekdays = other.weekdays.filter((day) => !rule.weekdays.includes(day));
      return weekdays.length > 0 ? { ...other, weekdays } : [];
    }),
  });
  return together(release, saveRule(rule));
}

/** Ends whichever rota is running when this one starts on the day before. */
export function saveRotaEndingPrevious(rota: RotaRule): Edit {
  const endDate = addDays(rota.startDate, -1);
  const isRunning = (other: RotaRule): boolean =>
    other.id !== rota.id && other.startDate <= endDate && (other.endDate === null || other.endDate > endDate);
  const endPrevious: Edit = ({ data }) => ({
    rules: data.rules.map((other) =>
      other.kind === 'rota' && isRunning(other) ? { ...other, endDate } : other,
    ),
  });
  return together(endPrevious, saveRule(rota));
}

export function setRuleEnabled(id: string, enabled: boolean): Edit {
  return (context) => {
    const rule = context.data.rules.find((other) => other.id === id) ?? refuse('That rule no longer exists.');
    if (isPremiumKind(rule.kind)) requirePremium(context);
    return { rules: upsert(context.data.rules, { ...rule, enabled }, 'id') };
  };
}

export function deleteRule(id: string): Edit {
  return ({ data }) => ({ rules: data.rules.filter((rule) => rule.id !== id) });
}
