import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { PLAYBACK_SPEEDS } from '@/domain/playbackQueue';
import { StoredValue } from '@/storage/StoredValue';

const settingsSchema = z.object({ speed: z.literal(PLAYBACK_SPEEDS), isAutoplayEnabled: z.boolean() });

type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = { speed: 1, isAutoplayEnabled: true };

export class PlaybackSettings {
  readonly store = createStore(() => DEFAULT_SETTINGS);

  private readonly storedSettings = new StoredValue('playbackSettings', settingsSchema);

  constructor(private readonly errorReporter: ErrorReporter) {}

  async load(): Promise<void> {
    this.store.setState((await this.storedSettings.read()) ?? DEFAULT_SETTINGS);
  }

  update(changes: Partial<Settings>): void {
    this.store.setState(changes);
    this.storedSettings.write(this.store.getState()).catch(this.errorReporter.captureError);
  }

  async clear(): Promise<void> {
    this.store.setState(DEFAULT_SETTINGS);
    await this.storedSettings.remove();
  }

  getSpeed(): number {
    return this.store.getState().speed;
  }
}
