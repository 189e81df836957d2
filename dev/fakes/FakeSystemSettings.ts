import type {
  PromptResult,
  RuntimePermission,
  SystemPage,
  SystemRequirement,
  SystemSettings,
  SystemStatus,
} from '../../src/platform/system';
import type { FakeAppVisibility } from './FakeAppVisibility';
import type { FakeDeviceMonitor } from './FakeDeviceMonitor';
import { applyBehavior, type CallBehavior } from './promises';

export class FakeSystemSettings implements SystemSettings {
  /** Applies to `getStatus`, `openPage` and `confirmScreenLock`. */
  behavior: CallBehavior = 'succeed';
  /** The Do Not Disturb policy, which Android 11 and later reveal while the mode is off. */
  doesPolicyExcludeAlarms = false;
  /** The other two requirements follow the device monitor's state. */
  requirements: Omit<SystemStatus, 'screenLock' | 'audibleAlarms'> = {
    notifications: true,
    camera: true,
    phoneCalls: true,
    fullScreenIntent: true,
    overlay: true,
    exactAlarms: true,
    batteryExemption: true,
    backgroundUsage: true,
    hibernationExemption: true,
  };
  /** The answer to the prompt for a permission that is not yet granted. */
  promptResults: Record<RuntimePermission, PromptResult> = {
    notifications: 'granted',
    camera: 'granted',
    phoneCalls: 'granted',
  };
  /** How the owner answers `confirmScreenLock`. */
  screenLockResult: 'confirmed' | 'canceled' = 'confirmed';
  readonly requestedPermissions: RuntimePermission[] = [];
  readonly openedPages: (SystemRequirement | SystemPage)[] = [];

  constructor(
    private readonly deviceMonitor: FakeDeviceMonitor,
    private readonly appVisibility: FakeAppVisibility,
  ) {}

  get status(): SystemStatus {
    const { isDeviceSecure, isAlarmMuted } = this.deviceMonitor.state;
    return {
      ...this.requirements,
      screenLock: isDeviceSecure,
      audibleAlarms: !isAlarmMuted && !this.doesPolicyExcludeAlarms,
    };
  }

  async getStatus(): Promise<SystemStatus> {
    await applyBehavior(this.behavior, 'getStatus');
    return this.status;
  }

  async requestPermission(
    permission: RuntimePermission,
  ): Promise<PromptResult> {
    this.requestedPermissions.push(permission);
    if (this.requirements[permission]) {
      return 'granted';
    }
    await this.appVisibility.showSystemActivity();
    const result = this.promptResults[permission];
    this.requirements[permission] = result === 'granted';
    return result;
  }

  /** The page covers the app until `FakePhone.launchApp`. */
  async openPage(target: SystemRequirement | SystemPage): Promise<void> {
    await applyBehavior(this.behavior, 'openPage');
    this.openedPages.push(target);
    this.appVisibility.setTopActivity('systemSettings');
  }

  async confirmScreenLock(): Promise<boolean> {
    await applyBehavior(this.behavior, 'confirmScreenLock');
    if (!this.deviceMonitor.state.isDeviceSecure) {
      throw new Error('confirmScreenLock requires a secure screen lock');
    }
    // Not awaited: Android delivers the result before it resumes the activity.
    this.appVisibility.showSystemActivity();
    return this.screenLockResult === 'confirmed';
  }

  /** Android sends an event only for Do Not Disturb. Otherwise the app finds out from its next `getStatus`. */
  setRequirement(requirement: SystemRequirement, isMet: boolean): void {
    if (requirement === 'screenLock') {
      this.deviceMonitor.setSecureLock(isMet);
    } else if (requirement === 'audibleAlarms') {
      this.doesPolicyExcludeAlarms &&= !isMet;
      this.deviceMonitor.updateState({ isAlarmMuted: !isMet });
    } else {
      this.requirements[requirement] = isMet;
    }
  }
}
