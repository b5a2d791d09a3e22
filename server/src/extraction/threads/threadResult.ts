import { MaterialError } from '../MaterialError.ts';

/** An error loses its class and fields between threads, so a refusal travels as data. */
export type ThreadResult<Value> =
  { value: Value } | { refusal: Pick<MaterialError, 'code' | 'message' | 'details'> };

export async function captureRefusal<Value>(run: () => Value | Promise<Value>): Promise<ThreadResult<Value>> {
  try {
    return { value: await run() };
  } catch (error) {
    if (!(error instanceof MaterialError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

export function unwrapResult<Value>(result: ThreadResult<Value>): Value {
  if ('value' in result) return result.value;
  throw new MaterialError(result.refusal.code, result.refusal.message, result.refusal.details);
}
