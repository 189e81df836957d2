import { FakePhone } from '../../../dev/fakes/FakePhone';
import { DISARMED_STATE } from '../../store/schemas/armState';
import { getNextState } from './getNextState';

const NOW_MS = 100_000;
const FACTS = {
  device: new FakePhone().deviceMonitor.getState(),
  hasAccelerometer: true,
  hasProximitySensor: true,
  isStationary: true,
  isProximityNear: false,
  stableProximity: null,
  isServiceConfirmed: true,
  wallTimeMs: 0,
  utcOffsetMs: 0,
  monotonicTimeMs: NOW_MS,
  bootCount: 1,
  isLockedOut: false,
  hasPendingWrites: false,
  newEventId: 'event',
};
const settings = { ...DISARMED_STATE.settings, autoStopMinutes: 1 };

const INPUTS = {
  refresh: { type: 'refreshRequested' },
  arm: { type: 'armRequested', settings },
  cancel: { type: 'countdownCanceled' },
  ruleStart: { type: 'scheduleStarted', settings, occurrenceIds: ['rule'] },
  ruleEnd: { type: 'scheduleEnded' },
  motion: { type: 'triggerFired', trigger: 'motion' },
  inactiveTrigger: { type: 'triggerFired', trigger: 'sim' },
  wrongPin: { type: 'pinRejected' },
  pin: { type: 'authenticated', method: 'pin' },
  unlock: { type: 'authenticated', method: 'deviceUnlock' },
  refusal: { type: 'serviceRefused', isArming: true },
  restart: {
    type: 'processStarted',
    hasPin: true,
    hasRebooted: false,
    monotonicShiftMs: 0,
    hasScheduleEnded: false,
  },
};

function applyInput(armState, inputName, facts = {}) {
  return getNextState(armState, INPUTS[inputName], { ...FACTS, ...facts });
}

const countdown = applyInput(DISARMED_STATE, 'arm');
const armed = applyInput(countdown, 'refresh', {
  monotonicTimeMs: NOW_MS + 5000,
});
const STATES = {
  Disarmed: DISARMED_STATE,
  Countdown: countdown,
  Armed: armed,
  Scheduled: applyInput(DISARMED_STATE, 'ruleStart'),
  Grace: applyInput(armed, 'motion'),
  Ringing: applyInput(armed, 'wrongPin'),
  Lockout: applyInput(armed, 'wrongPin', { isLockedOut: true }),
};

it.each([
  ['Disarmed', 'arm', {}, 'Countdown'],
  ['Disarmed', 'arm', { hasAccelerometer: false }, 'Disarmed'],
  ['Disarmed', 'ruleStart', {}, 'Armed'],
  ['Countdown', 'cancel', {}, 'Disarmed'],
  ['Countdown', 'refusal', {}, 'Disarmed'],
  ['Countdown', 'restart', {}, 'Countdown'],
  ['Countdown', 'refresh', { monotonicTimeMs: NOW_MS + 5000 }, 'Armed'],
  ['Armed', 'motion', {}, 'Grace'],
  ['Armed', 'wrongPin', {}, 'Ringing'],
  ['Armed', 'wrongPin', { isLockedOut: true }, 'Lockout'],
  ['Armed', 'pin', {}, 'Disarmed'],
  ['Armed', 'unlock', {}, 'Disarmed'],
  ['Scheduled', 'unlock', {}, 'Armed'],
  ['Scheduled', 'ruleEnd', {}, 'Disarmed'],
  ['Grace', 'refresh', { monotonicTimeMs: NOW_MS + 5000 }, 'Ringing'],
  [
    'Grace',
    'refresh',
    { monotonicTimeMs: NOW_MS + 5000, isLockedOut: true },
    'Lockout',
  ],
  ['Grace', 'wrongPin', {}, 'Ringing'],
  ['Grace', 'pin', {}, 'Disarmed'],
  ['Grace', 'restart', {}, 'Ringing'],
  ['Grace', 'refusal', {}, 'Grace'],
  ['Ringing', 'wrongPin', { isLockedOut: true }, 'Lockout'],
  ['Ringing', 'refresh', { monotonicTimeMs: NOW_MS + 60_000 }, 'Armed'],
  ['Ringing', 'unlock', {}, 'Disarmed'],
  ['Lockout', 'refresh', {}, 'Ringing'],
  [
    'Lockout',
    'refresh',
    { monotonicTimeMs: NOW_MS + 60_000, isLockedOut: true },
    'Armed',
  ],
  ['Lockout', 'unlock', { isLockedOut: true }, 'Disarmed'],
])(
  'maps %s with input %s and facts %j to %s',
  (stateName, inputName, facts, expectedState) => {
    expect(applyInput(STATES[stateName], inputName, facts).state).toBe(
      expectedState,
    );
  },
);

it.each([
  ['Disarmed', 'motion'],
  ['Disarmed', 'wrongPin'],
  ['Disarmed', 'pin'],
  ['Countdown', 'arm'],
  ['Countdown', 'motion'],
  ['Countdown', 'wrongPin'],
  ['Armed', 'refresh'],
  ['Armed', 'cancel'],
  ['Armed', 'ruleStart'],
  ['Armed', 'ruleEnd'],
  ['Armed', 'inactiveTrigger'],
  ['Grace', 'motion'],
  ['Grace', 'arm'],
  ['Ringing', 'cancel'],
  ['Ringing', 'ruleEnd'],
])('returns %s itself for input %s', (stateName, inputName) => {
  expect(applyInput(STATES[stateName], inputName)).toBe(STATES[stateName]);
});
