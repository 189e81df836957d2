import { SPEECH_TIMEOUT_MS } from '../../src/alarm/outputs/spokenWarning';
import type { Stores } from '../../src/store/createStores';
import { DISARMED_STATE } from '../../src/store/schemas/armState';
import type { FakePhone } from '../fakes/FakePhone';
import { addInterruptions } from '../testing/addInterruptions';
import { TestApp } from '../testing/TestApp';
import { FaultInjector } from './FaultInjector';
import {
  observePhone,
  type Observation,
  type StepRecord,
  type Trace,
  type Transition,
} from './observation';
import { getStep, type Sequence, type StepName } from './sequence';
import type { StepContext } from './steps/Step';

function setUpPhone(
  sequence: Sequence,
  phone: FakePhone,
  stores: Stores,
): void {
  phone.deviceMonitor.updateState(sequence.device);
  phone.proximitySensor.setCovered(sequence.isInPocket);

  stores.armState.saveChanges(DISARMED_STATE);
  addInterruptions(stores, sequence.earlierEventCount);
}

/** Runs steps on the real engine and records what each one did. */
class StepRecorder {
  readonly records: StepRecord[] = [];
  readonly context: StepContext;
  private armState = DISARMED_STATE;
  private transitions: Transition[] = [];
  private earlierBootsMs = 0;
  private hungUtteranceDeadlineMs = 0;

  constructor(sequence: Sequence) {
    const app = new TestApp(
      {
        ...sequence,
        isPro: true,
        setUp: (phone, stores) => setUpPhone(sequence, phone, stores),
      },
      { onProcessEnd: () => faults.handleProcessEnd() },
    );
    const faults: FaultInjector = new FaultInjector(app.phone);
    this.context = {
      app,
      phone: app.phone,
      faults,
      deletedEventIds: new Set(),
      probes: [],
    };
    faults.skewTimers(sequence.timerSkewMs);
    if (sequence.queuesDeviceEvents) {
      faults.queueDeviceEvents();
    }
    faults.interceptStorage(next => {
      const { elapsedMs, armState: previous } = this;
      this.transitions.push({ elapsedMs, previous, next });
      this.armState = next;
    });
    this.trackHungUtterances(SPEECH_TIMEOUT_MS + sequence.timerSkewMs);
  }

  private get elapsedMs(): number {
    return this.earlierBootsMs + this.context.phone.clock.monotonicTimeMs;
  }

  async runSteps(stepNames: StepName[]): Promise<void> {
    const { app, phone } = this.context;
    for (const stepName of stepNames) {
      const before = this.records.at(-1)?.after ?? this.readObservation();
      this.transitions = [];
      await app.runAction(() => getStep(stepName).run(this.context));
      if (phone.clock.bootCount !== before.bootCount) {
        this.earlierBootsMs = before.elapsedMs;
      }
      const after = this.readObservation();
      // A reboot sets the monotonic clock back before `earlierBootsMs` can account for it.
      const transitions = this.transitions.map(transition => ({
        ...transition,
        elapsedMs: Math.max(transition.elapsedMs, before.elapsedMs),
      }));
      this.records.push({ stepName, before, transitions, after });
    }
  }

  readObservation(): Observation {
    const { elapsedMs, armState, context } = this;
    const isSpeaking =
      context.phone.speech.currentUtterance !== null ||
      elapsedMs < this.hungUtteranceDeadlineMs;
    return observePhone(context, { elapsedMs, armState, isSpeaking });
  }

  private trackHungUtterances(timeoutMs: number): void {
    const { speech } = this.context.phone;
    const speakText = speech.speakText.bind(speech);
    speech.speakText = (text, language) => {
      if (speech.behavior === 'hang') {
        this.hungUtteranceDeadlineMs = this.elapsedMs + timeoutMs;
      }
      return speakText(text, language);
    };
  }
}

/** Runs `sequence`. The owner then returns to a working phone, disarms it and deletes every event. */
export async function runSequence(sequence: Sequence): Promise<Trace> {
  const recorder = new StepRecorder(sequence);
  const { app, phone, faults } = recorder.context;
  await recorder.runSteps(['launchApp', ...sequence.stepNames]);
  await recorder.runSteps(['clearFaults', 'unlockPhone', 'launchApp']);
  while (recorder.readObservation().lockoutRemainingMs > 0) {
    await recorder.runSteps(['wait9Seconds']);
  }
  await recorder.runSteps(['submitCorrectPin']);
  const loggedEvents = app.readEvents();
  const deletedEventIds = [...recorder.context.deletedEventIds];
  await recorder.runSteps(['deleteEvents']);
  // A capture that is still running must not leave its file either.
  await app.advanceTimeMs(1100);
  return {
    sequence,
    records: recorder.records,
    probes: recorder.context.probes,
    loggedEvents,
    deletedEventIds,
    remainingFilePaths: phone.fileStorage
      .listFilePaths()
      .filter(filePath => !faults.unrecordedFilePaths.has(filePath)),
    failedOperations: phone.errorLog.entries.map(({ operation }) => operation),
  };
}
