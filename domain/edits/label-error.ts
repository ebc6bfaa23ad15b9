import * as v from 'valibot';

import { LABEL_LENGTH } from '@/constants/limits';
import { LabelSchema } from '@/types/fields';

/** The validation message for `text`, or null if it is valid. `fieldName` appears in the message. */
export function getLabelError(text: string, fieldName: 'label' | 'name'): string | null {
  if (v.safeParse(LabelSchema, text).success) return null;
  return `A ${fieldName} can be at most ${LABEL_LENGTH} characters. This one has ${[...text.trim()].length}.`;
}
