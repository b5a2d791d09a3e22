import { z } from 'zod';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { PLAYBACK_SPEEDS } from '@/domain/playbackQueue';

import { StoredSettings } from '../settings/StoredSettings';

const settingsSchema = z.object({ speed: z.literal(PLAYBACK_SPEEDS), isAutoplayEnabled: z.boolean() });

export class PlaybackSettings extends StoredSettings<z.infer<typeof settingsSchema>> {
  constructor(errorReporter: ErrorReporter) {
    super({
      name: 'playbackSettings',
      schema: settingsSchema,
      defaults: { speed: 1, isAutoplayEnabled: true },
      errorReporter,
    });
  }

  getSpeed(): number {
    return this.store.getState().speed;
  }
}
