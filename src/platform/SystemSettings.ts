export type RuntimePermission = 'notifications' | 'camera' | 'phoneCalls';

export type SystemRequirement =
  | RuntimePermission
  | 'fullScreenIntent'
  | 'overlay'
  | 'exactAlarms'
  | 'batteryExemption'
  | 'backgroundUsage'
  | 'hibernationExemption'
  /** Met when Do Not Disturb is off or lets alarms through. */
  | 'audibleAlarms'
  | 'screenLock';

/** True for each requirement that is met. */
export type SystemStatus = Record<SystemRequirement, boolean>;

/** A vendor page that the phone lacks falls back to `appInfo`. */
export type SystemPage =
  'appInfo' | 'security' | 'vendorAutostart' | 'vendorPermissions';

export interface SystemSettings {
  getStatus(): Promise<SystemStatus>;
  /** Shows the system prompt. `blocked` means that Android no longer shows it. */
  requestPermission(
    permission: RuntimePermission,
  ): Promise<'granted' | 'denied' | 'blocked'>;
  /** Opens the system page on which the owner changes `target`. */
  openPage(target: SystemRequirement | SystemPage): Promise<void>;
}
