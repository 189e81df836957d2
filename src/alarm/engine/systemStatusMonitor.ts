import { rejectAfterTimeout, startPeriodicTask } from '../../async/timers';
import { buildChecklist } from '../../checklist/checklist';
import { getBrand } from '../../checklist/vendors';
import { getVendorSteps } from '../../checklist/vendorSteps';
import {
  reportProblem,
  type Effect,
  type EngineContext,
} from './EngineContext';

const CHECK_INTERVAL_MS = 30_000;
/** Arming waits for the status, so a read that never settles must not block it. */
export const STATUS_TIMEOUT_MS = 3000;
const SYSTEM_PROBLEMS = ['keypadBlocked', 'backgroundRestricted'] as const;

export type SystemProblem = (typeof SYSTEM_PROBLEMS)[number];

export async function readSystemProblems({
  platform,
  stores,
}: EngineContext): Promise<SystemProblem[]> {
  const status = await rejectAfterTimeout(
    platform.systemSettings.getStatus(),
    STATUS_TIMEOUT_MS,
    platform.clock,
  );
  const { vendor } = getBrand(platform.deviceInfo.getManufacturer());
  const vendorSteps = getVendorSteps(
    vendor,
    stores.checklist.getState().confirmedStepIds,
  );
  const presence = {
    keypadBlocked: buildChecklist(status, {
      usesIntruderPhoto: false,
      hasOwnerNumber: false,
      vendorSteps,
    }).isPinScreenBlocked,
    backgroundRestricted: !status.batteryExemption || !status.backgroundUsage,
  };
  return SYSTEM_PROBLEMS.filter(problem => presence[problem]);
}

/** Reports the system settings that weaken protection. Android sends no event when they change. */
export function createSystemStatusMonitor(context: EngineContext): Effect {
  async function checkStatus(): Promise<void> {
    const problems = await readSystemProblems(context);
    SYSTEM_PROBLEMS.forEach(problem =>
      reportProblem(context, problem, problems.includes(problem)),
    );
  }
  return {
    name: 'system status monitor',
    isNeeded: ({ state }) => state !== 'Disarmed',
    startEffect: () =>
      startPeriodicTask(
        context.platform,
        'check system status',
        CHECK_INTERVAL_MS,
        checkStatus,
      ),
  };
}
