import { z } from 'zod';
import { cleanText } from '../../speech/normalization/cleanText.ts';

/** Models add markup and speaker labels despite instructions, so these are removed rather than rejected. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).min(1).max(maxLength);
}
