import { startPeriodicTask } from '../../async/timers';
import {
  reportProblem,
  type Effect,
  type EngineContext,
} from './EngineContext';

const CHECK_INTERVAL_MS = 30_000;

/** Reports a Do Not Disturb mode that would mute the siren, such as one that starts at bedtime. */
export function createDoNotDisturbMonitor(context: EngineContext): Effect {
  const { platform } = context;
  return {
    name: 'Do Not Disturb monitor',
    isNeeded: ({ state }) => state !== 'Disarmed',
    startEffect: () =>
      startPeriodicTask(
        platform,
        'check Do Not Disturb',
        CHECK_INTERVAL_MS,
        async () => {
          const { audibleAlarms } = await platform.systemSettings.getStatus();
          reportProblem(context, 'sirenMuted', !audibleAlarms);
        },
      ),
  };
}
