import { z } from 'zod';
import { userSchema } from '../account/schemas.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const requestCodeSchema = z.object({ email: emailSchema });

export const credentialsSchema = z.object({ email: emailSchema, code: codeSchema });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type Credentials = z.output<typeof credentialsSchema>;
export type Session = z.output<typeof sessionSchema>;
