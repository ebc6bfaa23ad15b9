import * as v from 'valibot';

import { LabelSchema } from '@/types/fields';

/** Why a name could not be saved, to show beside its field. */
export function labelError(label: string): string | null {
  return v.safeParse(LabelSchema, label).issues?.[0].message ?? null;
}
