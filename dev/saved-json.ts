import * as v from 'valibot';

/** Undefined for text that is missing or damaged. */
export function parseSaved<T>(schema: v.GenericSchema<unknown, T>, text: string | null): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}
