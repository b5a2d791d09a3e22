import { createStore } from 'zustand/vanilla';

import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { QuizQuestion } from '@/data/types';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { getClipKey, type QueueItem } from '@/domain/playbackQueue';
import {
  buildStudySession,
  selectSessionLessonIds,
  sumRemainingSec,
  type SessionSource,
} from '@/domain/studySession';

import type { AudioLibrary } from '../downloads/AudioLibrary';
import type { CourseCatalog } from '../lessons/CourseCatalog';
import type { LessonContentStore } from '../lessons/LessonContentStore';
import type { UserService } from '../session/UserService';
import type { StudyStore } from '../study/StudyStore';
import type { PlaybackService } from './PlaybackService';

interface StudySessionServiceOptions {
  audioLibrary: AudioLibrary;
  catalog: CourseCatalog;
  errorReporter: ErrorReporter;
  lessonContent: LessonContentStore;
  playback: PlaybackService;
  study: StudyStore;
}

interface StudySessionState {
  /** The audio that the latest session started with, at normal speed. */
  durationSec: number;
  /** What an ended session played to the end. Null once its summary is dismissed. */
  summaryItems: QueueItem[] | null;
}

/** Starts and ends hands-free study sessions, which play as one queue of the playback service. */
export class StudySessionService implements UserService {
  readonly store = createStore<StudySessionState>(() => ({ durationSec: 0, summaryItems: null }));

  private isStarted = false;

  constructor(private readonly options: StudySessionServiceOptions) {
    options.playback.player.store.subscribe(({ mode, status }) => {
      if (mode === 'session' && status === 'ended') {
        this.endSession();
      }
    });
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
  }

  clearUserData(): void {
    this.dismissSummary();
  }

  /** Resolves to false when there is nothing to play. */
  async startSession(lengthMinutes: number): Promise<boolean> {
    const { audioLibrary, playback } = this.options;
    const lessonIds = selectSessionLessonIds(this.getSource());
    const questions = (await Promise.all(lessonIds.map((lessonId) => this.loadQuestions(lessonId)))).flat();
    // Read again, because a request that timed out has taken the app offline.
    const source = this.getSource();
    const items = buildStudySession({
      ...source,
      questions: questions.filter(
        (question) => question.clipDurationSec !== null && audioLibrary.isPlayable(getClipKey(question)),
      ),
      lengthMinutes,
      speed: playback.settings.getSpeed(),
    });
    // One of the requests may have received a 401, and Sign-in has no playback controls.
    if (items.length === 0 || !this.isStarted) {
      return false;
    }
    this.store.setState({ durationSec: sumRemainingSec(items, source.playbackStates), summaryItems: null });
    playback.sleepTimer.setSetting('off');
    playback.player.setQueue('session', items);
    playback.player.play();
    return true;
  }

  endSession(): void {
    const { playback } = this.options;
    const { items, finishedItemIds } = playback.player.store.getState();
    this.store.setState({ summaryItems: items.filter(({ id }) => finishedItemIds.includes(id)) });
    playback.stop();
  }

  dismissSummary(): void {
    this.store.setState({ summaryItems: null });
  }

  private getSource(): SessionSource {
    const { audioLibrary, catalog, study } = this.options;
    return {
      lessons: catalog
        .getReadyLessons()
        .filter(({ lesson }) => audioLibrary.isPlayable({ lessonId: lesson.id })),
      playbackStates: study.playbackStates.getRecords(),
      reviewCards: study.reviewCards.getRecords(),
      quizAttempts: study.quizAttempts.getRecords(),
      now: new Date(),
    };
  }

  /** A lesson whose questions cannot be loaded plays without them. */
  private async loadQuestions(lessonId: string): Promise<QuizQuestion[]> {
    try {
      return (await this.options.lessonContent.getLessonWithClips(lessonId)).questions;
    } catch (error) {
      reportUnexpectedError(this.options.errorReporter, error);
      return [];
    }
  }
}
