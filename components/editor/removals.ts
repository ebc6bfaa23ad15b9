import type { Edit } from '@/domain/edits/edit';
import { deleteExtra, deleteOverride } from '@/domain/edits/exceptions';
import type { ExtraAlarm } from '@/types/exceptions';
import type { LocalDate } from '@/types/fields';

/** A deletion and the question that comes before it. */
export interface Removal {
  label: string;
  question: string;
  consequence: string;
  edit: Edit;
}

export function overrideRemoval(date: LocalDate): Removal {
  return {
    label: 'Delete override',
    question: 'Delete this override?',
    consequence: 'The day goes back to what your rules say.',
    edit: deleteOverride(date),
  };
}

export function extraRemoval({ id, date, label }: ExtraAlarm): Removal {
  return {
    label: `Delete ${label || 'extra alarm'}`,
    question: 'Delete this extra alarm?',
    consequence: date ? 'Your other alarms stay as they are.' : 'It repeats, so it goes from every week.',
    edit: deleteExtra(id),
  };
}
