import type { Dialer } from '../../src/platform/externalApps';
import type { FakeDeviceMonitor } from './FakeDeviceMonitor';
import type { FakeSystemSettings } from './FakeSystemSettings';
import { applyBehavior, type CallBehavior } from './promises';

export class FakeDialer implements Dialer {
  behavior: CallBehavior = 'succeed';
  readonly placedCalls: string[] = [];
  /** The numbers passed to `openDialer`. */
  readonly dialerNumbers: string[] = [];

  constructor(
    private readonly deviceMonitor: FakeDeviceMonitor,
    private readonly systemSettings: FakeSystemSettings,
  ) {}

  /** Without a network the request still succeeds, but no call starts. */
  async placeCall(phoneNumber: string): Promise<void> {
    await applyBehavior(this.behavior, 'placeCall');
    if (!this.systemSettings.requirements.phoneCalls) {
      throw new Error('placeCall requires the CALL_PHONE permission');
    }
    this.placedCalls.push(phoneNumber);
    const { simSlots, isAirplaneModeOn } = this.deviceMonitor.state;
    if (simSlots.includes('present') && !isAirplaneModeOn) {
      this.deviceMonitor.setCallState('active');
    }
  }

  async openDialer(phoneNumber: string): Promise<void> {
    await applyBehavior(this.behavior, 'openDialer');
    this.dialerNumbers.push(phoneNumber);
  }
}
