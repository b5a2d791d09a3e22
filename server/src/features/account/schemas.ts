import { z } from 'zod';
import { idSchema, timestampSchema, userTextSchema } from '../../http/schemas.ts';
import { balanceSchema } from '../credits/schemas.ts';
import { entitlementSchema } from '../entitlements/schemas.ts';

const MAX_EXAM_NAME_LENGTH = 80;

const preferencesSchema = z.object({
  isOnboarded: z.boolean(),
  examName: userTextSchema.max(MAX_EXAM_NAME_LENGTH).nullable(),
  examDate: z.iso
    .date()
    .refine((date) => date >= '2000', 'Expected a date from 2000 on')
    .nullable(),
  notifyTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .describe("HH:mm in the phone's time zone."),
});

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    createdAt: timestampSchema,
    freeLessonUsed: z.boolean(),
    ...preferencesSchema.shape,
  })
  .meta({ id: 'User' });

export const accountUpdateSchema = preferencesSchema.partial().meta({ id: 'AccountUpdate' });

export const accountSchema = z
  .object({ user: userSchema, entitlement: entitlementSchema, balance: balanceSchema })
  .meta({ id: 'Account' });

export type User = z.output<typeof userSchema>;
export type AccountUpdate = z.output<typeof accountUpdateSchema>;
export type Account = z.output<typeof accountSchema>;
