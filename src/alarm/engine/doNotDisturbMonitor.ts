import { startPeriodicTask } from '../../async/timers';
import type { Effect } from './effects';
import { reportProblem, type EngineContext } from './EngineContext';

const CHECK_INTERVAL_MS = 30_000;

/** Reports a Do Not Disturb mode that would mute the siren, such as one that starts at bedtime. */
export function createMuteMonitor(context: EngineContext): Effect {
  const { platform } = context;
  return {
    name: 'mute monitor',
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
