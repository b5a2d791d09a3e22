import type { LedgerEntry, LedgerPage } from '@/data/types';

export function buildLedgerPage(
  entries: Partial<LedgerEntry>[],
  nextCursor: string | null = null,
): LedgerPage {
  return {
    entries: entries.map((overrides, index) => ({
      id: `entry-${nextCursor}-${index}`,
      type: 'grant',
      amount: 240,
      relatedJobId: null,
      courseTitle: 'Anatomy',
      createdAt: '2027-01-08T12:00:00.000Z',
      ...overrides,
    })),
    nextCursor,
  };
}
