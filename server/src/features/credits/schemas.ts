import { z } from 'zod';
import { ledgerEntries } from '../../db/schema/credits.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';

export const balanceSchema = z
  .object({
    subscriptionCredits: z.int(),
    purchasedCredits: z.int(),
    reservedCredits: z.int(),
    availableCredits: z
      .int()
      .describe('subscriptionCredits + purchasedCredits - reservedCredits. Frozen while Pro is not active.'),
  })
  .meta({ id: 'CreditBalance' });

const ledgerEntrySchema = z
  .object({
    id: idSchema,
    type: z.enum(ledgerEntries.type.enumValues),
    amount: z
      .int()
      .describe('Signed. A settle entry spends credits that a reserve entry has already deducted.'),
    relatedJobId: idSchema.nullable(),
    courseTitle: z.string().nullable().describe('Null without a job, and once the course is deleted.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LedgerEntry' });

export const ledgerQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export const ledgerPageSchema = z
  .object({
    entries: z.array(ledgerEntrySchema).describe('Newest first.'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'LedgerPage' });

export type CreditBalance = z.output<typeof balanceSchema>;
export type LedgerPage = z.output<typeof ledgerPageSchema>;
