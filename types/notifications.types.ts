/** While it is `askable` the system will still prompt, which Android does twice. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

/** What a tap opens. Either may be gone by then. */
export interface NotificationTarget {
  projectId: string;
  taskId: string;
}

export type ReminderAnswer = 'done' | 'oneMoreDay';

export interface NotificationTap extends NotificationTarget {
  /**
   * Set when one of the notification's buttons was tapped. The same tap can be reported twice, so
   * `ringId` identifies the reminder together with the time at which it rang.
   */
  button?: { answer: ReminderAnswer; ringId: string };
}

export interface PendingNotification {
  id: string;
  /** Milliseconds since 1970. */
  fireAt: number;
}

export interface ReminderNotification extends PendingNotification, NotificationTarget {
  title: string;
  body: string;
  /** Whether it has a button for each answer. */
  isAnswerable: boolean;
}

export interface Notifier {
  /** Makes the Android channel and the buttons, and lets notifications show while the app is open. */
  prepare(): Promise<void>;
  permission(): Promise<NotificationPermission>;
  /** Resolves once the user has answered, or at once when the system will not ask. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** False while the system may hold a reminder back. */
  ringsOnTime(): Promise<boolean>;
  /** Opens the system's setting for that, and resolves on return. */
  requestRingingOnTime(): Promise<void>;
  pending(): Promise<PendingNotification[]>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports the tap that launched the app, then each later one. Returns a way to stop. */
  watchTaps(listener: (tap: NotificationTap) => void): () => void;
}
