import type { LocalNotification, NotificationPermission, Notifications } from '@/dependencies/Notifications';

import { BrowserDialogs } from './BrowserDialogs';

const PERMISSION_KEY = 'preview.notificationPermission';

/** Asks for permission as a phone does, and logs each scheduled notification instead of delivering it. */
export class BrowserNotifications implements Notifications {
  async getPermission(): Promise<NotificationPermission> {
    const permission = localStorage.getItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  }

  async requestPermission(): Promise<NotificationPermission> {
    if ((await this.getPermission()) === 'undetermined') {
      await this.openSettings();
    }
    return this.getPermission();
  }

  async scheduleNotification({ date, title, body }: LocalNotification): Promise<void> {
    console.debug(`Notification scheduled for ${date.toLocaleString()}: ${title}. ${body}`);
  }

  async cancelAllNotifications(): Promise<void> {
    console.debug('Scheduled notifications cancelled');
  }

  addTapListener(): () => void {
    return () => undefined;
  }

  async openSettings(): Promise<void> {
    const isAllowed = await new BrowserDialogs().showConfirmation({
      title: 'Allow notifications?',
      message: 'This dialog stands in for the phone’s permission prompt.',
      confirmLabel: 'Allow',
      cancelLabel: 'Deny',
    });
    localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
  }
}
