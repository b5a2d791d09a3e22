import { and, desc, eq, lt } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Database } from '../../db/connection.ts';
import { courses, jobs } from '../../db/schema/courses.ts';
import { ledgerEntries } from '../../db/schema/credits.ts';
import type { LedgerPage } from './schemas.ts';

const LEDGER_PAGE_SIZE = 50;

export async function getLedgerPage(db: Database, userId: string, cursor?: string): Promise<LedgerPage> {
  const isBeforeCursor = cursor ? lt(ledgerEntries.sequenceNumber, Number(cursor)) : undefined;
  const rows = await db
    .select({ entry: ledgerEntries, courseTitle: courses.title })
    .from(ledgerEntries)
    .leftJoin(jobs, eq(jobs.id, ledgerEntries.relatedJobId))
    .leftJoin(courses, eq(courses.id, jobs.courseId))
    .where(and(eq(ledgerEntries.userId, userId), isBeforeCursor))
    .orderBy(desc(ledgerEntries.sequenceNumber))
    .limit(LEDGER_PAGE_SIZE + 1);

  const pageRows = rows.slice(0, LEDGER_PAGE_SIZE);
  const hasNextPage = rows.length > LEDGER_PAGE_SIZE;
  return {
    entries: pageRows.map(({ entry, courseTitle }) => ({
      ...omit(entry, ['userId', 'sequenceNumber']),
      courseTitle,
    })),
    nextCursor: hasNextPage ? String(pageRows.at(-1)?.entry.sequenceNumber) : null,
  };
}
