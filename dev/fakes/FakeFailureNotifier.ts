import type {
  FailureNotification,
  FailureNotifier,
} from '../../src/platform/alarmService';
import type { FakeSystemSettings } from './FakeSystemSettings';

export class FakeFailureNotifier implements FailureNotifier {
  notification: FailureNotification | null = null;

  constructor(private readonly systemSettings: FakeSystemSettings) {}

  /** Without the permission, Android drops the notification and reports no error. */
  async showNotification(notification: FailureNotification): Promise<void> {
    if (this.systemSettings.requirements.notifications) {
      this.notification = notification;
    }
  }

  async cancelNotification(): Promise<void> {
    this.notification = null;
  }

  resetForBoot(): void {
    this.notification = null;
  }
}
