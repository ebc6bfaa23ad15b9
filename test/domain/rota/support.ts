import { blankRota, type DraftChange, draftOf } from '@/domain/rota/draft';
import type { RotaRule } from '@/types/rule';

import { weekdayRule } from '../../support/schedule';

/** A Wednesday. */
export const TODAY = '2027-03-03';

export const edited = (rota: RotaRule, ...changes: DraftChange[]) =>
  changes.reduce((draft, change) => change(draft), draftOf(rota, TODAY));

export const newDraft = (...changes: DraftChange[]) =>
  edited(blankRota(weekdayRule([], null, { id: 'new' }), TODAY), ...changes);
