export interface LocalNotification {
  /** Epoch milliseconds. After a time zone change, iOS keeps the local time and Android the instant. */
  at: number;
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** `channelName` labels these notifications in Android's settings. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Drops whatever is scheduled or showing, and schedules these instead. */
  replaceAll(notifications: readonly LocalNotification[], channelName: string): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscriber. */
  onTap(listener: () => void): () => void;
}
