import type { LocalNotification, NotificationPermission, Notifications } from '@/dependencies/Notifications';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The learner's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  scheduledNotifications: LocalNotification[] = [];
  readonly openSettings = jest.fn(async () => undefined);

  private readonly tapListeners = new Set<(route: string) => void>();
  private launchRoute: string | null = null;

  /** With no listener yet, this is the tap that launches the app. */
  tapNotification(route: string) {
    this.launchRoute = this.tapListeners.size === 0 ? route : null;
    this.tapListeners.forEach((listener) => listener(route));
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async scheduleNotification(notification: LocalNotification) {
    const otherNotifications = this.scheduledNotifications.filter(({ id }) => id !== notification.id);
    this.scheduledNotifications = [...otherNotifications, notification];
  }

  async cancelAllNotifications() {
    this.scheduledNotifications = [];
  }

  addTapListener(listener: (route: string) => void) {
    this.tapListeners.add(listener);
    if (this.launchRoute !== null) {
      this.tapNotification(this.launchRoute);
    }
    return () => this.tapListeners.delete(listener);
  }
}
