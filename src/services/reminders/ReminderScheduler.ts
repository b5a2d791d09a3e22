import PQueue from 'p-queue';

import type { LocalNotification, Notifications } from '@/dependencies/Notifications';
import type { UserService } from '@/services/session/UserService';

/** Keeps the system's scheduled notifications equal to the latest list of reminders. */
export class ReminderScheduler implements UserService {
  private readonly queue = new PQueue({ concurrency: 1 });
  /** The JSON of the reminders that the system holds. Undefined when that is unknown. */
  private scheduledJson: string | undefined;

  constructor(private readonly notifications: Notifications) {}

  clear(): Promise<void> {
    return this.replaceReminders([]);
  }

  /** Calls are serialized, so the notifications of two lists never interleave. */
  replaceReminders(reminders: LocalNotification[]): Promise<void> {
    return this.queue.add(async () => {
      const json = JSON.stringify(reminders);
      if (json === this.scheduledJson) {
        return;
      }
      this.scheduledJson = undefined;
      await this.notifications.cancelAllNotifications();
      for (const reminder of reminders) {
        await this.notifications.scheduleNotification(reminder);
      }
      this.scheduledJson = json;
    });
  }
}
