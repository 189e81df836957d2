import fc from 'fast-check';
import type { DeviceState } from '../../src/platform/device';
import { EVENT_PAGE_SIZE } from '../../src/store/eventStore';
import type { ScheduleRule } from '../../src/store/schemas/schedule';
import type { AlarmSettings } from '../../src/store/schemas/settings';
import type { TriggerToggles } from '../../src/store/schemas/triggers';
import { createRule } from '../testing/scheduleRules';
import { APP_STEPS } from './steps/appSteps';
import { DEVICE_STEPS } from './steps/deviceSteps';
import { FAULT_STEPS } from './steps/faultSteps';
import { PROBE_STEPS } from './steps/probeSteps';
import type { Step } from './steps/Step';
import { TIME_STEPS } from './steps/timeSteps';

const STEPS = {
  ...TIME_STEPS,
  ...APP_STEPS,
  ...DEVICE_STEPS,
  ...PROBE_STEPS,
  ...FAULT_STEPS,
};

export type StepName = keyof typeof STEPS;

/** Whether the step is a touch of the phone or a change of the device state. */
export function isPhysicalStep(stepName: StepName): boolean {
  return stepName in DEVICE_STEPS || getStep(stepName).triggers !== undefined;
}

export function getStep(stepName: StepName): Step {
  return STEPS[stepName];
}

/** A Pro owner's phone, and the steps that happen to it. */
export interface Sequence {
  settings: AlarmSettings;
  triggers: TriggerToggles;
  rules: ScheduleRule[];
  device: Partial<DeviceState>;
  isInPocket: boolean;
  earlierEventCount: number;
  timerSkewMs: number;
  queuesDeviceEvents: boolean;
  stepNames: StepName[];
}

function generateBoolean(truePercent: number): fc.Arbitrary<boolean> {
  return fc.oneof(
    { weight: 100 - truePercent, arbitrary: fc.constant(false) },
    { weight: truePercent, arbitrary: fc.constant(true) },
  );
}

const settingsArbitrary = fc.record<AlarmSettings>({
  biometricEnabled: fc.boolean(),
  graceSeconds: fc.constantFrom(0, 1, 5),
  graceVibration: fc.boolean(),
  countdownSeconds: fc.constantFrom(3, 5),
  sensitivity: fc.integer({ min: 1, max: 9 }),
  stopOnUnlock: fc.boolean(),
  autoStopMinutes: fc.constantFrom(0, 1, 1, 3),
  soundId: fc.constantFrom('siren', 'laser', 'file'),
  customSoundUri: fc.constantFrom('content://media/7', '/files/deleted.mp3'),
  spokenWarning: fc.boolean(),
  flashlight: fc.boolean(),
  vibration: fc.boolean(),
  intruderPhoto: fc.boolean(),
});

const triggersArbitrary = fc.record<TriggerToggles>({
  motion: generateBoolean(80),
  carry: generateBoolean(80),
  charger: fc.boolean(),
  screen: fc.boolean(),
  sim: fc.boolean(),
  earphones: fc.boolean(),
  airplane: fc.boolean(),
  pocket: generateBoolean(25),
});

// FakeClock starts on Monday at 12:00.
const rulesArbitrary = fc.oneof(
  fc.constant<ScheduleRule[]>([]),
  fc.subarray(
    [
      createRule({ id: 'short', start: '12:01', end: '12:02' }),
      createRule({ id: 'overnight', start: '12:02', end: '06:00' }),
      createRule({ id: 'running', start: '11:00', end: '12:01' }),
      createRule({
        id: 'charging',
        start: '11:30',
        end: '13:01',
        chargingOnly: true,
      }),
    ],
    { maxLength: 2 },
  ),
);

const deviceArbitrary = fc.record({
  isPluggedIn: fc.boolean(),
  isDeviceSecure: generateBoolean(75),
  earphones: fc.subarray<DeviceState['earphones'][number]>([
    { id: 'wired', connection: 'wired' },
    { id: 'earbuds', connection: 'bluetooth' },
  ]),
});

/** A run of steps. Each position lists its choices. */
interface StepPattern {
  weight: number;
  choices: StepName[][];
}

const TRIGGERING_STEPS: StepName[] = [
  'removeCharger',
  'removeSim',
  'removeEarphones',
  'leavePocket',
  'toggleAirplaneMode',
];

const OPENING_PATTERNS: StepPattern[] = [
  { weight: 1, choices: [] },
  { weight: 2, choices: [['armPhone'], ['lockPhone', 'leaveApp']] },
  { weight: 2, choices: [['armPhone'], TRIGGERING_STEPS, ['wait2Seconds']] },
  { weight: 2, choices: [['armPhone'], ['liftPhone'], ['putPhoneDown']] },
];

/** Each single step, and the runs that independent choices would rarely produce. */
const STEP_PATTERNS: StepPattern[] = [
  { weight: 6, choices: [['lockAndRestPhone'], ['liftPhone']] },
  {
    weight: 8,
    choices: [
      ['lockAndRestPhone', 'armPhone', 'restartService'],
      Object.keys(PROBE_STEPS) as StepName[],
    ],
  },
  { weight: 3, choices: Array(4).fill(['submitWrongPin']) },
  { weight: 3, choices: [['rebootPhone'], ['unlockPhone']] },
  {
    weight: 4,
    choices: [
      ['crashAtSecondWrite', 'crashAtThirdWrite', 'crashAtFourthWrite'],
      ['submitCorrectPin', 'submitWrongPin', 'armPhone', 'updateApp'],
      ['restartService', 'launchApp'],
    ],
  },
  ...Object.entries(STEPS).map(([stepName, { weight }]) => ({
    weight,
    choices: [[stepName as StepName]],
  })),
];

function generateSteps(patterns: StepPattern[]): fc.Arbitrary<StepName[]> {
  return fc.oneof(
    ...patterns.map(({ weight, choices }) => ({
      weight,
      arbitrary: fc.tuple(...choices.map(names => fc.constantFrom(...names))),
    })),
  );
}

export const sequenceArbitrary = fc.record<Sequence>({
  stepNames: fc
    .tuple(
      generateSteps(OPENING_PATTERNS),
      fc.array(generateSteps(STEP_PATTERNS), { maxLength: 20, size: 'max' }),
    )
    .map(([opening, patterns]) => [...opening, ...patterns.flat()]),
  settings: settingsArbitrary,
  triggers: triggersArbitrary,
  rules: rulesArbitrary,
  device: deviceArbitrary,
  isInPocket: fc.boolean(),
  earlierEventCount: fc.constantFrom(0, EVENT_PAGE_SIZE - 1),
  timerSkewMs: fc.constantFrom(0, -2, 40),
  queuesDeviceEvents: fc.boolean(),
});
