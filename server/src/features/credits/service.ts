import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { creditBalances, ledgerEntries, type LedgerEntryRow } from '../../db/schema/credits.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { UserTransaction } from '../account/userTransaction.ts';
import { calculateExpiredCredits } from './rules.ts';
import type { CreditBalance } from './schemas.ts';

const { subscriptionCredits, purchasedCredits, reservedCredits } = creditBalances;

interface BalanceChange {
  subscription?: number;
  purchased?: number;
  reserved?: number;
}

type LedgerValues = Pick<LedgerEntryRow, 'type' | 'amount'> & { relatedJobId?: string };

/** The only function that changes a balance, so every change has its ledger entry. */
async function applyLedgerEntry(
  { db, user, now }: UserTransaction,
  entry: LedgerValues,
  { subscription = 0, purchased = 0, reserved = 0 }: BalanceChange,
): Promise<void> {
  if (entry.amount === 0) return;
  await db.insert(ledgerEntries).values({ ...entry, userId: user.id, createdAt: now });
  await db
    .update(creditBalances)
    .set({
      subscriptionCredits: sql`${subscriptionCredits} + ${subscription}`,
      purchasedCredits: sql`${purchasedCredits} + ${purchased}`,
      reservedCredits: sql`${reservedCredits} + ${reserved}`,
    })
    .where(eq(creditBalances.userId, user.id));
}

export async function createBalance(db: Database, userId: string): Promise<void> {
  await db.insert(creditBalances).values({ userId }).onConflictDoNothing();
}

export async function getBalance(db: Database, userId: string): Promise<CreditBalance> {
  const availableCredits = sql<number>`${subscriptionCredits} + ${purchasedCredits} - ${reservedCredits}`;
  const rows = await db
    .select({ subscriptionCredits, purchasedCredits, reservedCredits, availableCredits })
    .from(creditBalances)
    .where(eq(creditBalances.userId, userId));
  return getOnlyRow(rows);
}

export async function grantSubscriptionCredits(transaction: UserTransaction, credits: number): Promise<void> {
  await applyLedgerEntry(transaction, { type: 'grant', amount: credits }, { subscription: credits });
  const balance = await getBalance(transaction.db, transaction.user.id);
  const amount = -calculateExpiredCredits(balance, credits);
  await applyLedgerEntry(transaction, { type: 'expireRollover', amount }, { subscription: amount });
}

export async function addPurchasedCredits(transaction: UserTransaction, credits: number): Promise<void> {
  await applyLedgerEntry(transaction, { type: 'purchase', amount: credits }, { purchased: credits });
}

export async function reserveCredits(
  transaction: UserTransaction,
  relatedJobId: string,
  credits: number,
): Promise<void> {
  const { availableCredits } = await getBalance(transaction.db, transaction.user.id);
  if (credits > availableCredits) {
    throw new ApiError(
      'insufficientCredits',
      `estimatedCredits ${credits} exceeds availableCredits ${availableCredits}`,
      {
        estimatedCredits: credits,
        availableCredits,
      },
    );
  }
  await applyLedgerEntry(
    transaction,
    { type: 'reserve', amount: -credits, relatedJobId },
    { reserved: credits },
  );
}

export async function releaseCredits(
  transaction: UserTransaction,
  relatedJobId: string,
  credits: number,
): Promise<void> {
  await applyLedgerEntry(
    transaction,
    { type: 'release', amount: credits, relatedJobId },
    { reserved: -credits },
  );
}

/** Spends reserved credits, subscription credits first. */
export async function settleCredits(
  transaction: UserTransaction,
  relatedJobId: string,
  credits: number,
): Promise<void> {
  const balance = await getBalance(transaction.db, transaction.user.id);
  const subscriptionShare = Math.min(credits, balance.subscriptionCredits);
  const purchasedShare = credits - subscriptionShare;
  await applyLedgerEntry(
    transaction,
    { type: 'settle', amount: -credits, relatedJobId },
    { subscription: -subscriptionShare, purchased: -purchasedShare, reserved: -credits },
  );
}
