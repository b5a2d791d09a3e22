import { z, type ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createUuid } from '@/utils/createUuid';

import { PartitionedStorage } from './PartitionedStorage';

interface Row<StudyRecord> {
  record: StudyRecord;
  /** The id of the write that the server has yet to acknowledge, or null. */
  writeId: string | null;
}

interface SyncedTableOptions<StudyRecord> {
  name: string;
  schema: ZodType<StudyRecord>;
  getKey: (record: StudyRecord) => string;
  /** Resolves a conflict between an unsent local record and the server's. */
  mergeRecords: (localRecord: StudyRecord, serverRecord: StudyRecord) => StudyRecord;
}

/**
 * The device's copy of one kind of study record. Its outbox is the rows that have a writeId, so a record and its
 * queued write are stored atomically, and a later write to a record replaces an earlier unsent one.
 *
 * Every change applies to memory at once. The returned promise resolves when the change is on disk.
 */
export class SyncedTable<StudyRecord extends { lessonId: string }> {
  readonly store = createStore<{ records: StudyRecord[] }>(() => ({ records: [] }));

  private readonly storage: PartitionedStorage<Row<StudyRecord>>;
  private rows = new Map<string, Row<StudyRecord>>();

  constructor(private readonly options: SyncedTableOptions<StudyRecord>) {
    const rowSchema = z.object({ record: options.schema, writeId: z.string().nullable() });
    this.storage = new PartitionedStorage(options.name, rowSchema);
  }

  /** Resolves to false when some stored rows were invalid. */
  async loadRecords(): Promise<boolean> {
    const { entries, isComplete } = await this.storage.readEntries();
    this.rows = entries;
    this.publishRecords();
    return isComplete;
  }

  clearRecords(): Promise<void> {
    this.rows.clear();
    this.publishRecords();
    return this.storage.removeEntries();
  }

  getRecord(key: string): StudyRecord | undefined {
    return this.rows.get(key)?.record;
  }

  getRecords(): StudyRecord[] {
    return this.store.getState().records;
  }

  getUnsentWrites(): { id: string; record: StudyRecord }[] {
    return [...this.rows.values()].flatMap(({ record, writeId }) =>
      writeId === null ? [] : { id: writeId, record },
    );
  }

  saveRecords(records: StudyRecord[]): Promise<void> {
    return this.saveRows(records.map((record) => ({ record, writeId: createUuid() })));
  }

  /** Takes `writeIds` off the outbox. A record that was written again meanwhile has a new id and stays on it. */
  removeWrites(writeIds: ReadonlySet<string>): Promise<void> {
    const writes = this.getUnsentWrites().filter(({ id }) => writeIds.has(id));
    return this.saveRows(writes.map(({ record }) => ({ record, writeId: null })));
  }

  /** The server's record is adopted as it is, unless the local one is still unsent. */
  mergeServerRecords(serverRecords: StudyRecord[]): Promise<void> {
    const { getKey, mergeRecords } = this.options;
    const mergedRows = serverRecords.map((serverRecord) => {
      const localRow = this.rows.get(getKey(serverRecord));
      return localRow?.writeId
        ? { ...localRow, record: mergeRecords(localRow.record, serverRecord) }
        : { record: serverRecord, writeId: null };
    });
    return this.saveRows(mergedRows);
  }

  removeLessonRecords(lessonIds: ReadonlySet<string>): Promise<void> {
    const keys = this.getRecords()
      .filter(({ lessonId }) => lessonIds.has(lessonId))
      .map(this.options.getKey);
    keys.forEach((key) => this.rows.delete(key));
    return this.commitChanges(keys);
  }

  private saveRows(rows: Row<StudyRecord>[]): Promise<void> {
    const { getKey } = this.options;
    rows.forEach((row) => this.rows.set(getKey(row.record), row));
    return this.commitChanges(rows.map(({ record }) => getKey(record)));
  }

  private async commitChanges(changedKeys: string[]): Promise<void> {
    if (changedKeys.length > 0) {
      this.publishRecords();
      await this.storage.writeEntries(this.rows, changedKeys);
    }
  }

  private publishRecords(): void {
    this.store.setState({ records: [...this.rows.values()].map(({ record }) => record) });
  }
}
