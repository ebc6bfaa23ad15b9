import * as v from 'valibot';

import type { LocalDate } from '@/types/fields';
import type { Rule } from '@/types/rule';
import type { UserData } from '@/types/stored-data';

export interface EditContext {
  data: UserData;
  today: LocalDate;
  entitlement: { premium: boolean };
  locale: { firstWeekday: number };
}

/** Gives the collections that change, or calls `refuse`. The engine saves with it and the editors preview with it. */
export type Edit = (context: EditContext) => Partial<UserData>;

export type Refusal = { ok: false; message: string } & (
  | { reason: 'invalid' | 'premium' | 'storage' }
  /** `rule` is the one in the way. */
  | { reason: 'clash'; rule: Rule }
);

class RefusedEdit extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function refuse(message: string, rule?: Rule): never {
  throw new RefusedEdit(
    rule ? { ok: false, reason: 'clash', message, rule } : { ok: false, reason: 'invalid', message },
  );
}

export function requirePremium({ entitlement }: EditContext): void {
  if (!entitlement.premium)
    throw new RefusedEdit({ ok: false, reason: 'premium', message: 'This needs Premium.' });
}

export function requireNotPast({ today }: EditContext, date: LocalDate): void {
  if (date < today) refuse('That date has passed, so it can no longer be changed.');
}

/** Holds a record to the schema that will read it back, so nothing is saved that could not be loaded. */
export function validated<Schema extends v.GenericSchema>(
  schema: Schema,
  record: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, record, { abortEarly: true });
  return result.success ? result.output : refuse(result.issues[0].message);
}

export function tryEdit(
  edit: Edit,
  context: EditContext,
): { ok: true; changes: Partial<UserData> } | Refusal {
  try {
    return { ok: true, changes: edit(context) };
  } catch (error) {
    if (error instanceof RefusedEdit) return error.refusal;
    throw error;
  }
}

/** Several edits as one: each sees the ones before it, and one refusal stops them all. */
export function together(...edits: Edit[]): Edit {
  return (context) =>
    edits.reduce(
      (changes, edit) => ({ ...changes, ...edit({ ...context, data: { ...context.data, ...changes } }) }),
      {},
    );
}
