import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { QueueItem } from '@/domain/playbackQueue';

import type { StudyStore } from '../study/StudyStore';
import type { PlaybackSettings } from './PlaybackSettings';

/** With the wait for the next progress event, saves are less than 5 s apart. */
const SAVE_INTERVAL_MS = 4_000;

interface PositionRecorderOptions {
  errorReporter: ErrorReporter;
  settings: PlaybackSettings;
  study: StudyStore;
}

/**
 * Writes lesson positions and completion to the study store. A clip leaves no record. Only a position that has
 * changed is written, so an idle player never overwrites the progress of another device.
 */
export class PositionRecorder {
  private unsavedPosition: { lessonId: string; positionSec: number } | undefined;
  private savedAtMs = 0;

  constructor(private readonly options: PositionRecorderOptions) {}

  getResumePosition({ lesson, question }: QueueItem): number {
    return question ? 0 : (this.options.study.playbackStates.getRecord(lesson.id)?.positionSec ?? 0);
  }

  recordPosition({ lesson, question }: QueueItem, positionSec: number): void {
    if (question) {
      return;
    }
    this.unsavedPosition = { lessonId: lesson.id, positionSec };
    // The clock can be set back.
    if (Math.abs(Date.now() - this.savedAtMs) >= SAVE_INTERVAL_MS) {
      this.flushPosition();
    }
  }

  flushPosition(): void {
    if (this.unsavedPosition === undefined) {
      return;
    }
    const { errorReporter, settings, study } = this.options;
    const { lessonId, positionSec } = this.unsavedPosition;
    this.unsavedPosition = undefined;
    this.savedAtMs = Date.now();
    study.savePosition(lessonId, positionSec, settings.getSpeed()).catch(errorReporter.captureError);
  }

  discardPosition(): void {
    this.unsavedPosition = undefined;
  }

  /** Also rewinds the lesson, so that a replay starts at its beginning. */
  recordCompletion(item: QueueItem): void {
    if (item.question) {
      return;
    }
    this.options.study.setLessonCompleted(item.lesson.id).catch(this.options.errorReporter.captureError);
    this.recordPosition(item, 0);
    this.flushPosition();
  }
}
