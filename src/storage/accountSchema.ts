import { z, type ZodType } from 'zod';

import type { Account } from '@/data/types';

export const accountSchema: ZodType<Account> = z.object({
  user: z.object({
    id: z.string(),
    email: z.string(),
    createdAt: z.string(),
    freeLessonUsed: z.boolean(),
    isOnboarded: z.boolean(),
    examName: z.string().nullable(),
    examDate: z.iso.date().nullable(),
    notifyTime: z.iso.time(),
  }),
  entitlement: z.object({
    plan: z.enum(['none', 'weekly', 'monthly', 'annual']),
    active: z.boolean(),
    periodStart: z.string().nullable(),
    periodEnd: z.string().nullable(),
    nextGrantAt: z.string().nullable(),
  }),
  balance: z.object({
    subscriptionCredits: z.int(),
    purchasedCredits: z.int(),
    reservedCredits: z.int(),
    availableCredits: z.int(),
  }),
});
