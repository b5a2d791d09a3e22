import PQueue from 'p-queue';
import { z } from 'zod';

import type { AppDependencies } from '@/dependencies/AppDependencies';
import type { LocalNotification } from '@/dependencies/Notifications';

import type { UserService } from '../session/UserService';
import { StoredSettings } from '../settings/StoredSettings';

const settingsSchema = z.object({ isEnabled: z.boolean() });

/** Keeps the system's scheduled notifications equal to the latest list of reminders, or empty while disabled. */
export class ReminderScheduler implements UserService {
  readonly settings: StoredSettings<z.infer<typeof settingsSchema>>;

  private readonly queue = new PQueue({ concurrency: 1 });
  private reminders: LocalNotification[] = [];
  /** The JSON of the reminders that the system holds. Undefined when that is unknown. */
  private scheduledJson: string | undefined;

  constructor(private readonly dependencies: Pick<AppDependencies, 'errorReporter' | 'notifications'>) {
    this.settings = new StoredSettings({
      name: 'reminderSettings',
      schema: settingsSchema,
      defaults: { isEnabled: true },
      errorReporter: dependencies.errorReporter,
    });
  }

  start(): Promise<void> {
    return this.settings.start();
  }

  async clearUserData(): Promise<void> {
    await Promise.all([this.replaceReminders([]), this.settings.clearUserData()]);
  }

  replaceReminders(reminders: LocalNotification[]): Promise<void> {
    this.reminders = reminders;
    return this.rescheduleNotifications();
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    this.settings.saveChanges({ isEnabled });
    return this.rescheduleNotifications();
  }

  /** Calls are serialized, so the notifications of two lists never interleave. */
  private rescheduleNotifications(): Promise<void> {
    const { notifications } = this.dependencies;

    return this.queue.add(async () => {
      const reminders = this.getUpcomingReminders();
      const json = JSON.stringify(reminders);
      if (json === this.scheduledJson) {
        return;
      }
      this.scheduledJson = undefined;
      await notifications.cancelAllNotifications();
      for (const reminder of reminders) {
        await notifications.scheduleNotification(reminder);
      }
      this.scheduledJson = json;
    });
  }

  /** The system refuses a date in the past. */
  private getUpcomingReminders(): LocalNotification[] {
    const { isEnabled } = this.settings.store.getState();
    return isEnabled ? this.reminders.filter(({ date }) => date > new Date()) : [];
  }
}
