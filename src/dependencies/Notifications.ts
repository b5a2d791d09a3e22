/** `undetermined` means that the system prompt can be shown; after `denied`, only Settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  date: Date;
  /** The route that a tap opens, such as `/review`. */
  route: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the function that removes the listener. */
  addTapListener(listener: (route: string) => void): () => void;
  /** Opens this app's page in the system's Settings. */
  openSettings(): Promise<void>;
}
