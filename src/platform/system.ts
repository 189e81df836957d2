export type Unsubscribe = () => void;

/** Receives errors that the app has caught. Nothing leaves the phone. */
export interface ErrorLog {
  logError(operation: string, error: unknown): void;
}

/** Whether the activity is resumed. */
export interface AppVisibility {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** Back is consumed while a subscription exists, and only the newest listener receives it. */
  subscribe(listener: () => void): Unsubscribe;
}

export const RUNTIME_PERMISSIONS = [
  'notifications',
  'camera',
  'phoneCalls',
] as const;

export type RuntimePermission = (typeof RUNTIME_PERMISSIONS)[number];

/** `blocked` means that Android no longer shows the prompt. */
export type PromptResult = 'granted' | 'denied' | 'blocked';

export type SystemRequirement =
  | RuntimePermission
  | 'fullScreenIntent'
  | 'overlay'
  | 'exactAlarms'
  | 'batteryExemption'
  | 'backgroundUsage'
  | 'hibernationExemption'
  /** Unmet when Do Not Disturb mutes alarms, or from Android 11 would once it is on. */
  | 'audibleAlarms'
  | 'screenLock';

/** True for each requirement that is met. */
export type SystemStatus = Record<SystemRequirement, boolean>;

/** A vendor page that the phone lacks falls back to `appInfo`. */
export type SystemPage =
  'appInfo' | 'security' | 'vendorAutostart' | 'vendorPermissions';

export interface SystemSettings {
  getStatus(): Promise<SystemStatus>;
  /** Shows the system prompt. */
  requestPermission(permission: RuntimePermission): Promise<PromptResult>;
  /** Opens the system page on which the owner changes `target`. */
  openPage(target: SystemRequirement | SystemPage): Promise<void>;
  /**
   * Asks for the phone's screen lock, and resolves false when the owner cancels. The
   * activity is paused until just after the result. Rejects without a secure lock.
   */
  confirmScreenLock(title: string, message: string): Promise<boolean>;
}
