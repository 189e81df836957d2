import { runIsolated } from '../../async/runIsolated';
import type { Unsubscribe } from '../../platform/system';
import type { CancelTimer } from '../../platform/time';
import { readDeviceState, subscribeToDeviceState } from '../deviceState';
import { readEffectiveSettings, readIsSetUp } from '../effectiveSettings';
import type { EngineContext } from '../engine/EngineContext';
import type { AlarmInput } from '../stateMachine/AlarmInput';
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

  function evaluateSchedule(): AlarmInput | null {
    const wallTimeMs = clock.getWallTimeMs();
    const { rules, skippedOccurrenceIds } = stores.schedule.getState();
    const { state, isScheduled } = stores.armState.getState();
    const occurrences = listOccurrences(
      hasSchedule() ? rules : [],
      wallTimeMs,
      clock,
    ).filter(({ id }) => !skippedOccurrenceIds.includes(id));
    const activeOccurrences = occurrences.filter(
      ({ startMs }) => startMs <= wallTimeMs,
    );
    const isStartDue = state === 'Disarmed' && activeOccurrences.length > 0;
    const isPluggedIn =
      isStartDue && readDeviceState(context.platform).isPluggedIn;
    const canStart =
      isStartDue &&
      activeOccurrences.some(({ rule }) => !rule.chargingOnly || isPluggedIn);
    const wasJustPluggedIn = stopWaitingForCharger !== undefined && isPluggedIn;

    setWaitingForCharger(isStartDue && !canStart);
    runIsolated(errorLog, 'set schedule alarm', () =>
      setBoundaryAlarm(occurrences, wallTimeMs),
    );
    if (canStart) {
      return {
        type: 'scheduleStarted',
        settings: readEffectiveSettings(stores),
        wasJustPluggedIn,
      };
    }
    return state === 'Armed' && isScheduled && activeOccurrences.length === 0
      ? { type: 'scheduleEnded' }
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
