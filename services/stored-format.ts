import * as v from 'valibot';

const FORMAT_VERSION = 1;

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export function encodeStored(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export interface Decoded<Value> {
  /** Undefined where nothing could be kept. */
  value: Value | undefined;
  damaged: boolean;
}

function withoutParts(data: unknown, bad: Set<unknown>): unknown {
  if (Array.isArray(data)) return data.filter((_, index) => !bad.has(index));
  return Object.fromEntries(Object.entries(data ?? {}).filter(([field]) => !bad.has(field)));
}

/** Keeps the rows or fields that are still valid. Throws for a newer format, which must not be written over. */
export function decodeStored<Value>(schema: v.GenericSchema<unknown, Value>, text: string): Decoded<Value> {
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) return { value: undefined, damaged: true };
  const { version, data } = envelope.output;
  if (version > FORMAT_VERSION) throw new Error(`Format ${version} needs a newer Sunfetch.`);

  const whole = v.safeParse(schema, data);
  if (whole.success) return { value: whole.output, damaged: false };
  const rest = v.safeParse(
    schema,
    withoutParts(data, new Set(whole.issues.map((issue) => issue.path?.[0].key))),
  );
  return { value: rest.success ? rest.output : undefined, damaged: true };
}
