import { SIREN_RETRY_DELAY_MS } from '../../../src/alarm/outputs/siren';
import { WRITE_RETRY_INTERVAL_MS } from '../../../src/store/writeQueue';
import type { FakePhone } from '../../fakes/FakePhone';
import type { CallBehavior } from '../../fakes/promises';
import type { Step } from './Step';

const TIMER_MARGIN_MS = 100;

function createCrashStep(writeCountUntilCrash: number): Step {
  return {
    weight: 1,
    run({ faults }) {
      faults.writeCountUntilCrash = writeCountUntilCrash;
    },
  };
}

function setOutputBehavior(phone: FakePhone, behavior: CallBehavior): void {
  phone.torch.behavior = behavior;
  phone.speech.behavior = behavior;
  phone.frontCamera.behavior = behavior;
  phone.systemSettings.behavior = behavior;
  phone.vibrator.behavior = behavior === 'fail' ? 'fail' : 'succeed';
}

export const FAULT_STEPS = {
  terminateProcess: { weight: 1, run: ({ phone }) => phone.terminateProcess() },
  restartService: { weight: 3, run: ({ phone }) => phone.restartService() },
  updateApp: { weight: 3, run: ({ phone }) => phone.updateApp() },
  rebootPhone: { weight: 1, run: ({ phone }) => phone.rebootPhone() },
  crashAtFirstWrite: createCrashStep(0),
  crashAtSecondWrite: createCrashStep(1),
  crashAtThirdWrite: createCrashStep(2),
  crashAtFourthWrite: createCrashStep(3),
  failStorage: {
    weight: 2,
    run({ phone }) {
      phone.storage.failsWrites = true;
    },
  },
  fillDisk: {
    weight: 1,
    run({ phone }) {
      phone.fileStorage.isDiskFull = true;
    },
  },
  refuseService: {
    weight: 1,
    run({ phone }) {
      phone.alarmService.refusesStart = true;
    },
  },
  stallAccelerometer: {
    weight: 1,
    run({ phone }) {
      phone.accelerometer.stall = 'permanent';
    },
  },
  freezeSampleTimestamps: {
    weight: 1,
    run({ phone }) {
      phone.accelerometer.stall = 'constantTimestamp';
    },
  },
  failOutputs: {
    weight: 1,
    run: ({ phone }) => setOutputBehavior(phone, 'fail'),
  },
  hangOutputs: {
    weight: 1,
    run: ({ phone }) => setOutputBehavior(phone, 'hang'),
  },
  crashMediaServer: {
    weight: 2,
    async run({ app, phone }) {
      phone.soundPlayer.failPlayback();
      await app.advanceTimeMs(SIREN_RETRY_DELAY_MS + TIMER_MARGIN_MS);
    },
  },
  clearFaults: {
    weight: 4,
    async run({ app, phone, faults }) {
      const hasPendingWrites = phone.storage.failsWrites;
      faults.writeCountUntilCrash = Infinity;
      phone.storage.failsWrites = false;
      phone.fileStorage.isDiskFull = false;
      phone.alarmService.refusesStart = false;
      phone.accelerometer.stall = 'none';
      setOutputBehavior(phone, 'succeed');
      if (hasPendingWrites) {
        await app.advanceTimeMs(WRITE_RETRY_INTERVAL_MS + TIMER_MARGIN_MS);
      }
    },
  },
} satisfies Record<string, Step>;
