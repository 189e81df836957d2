import { TEST_PIN, WRONG_PIN } from '../../testPins';
import type { Step, StepContext } from './Step';

/** A screen can give a command only while the process runs. */
function requireProcess(run: Step['run']): Step['run'] {
  return context => context.phone.isProcessRunning && run(context);
}

/** Awaits no deletion, because the promise of a process that crashes never settles. */
function deleteEvents({ app, deletedEventIds }: StepContext): void {
  if (app.armState.state !== 'Disarmed') {
    return;
  }
  const { events } = app.stores;
  events.loadEvents();
  for (const { id } of events.getState().events ?? []) {
    deletedEventIds.add(id);
    events
      .deleteEvent(id)
      .catch(error => app.phone.errorLog.logError('delete event', error));
  }
}

/** What a person does with the app. */
export const APP_STEPS = {
  launchApp: { weight: 3, run: ({ phone }) => phone.launchApp() },
  leaveApp: { weight: 1, run: ({ phone }) => phone.leaveApp() },
  swipeFromRecents: { weight: 1, run: ({ phone }) => phone.swipeFromRecents() },
  tapWidget: { weight: 3, run: ({ phone }) => phone.tapWidget() },
  armPhone: { weight: 6, run: requireProcess(({ app }) => app.armPhone()) },
  cancelCountdown: {
    weight: 1,
    run: requireProcess(({ app }) => app.engine.cancelCountdown()),
  },
  submitCorrectPin: {
    weight: 4,
    run: requireProcess(({ app }) => app.engine.submitPin(TEST_PIN)),
  },
  submitWrongPin: {
    weight: 3,
    triggers: ['wrongPin'],
    run: requireProcess(({ app }) => app.engine.submitPin(WRONG_PIN)),
  },
  scanOwnerFingerprint: {
    weight: 2,
    run: requireProcess(({ app, phone }) => {
      phone.biometrics.behavior = 'succeed';
      app.engine.promptFingerprint();
    }),
  },
  scanUnknownFingerprint: {
    weight: 1,
    run: requireProcess(({ app, phone }) => {
      phone.biometrics.behavior = 'fail';
      app.engine.promptFingerprint();
    }),
  },
  pressVolumeDownWhileLocked: {
    weight: 1,
    run: ({ phone }) =>
      phone.volumeLock.isLocked && phone.pressVolumeKey('down'),
  },
  deleteEvents: { weight: 2, run: requireProcess(deleteEvents) },
} satisfies Record<string, Step>;
