import type { ZodType } from 'zod';

/** Returns undefined when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(json: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
}
