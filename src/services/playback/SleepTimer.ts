import { createStore } from 'zustand/vanilla';

const MILLISECONDS_PER_MINUTE = 60_000;
/** A longer gap between two progress events was a pause, which does not count. */
const MAX_TICK_INTERVAL_MS = 2_000;

/** A number of minutes, or the end of the current lesson. */
export type SleepSetting = number | 'endOfLesson' | 'off';

interface SleepTimerState {
  setting: SleepSetting;
  remainingMinutes: number;
}

/** Counts listening time from the native progress events, because JavaScript timers can stop on a locked phone. */
export class SleepTimer {
  readonly store = createStore<SleepTimerState>(() => ({ setting: 'off', remainingMinutes: 0 }));

  private remainingMs = 0;
  private lastTickAtMs = 0;

  constructor(private readonly onExpire: () => void) {}

  getSetting(): SleepSetting {
    return this.store.getState().setting;
  }

  setSetting(setting: SleepSetting): void {
    const remainingMinutes = typeof setting === 'number' ? setting : 0;
    this.remainingMs = remainingMinutes * MILLISECONDS_PER_MINUTE;
    this.lastTickAtMs = Date.now();
    this.store.setState({ setting, remainingMinutes });
  }

  handleTick(): void {
    if (typeof this.getSetting() !== 'number') {
      return;
    }
    this.remainingMs -= Math.min(Date.now() - this.lastTickAtMs, MAX_TICK_INTERVAL_MS);
    this.lastTickAtMs = Date.now();

    const remainingMinutes = Math.ceil(this.remainingMs / MILLISECONDS_PER_MINUTE);
    if (remainingMinutes <= 0) {
      this.setSetting('off');
      this.onExpire();
    } else if (remainingMinutes !== this.store.getState().remainingMinutes) {
      this.store.setState({ remainingMinutes });
    }
  }
}
