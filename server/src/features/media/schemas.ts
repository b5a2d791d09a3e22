import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.ts';

const MEDIA_KEY_PATTERN = /^[0-9a-f-]{36}\.(mp3|pdf)$/;

export const mediaParamsSchema = z.object({ key: z.string().regex(MEDIA_KEY_PATTERN) });

export const mediaQuerySchema = z.object({
  expires: z.coerce.number().int().describe('Unix time in seconds.'),
  signature: z.string(),
});

export const signedUrlSchema = z
  .object({ url: z.url(), expiresAt: timestampSchema })
  .meta({ id: 'SignedUrl' });

export type MediaQuery = z.output<typeof mediaQuerySchema>;
export type SignedUrl = z.output<typeof signedUrlSchema>;
