import { z } from 'zod';

export type StoredFormat<Value> = {
  /** Raise it, and add `migrate`, when a release changes the shape of the value. */
  version: number;
  schema: z.ZodType<Value>;
  /** Converts the value of an earlier version. The result is validated by `schema`. */
  migrate?(value: unknown, storedVersion: number): unknown;
};

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

export function serializeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, value });
}

/** Returns undefined for malformed JSON, an unsupported version or a value outside the schema. */
export function parseValue<Value>(format: StoredFormat<Value>, text: string): Value | undefined {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version === format.version) return format.schema.parse(value);
    if (version > format.version || !format.migrate) return undefined;
    return format.schema.parse(format.migrate(value, version));
  } catch {
    return undefined;
  }
}
