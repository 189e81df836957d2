import { runIsolated } from '../../async/runIsolated';
import type { Unsubscribe } from '../../platform/system';
import type { CancelTimer } from '../../platform/time';
import type { ArmState } from '../../store/schemas/armState';
import { readDeviceState, subscribeToDeviceState } from '../deviceState';
import { readEffectiveSettings, readIsSetUp } from '../effectiveSettings';
import type { EngineContext } from '../engine/EngineContext';
import type { AlarmInput } from '../stateMachine/AlarmInput';
import { canScheduleDisarm } from '../stateMachine/statePredicates';
import { listOccurrences, type Occurrence } from './occurrences';
import { skipActiveOccurrences } from './scheduleEditing';

export interface SchedulerStatus {
  hasSchedule: boolean;
  isWaitingForCharger: boolean;
}

export interface Scheduler {
  /** Sets the alarm for the next start or end, and returns the input that the rules require now. */
  evaluateSchedule(): AlarmInput | null;
  /** Keeps the running occurrences from arming again. */
  skipUntilNextStart(): void;
  getStatus(): SchedulerStatus;
}

export function createScheduler(context: EngineContext): Scheduler {
  const {
    platform: { clock, errorLog, systemAlarms },
    stores,
    dispatch,
  } = context;
  const requestRefresh = (): void => dispatch({ type: 'refreshRequested' });
  let cancelBoundaryTimer: CancelTimer | undefined;
  let stopWaitingForCharger: Unsubscribe | undefined;

  function hasSchedule(): boolean {
    // The entitlement at arming applies until Disarmed, so losing Pro does not cancel the end.
    const isEntitled =
      stores.entitlement.getState().pro ||
      stores.armState.getState().isScheduled;
    return (
      isEntitled &&
      readIsSetUp(stores) &&
      stores.schedule.getState().rules.some(rule => rule.enabled)
    );
  }

  function setBoundaryAlarm(
    occurrences: Occurrence[],
    wallTimeMs: number,
  ): void {
    cancelBoundaryTimer?.();
    if (occurrences.length === 0) {
      systemAlarms.cancelScheduleAlarm();
      return;
    }
    const boundaryMs = Math.min(
      ...occurrences.map(({ startMs, endMs }) =>
        startMs > wallTimeMs ? startMs : endMs,
      ),
    );
    // The system alarm is late without the exact-alarm permission; the timer covers an awake process.
    cancelBoundaryTimer = clock.startTimer(
      boundaryMs - wallTimeMs,
      requestRefresh,
    );
    systemAlarms.setScheduleAlarm(boundaryMs);
  }

  function setWaitingForCharger(isWaiting: boolean): void {
    if (isWaiting) {
      stopWaitingForCharger ??= subscribeToDeviceState(
        context.platform,
        ({ isPluggedIn }) => {
          if (isPluggedIn) {
            requestRefresh();
          }
        },
      );
    } else {
      stopWaitingForCharger?.();
      stopWaitingForCharger = undefined;
    }
  }

  function listStartableIds(activeOccurrences: Occurrence[]): string[] {
    return activeOccurrences
      .filter(
        ({ rule }) =>
          !rule.chargingOnly || readDeviceState(context.platform).isPluggedIn,
      )
      .map(({ id }) => id);
  }

  /** When the occurrences of an arming have ended, it continues with those that could start now. */
  function evaluateHandover(
    armState: ArmState,
    activeOccurrences: Occurrence[],
  ): AlarmInput | null {
    const { scheduleOccurrenceIds } = armState;
    if (
      activeOccurrences.some(
        ({ id }) => scheduleOccurrenceIds?.includes(id) ?? true,
      )
    ) {
      return null;
    }
    const occurrenceIds = listStartableIds(activeOccurrences);
    if (occurrenceIds.length > 0) {
      return { type: 'scheduleExtended', occurrenceIds };
    }
    return canScheduleDisarm(armState) ? { type: 'scheduleEnded' } : null;
  }

  function evaluateSchedule(): AlarmInput | null {
    const wallTimeMs = clock.getWallTimeMs();
    const { rules, skippedOccurrenceIds } = stores.schedule.getState();
    const armState = stores.armState.getState();
    const occurrences = listOccurrences(
      hasSchedule() ? rules : [],
      wallTimeMs,
      clock,
    ).filter(({ id }) => !skippedOccurrenceIds.includes(id));
    const activeOccurrences = occurrences.filter(
      ({ startMs }) => startMs <= wallTimeMs,
    );
    runIsolated(errorLog, 'set schedule alarm', () =>
      setBoundaryAlarm(occurrences, wallTimeMs),
    );
    if (armState.state !== 'Disarmed') {
      setWaitingForCharger(false);
      return armState.isScheduled
        ? evaluateHandover(armState, activeOccurrences)
        : null;
    }
    const occurrenceIds = listStartableIds(activeOccurrences);
    setWaitingForCharger(
      activeOccurrences.length > 0 && occurrenceIds.length === 0,
    );
    return occurrenceIds.length > 0
      ? {
          type: 'scheduleStarted',
          settings: readEffectiveSettings(stores),
          occurrenceIds,
        }
      : null;
  }

  return {
    evaluateSchedule,
    skipUntilNextStart() {
      const schedule = stores.schedule.getState();
      if (schedule.rules.length > 0) {
        stores.schedule.saveWithRetry(
          skipActiveOccurrences(schedule, schedule.rules, clock),
        );
      }
    },
    getStatus: () => ({
      hasSchedule: hasSchedule(),
      isWaitingForCharger: stopWaitingForCharger !== undefined,
    }),
  };
}
