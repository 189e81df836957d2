import type { EffectiveSettings } from '../../store/schemas/armState';
import type { OpenEvent } from '../../store/schemas/events';
import type { Problem, Trigger } from '../../types/alarm';
import type { TriggerConditions } from '../triggers/triggerDefinitions';

export type AuthenticationMethod = 'pin' | 'fingerprint' | 'deviceUnlock';

export interface ProcessStart {
  hasPin: boolean;
  hasRebooted: boolean;
  /** Added to a stored monotonic time, it gives one of this boot. Null when the downtime is unknown. */
  monotonicShiftMs: number | null;
  /** Whether a schedule end passed while the process was not running. */
  hasScheduleEnded: boolean;
}

export type AlarmInput =
  /** A deadline has passed, or one of the `TransitionFacts` may have changed. */
  | { type: 'refreshRequested' }
  | ({ type: 'processStarted' } & ProcessStart)
  | { type: 'armRequested'; settings: EffectiveSettings }
  | {
      type: 'scheduleStarted';
      settings: EffectiveSettings;
      occurrenceIds: string[];
    }
  | { type: 'scheduleExtended'; occurrenceIds: string[] }
  | { type: 'scheduleEnded' }
  | { type: 'countdownCanceled' }
  | { type: 'armingFailureDismissed' }
  | { type: 'serviceRefused'; isArming: boolean }
  | { type: 'triggerFired'; trigger: Trigger; debounceMs?: number }
  | { type: 'pinRejected' }
  | { type: 'authenticated'; method: AuthenticationMethod }
  | { type: 'openEventChanged'; eventId: string; changes: Partial<OpenEvent> }
  | { type: 'problemChanged'; problem: Problem; isPresent: boolean };

/** The effects' latest results in this process. They are not stored. */
export interface Readings {
  /** The phone has been stationary for as long as `startMode` requires. */
  isStationary: boolean;
  isProximityNear: boolean;
  /** The proximity reading, once it has lasted long enough for an automatic start. */
  stableProximity: 'near' | 'far' | null;
  /** Android has accepted the service. */
  isServiceConfirmed: boolean;
}

/** The facts, read when an input is processed, on which a transition may depend. */
export interface TransitionFacts extends TriggerConditions, Readings {
  wallTimeMs: number;
  utcOffsetMs: number;
  monotonicTimeMs: number;
  bootCount: number;
  isLockedOut: boolean;
  hasPendingWrites: boolean;
  /** The ID that an event opened by this input takes. */
  newEventId: string;
}
