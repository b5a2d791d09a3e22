import { z } from 'zod';
import { PRO_PLANS } from '../../adapters/purchaseVerifier.ts';
import { timestampSchema, userTextSchema } from '../../http/schemas.ts';

export const entitlementSchema = z
  .object({
    plan: z.enum(['none', ...PRO_PLANS]).describe('The latest plan, also after it has ended.'),
    active: z.boolean(),
    periodStart: timestampSchema.nullable(),
    periodEnd: timestampSchema.nullable(),
    nextGrantAt: timestampSchema.nullable().describe('Null while Pro is not active.'),
  })
  .meta({ id: 'Entitlement' });

export const verifyPurchaseSchema = z.object({ storeTransactionId: userTextSchema.min(1).max(500) });

export type Entitlement = z.output<typeof entitlementSchema>;
