import { ruleName } from '@/domain/describe';
import type { Edit } from '@/domain/edits/edit';
import { deleteExtra, deleteOverride, deleteTimeOff } from '@/domain/edits/exceptions';
import { deleteRule } from '@/domain/edits/rules';
import type { ExtraAlarm, TimeOff } from '@/types/exceptions';
import type { LocalDate } from '@/types/fields';
import type { Rule } from '@/types/rule';

/** A deletion and the question that comes before it. */
export interface Removal {
  label: string;
  question: string;
  consequence: string;
  edit: Edit;
}

export function createOverrideRemoval(date: LocalDate): Removal {
  return {
    label: 'Delete override',
    question: 'Delete this override?',
    consequence: 'The day goes back to what your rules say.',
    edit: deleteOverride(date),
  };
}

export function createExtraRemoval({ id, date, label }: ExtraAlarm): Removal {
  return {
    label: `Delete ${label || 'extra alarm'}`,
    question: 'Delete this extra alarm?',
    consequence: date ? 'Your other alarms stay as they are.' : 'It repeats, so it goes from every week.',
    edit: deleteExtra(id),
  };
}

export function createTimeOffRemoval({ id }: TimeOff): Removal {
  return {
    label: 'Delete time off',
    question: 'Delete this time off?',
    consequence: 'Your usual alarms will ring on its days.',
    edit: deleteTimeOff(id),
  };
}

const DELETION_CONSEQUENCES: Record<Rule['kind'], string> = {
  weekday: 'Its days will be OFF, unless another rule covers them.',
  holiday: 'Holidays will ring like any other day.',
  nthWeek: 'Its dates will follow your other rules.',
  rota: 'Its dates will follow your other rules, or be OFF.',
};

export function createRuleRemoval(rule: Rule): Removal {
  const isRota = rule.kind === 'rota';
  return {
    label: isRota ? 'Delete rota' : 'Delete rule',
    question: `Delete the ${ruleName(rule)}${isRota ? '' : ' rule'}?`,
    consequence: DELETION_CONSEQUENCES[rule.kind],
    edit: deleteRule(rule.id),
  };
}
