import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PlaybackState, QuizAttempt, ReviewCard, StudyChanges, StudyWrite } from '@/data/types';
import { getCompletionTimes, type CompletionTimes } from '@/domain/lessonProgress';
import { calculateScore, type Answer, type CardDraft } from '@/domain/quiz';
import { getNextUpdatedAt, mergePlaybackStates, selectLatest } from '@/domain/syncRules';
import type { UserService } from '@/services/session/UserService';
import { StoredValue } from '@/storage/StoredValue';
import { playbackStateSchema, quizAttemptSchema, reviewCardSchema } from '@/storage/studySchemas';
import { SyncedTable } from '@/storage/SyncedTable';
import { createUuid } from '@/utils/createUuid';

const INITIAL_PLAYBACK_STATE = { positionSec: 0, speed: 1, completedAt: null };

/**
 * The device's playback states, review cards and quiz attempts. Screens read them and StudySync merges into them.
 * A write is readable at once, and its promise resolves when it is on disk.
 */
export class StudyStore implements UserService {
  readonly playbackStates = new SyncedTable<PlaybackState>({
    name: 'study.playbackStates',
    schema: playbackStateSchema,
    getKey: ({ lessonId }) => lessonId,
    mergeRecords: mergePlaybackStates,
  });
  readonly reviewCards = new SyncedTable<ReviewCard>({
    name: 'study.reviewCards',
    schema: reviewCardSchema,
    getKey: ({ conceptId }) => conceptId,
    mergeRecords: selectLatest,
  });
  readonly quizAttempts = new SyncedTable<QuizAttempt>({
    name: 'study.quizAttempts',
    schema: quizAttemptSchema,
    getKey: ({ id }) => id,
    mergeRecords: (_localAttempt, serverAttempt) => serverAttempt,
  });
  /** Derived from playbackStates. It does not change when only a position does. */
  readonly completionStore = createStore<{ completionTimes: CompletionTimes }>(() => ({
    completionTimes: new Map(),
  }));

  private readonly tables = [this.playbackStates, this.reviewCards, this.quizAttempts];
  private readonly storedCursor = new StoredValue('study.cursor', z.int());
  private cursor: number | undefined;

  constructor() {
    this.playbackStates.store.subscribe(({ records }) => {
      const completionTimes = getCompletionTimes(records);
      if (!shallow(completionTimes, this.completionStore.getState().completionTimes)) {
        this.completionStore.setState({ completionTimes });
      }
    });
  }

  async start(): Promise<void> {
    const loadResults = await Promise.all(this.tables.map((table) => table.loadRecords()));
    if (loadResults.includes(false)) {
      // Without a cursor the next sync returns every record, which replaces the invalid ones.
      await this.storedCursor.removeValue();
    }
    this.cursor = await this.storedCursor.readValue();
  }

  async clearUserData(): Promise<void> {
    this.cursor = undefined;
    await this.storedCursor.removeValue();
    await Promise.all(this.tables.map((table) => table.clearRecords()));
  }

  savePosition(lessonId: string, positionSec: number, speed: number): Promise<void> {
    return this.updatePlaybackState(lessonId, { positionSec, speed });
  }

  /** A lesson that is already completed keeps its first completedAt. */
  async setLessonCompleted(lessonId: string): Promise<void> {
    if (!this.playbackStates.getRecord(lessonId)?.completedAt) {
      await this.updatePlaybackState(lessonId, { completedAt: new Date().toISOString() });
    }
  }

  saveCards(cards: CardDraft[]): Promise<void> {
    const now = new Date();
    return this.reviewCards.saveRecords(
      cards.map((card) => ({
        ...card,
        updatedAt: getNextUpdatedAt(this.reviewCards.getRecord(card.conceptId), now),
      })),
    );
  }

  saveQuizAttempt(lessonId: string, answers: Answer[]): Promise<void> {
    const attempt = {
      id: createUuid(),
      lessonId,
      answers: answers.map(({ optionIndex }) => optionIndex),
      score: calculateScore(answers),
      at: new Date().toISOString(),
    };
    return this.quizAttempts.saveRecords([attempt]);
  }

  /** Also drops the lessons' unsent writes. */
  async removeLessonRecords(lessonIds: ReadonlySet<string>): Promise<void> {
    await Promise.all(this.tables.map((table) => table.removeLessonRecords(lessonIds)));
  }

  /** Undefined until the first sync on this device. */
  getCursor(): number | undefined {
    return this.cursor;
  }

  getUnsentWrites(): StudyWrite[] {
    return [
      ...this.playbackStates.getUnsentWrites().map((write) => ({ type: 'playbackState' as const, ...write })),
      ...this.reviewCards.getUnsentWrites().map((write) => ({ type: 'reviewCard' as const, ...write })),
      ...this.quizAttempts.getUnsentWrites().map((write) => ({ type: 'quizAttempt' as const, ...write })),
    ];
  }

  async removeWrites(writes: StudyWrite[]): Promise<void> {
    const writeIds = new Set(writes.map(({ id }) => id));
    await Promise.all(this.tables.map((table) => table.removeWrites(writeIds)));
  }

  /** Applies the server's response to `sentWrites`. */
  async applyChanges(sentWrites: StudyWrite[], changes: StudyChanges): Promise<void> {
    await Promise.all([
      this.removeWrites(sentWrites),
      this.playbackStates.mergeServerRecords(changes.playbackStates),
      this.reviewCards.mergeServerRecords(changes.reviewCards),
      this.quizAttempts.mergeServerRecords(changes.quizAttempts),
    ]);
    // The cursor is stored last, so an interruption makes the next sync return the same changes again.
    this.cursor = changes.cursor;
    await this.storedCursor.writeValue(changes.cursor);
  }

  private updatePlaybackState(lessonId: string, update: Partial<PlaybackState>): Promise<void> {
    const previousState = this.playbackStates.getRecord(lessonId);
    const updatedAt = getNextUpdatedAt(previousState, new Date());
    return this.playbackStates.saveRecords([
      { lessonId, ...INITIAL_PLAYBACK_STATE, ...previousState, ...update, updatedAt },
    ]);
  }
}
