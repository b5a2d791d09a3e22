import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { StoredValue } from '@/storage/StoredValue';

import type { UserService } from '../session/UserService';

interface StoredSettingsOptions<Settings> {
  name: string;
  schema: ZodType<Settings>;
  defaults: Settings;
  errorReporter: ErrorReporter;
}

/** Settings that apply to this device only. They are never sent to the server, and sign-out resets them. */
export class StoredSettings<Settings extends object> implements UserService {
  readonly store: StoreApi<Settings>;

  private readonly storedSettings: StoredValue<Settings>;

  constructor(private readonly options: StoredSettingsOptions<Settings>) {
    this.store = createStore(() => options.defaults);
    this.storedSettings = new StoredValue(options.name, options.schema);
  }

  async start(): Promise<void> {
    this.store.setState((await this.storedSettings.readValue()) ?? this.options.defaults);
  }

  async clearUserData(): Promise<void> {
    this.store.setState(this.options.defaults);
    await this.storedSettings.removeValue();
  }

  saveChanges(changes: Partial<Settings>): void {
    this.store.setState(changes);
    this.storedSettings.writeValue(this.store.getState()).catch(this.options.errorReporter.captureError);
  }
}
