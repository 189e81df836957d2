export interface FailureNotification {
  channelName: string;
  title: string;
  body: string;
}

/** The notification that reports a failed background arming. */
export interface FailureNotifier {
  showNotification(notification: FailureNotification): Promise<void>;
  cancelNotification(): Promise<void>;
}
