import { DateTime, type DurationLike } from 'luxon';
import type { Clock } from '../../src/adapters/clock.ts';

/** Follows the system clock until it is set or advanced, and stands still from then on. */
export class FakeClock implements Clock {
  private fixedTime: Date | null = null;

  now(): Date {
    return this.fixedTime ?? new Date();
  }

  /** Null returns to the system clock. */
  setTime(time: Date | null): void {
    this.fixedTime = time;
  }

  advanceTime(duration: DurationLike): void {
    this.fixedTime = DateTime.fromJSDate(this.now(), { zone: 'utc' }).plus(duration).toJSDate();
  }
}
