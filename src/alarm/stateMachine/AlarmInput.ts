import type { EffectiveSettings, Problem } from '../../store/schemas/armState';
import type { IntruderPhoto } from '../../store/schemas/events';
import type { Trigger } from '../../types/alarm';
import type { TriggerConditions } from '../triggers/triggerDefinitions';

export type AuthenticationMethod = 'pin' | 'fingerprint' | 'deviceUnlock';

export interface ProcessStart {
  hasPin: boolean;
  hasRebooted: boolean;
  /** Whether a schedule end passed while the process was not running. */
  hasScheduleEnded: boolean;
}

export type AlarmInput =
  | ({ type: 'processStarted' } & ProcessStart)
  | { type: 'armRequested'; settings: EffectiveSettings }
  | {
      type: 'scheduleStarted';
      settings: EffectiveSettings;
      wasJustPluggedIn: boolean;
    }
  | { type: 'scheduleEnded' }
  | { type: 'refreshRequested' }
  | { type: 'countdownCanceled' }
  | { type: 'armingFailureDismissed' }
  | { type: 'serviceRefused'; isArming: boolean }
  | { type: 'deadlineReached' }
  | { type: 'pocketEntered'; isFirstReading: boolean }
  | { type: 'phoneSettled' }
  | { type: 'triggerFired'; trigger: Trigger }
  | { type: 'callStateChanged' }
  | { type: 'pinRejected' }
  | { type: 'authenticated'; method: AuthenticationMethod }
  | { type: 'photoSaved'; photo: IntruderPhoto }
  | { type: 'problemChanged'; problem: Problem; isPresent: boolean };

/** The monitors' latest results. They are not stored, and are false while the sensor is off. */
export interface SensorReadings {
  isProximityNear: boolean;
}

/** The facts, read when an input is processed, on which a transition may depend. */
export interface TransitionFacts extends TriggerConditions, SensorReadings {
  wallTimeMs: number;
  monotonicTimeMs: number;
  isLockedOut: boolean;
  /** The ID that an event opened by this input takes. */
  newEventId: string;
}
