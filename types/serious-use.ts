import * as v from 'valibot';

import { DateSchema, TimestampSchema } from './fields';

export const SeriousUseSchema = v.object({
  date: DateSchema,
  kind: v.picklist(['trial', 'monthly', 'premium']),
  usedAt: TimestampSchema,
});

export type SeriousUse = v.InferOutput<typeof SeriousUseSchema>;
export type UseKind = SeriousUse['kind'];
