import type { Step } from './Step';

/** Long enough for Motion to become active after an automatic start. */
const REST_DURATION_MS = 9000;

/** What happens to the hardware. */
export const DEVICE_STEPS = {
  liftPhone: {
    weight: 8,
    triggers: ['motion', 'carry'],
    async run({ app, phone }) {
      phone.accelerometer.liftPhone();
      await app.advanceTimeMs(1000);
    },
  },
  startWalking: {
    weight: 1,
    triggers: ['motion', 'carry'],
    run: ({ phone }) => phone.accelerometer.startWalking(),
  },
  carryPhoneLevel: {
    weight: 1,
    triggers: ['motion', 'carry'],
    run: ({ phone }) => phone.accelerometer.carryLevel(),
  },
  putPhoneDown: {
    weight: 6,
    run: ({ phone }) => phone.accelerometer.putPhoneDown(),
  },
  lockAndRestPhone: {
    weight: 3,
    async run({ app, phone }) {
      phone.accelerometer.putPhoneDown();
      phone.deviceMonitor.setCallState('idle');
      phone.deviceMonitor.lockPhone();
      await app.advanceTimeMs(REST_DURATION_MS);
    },
  },
  attachCharger: {
    weight: 3,
    run: ({ phone }) => phone.deviceMonitor.setPluggedIn(true),
  },
  removeCharger: {
    weight: 3,
    triggers: ['charger'],
    run: ({ phone }) => phone.deviceMonitor.setPluggedIn(false),
  },
  reachChargeLimit: {
    weight: 1,
    run: ({ phone }) => phone.deviceMonitor.reachChargeLimit(),
  },
  /** A loose socket, a modem reset and a Bluetooth dropout, each within its debounce time. */
  dropConnectionsBriefly: {
    weight: 2,
    async run({ app, phone: { deviceMonitor } }) {
      const { isPluggedIn, simSlots, earphones } = deviceMonitor.state;
      deviceMonitor.updateState({
        isPluggedIn: false,
        simSlots: ['absent', 'unknown'],
        earphones: earphones.filter(({ connection }) => connection === 'wired'),
      });
      await app.advanceTimeMs(900);
      deviceMonitor.updateState({ isPluggedIn, simSlots, earphones });
    },
  },
  turnScreenOn: {
    weight: 2,
    triggers: ['screen'],
    run: ({ phone }) => phone.deviceMonitor.swipeLockScreen(),
  },
  lockPhone: { weight: 3, run: ({ phone }) => phone.deviceMonitor.lockPhone() },
  unlockPhone: {
    weight: 4,
    triggers: ['screen'],
    run: ({ phone }) => phone.deviceMonitor.unlockPhone(),
  },
  removeSim: {
    weight: 1,
    triggers: ['sim'],
    run: ({ phone }) => phone.deviceMonitor.setSimSlot(0, 'absent'),
  },
  removeEarphones: {
    weight: 2,
    triggers: ['earphones'],
    run: ({ phone }) => phone.deviceMonitor.updateState({ earphones: [] }),
  },
  toggleAirplaneMode: {
    weight: 2,
    triggers: ['airplane'],
    run: ({ phone: { deviceMonitor } }) =>
      deviceMonitor.setAirplaneMode(!deviceMonitor.state.isAirplaneModeOn),
  },
  enterPocket: {
    weight: 2,
    run: ({ phone }) => phone.proximitySensor.setCovered(true),
  },
  leavePocket: {
    weight: 2,
    triggers: ['pocket'],
    run: ({ phone }) => phone.proximitySensor.setCovered(false),
  },
  receiveCall: {
    weight: 1,
    async run({ app, phone }) {
      phone.deviceMonitor.setCallState('ringing');
      await app.advanceTimeMs(2000);
    },
  },
  startCall: {
    weight: 2,
    run: ({ phone }) => phone.deviceMonitor.setCallState('active'),
  },
  holdCommunicationMode: {
    weight: 1,
    run: ({ phone }) => phone.deviceMonitor.setCallState('communication'),
  },
  toggleDoNotDisturb: {
    weight: 1,
    run: ({ phone }) =>
      phone.systemSettings.setRequirement(
        'audibleAlarms',
        phone.deviceMonitor.state.isAlarmMuted,
      ),
  },
  endCall: {
    weight: 2,
    run: ({ phone }) => phone.deviceMonitor.setCallState('idle'),
  },
  ringClockAlarm: {
    weight: 1,
    async run({ app, phone }) {
      phone.deviceMonitor.setClockAlarmRinging(true);
      await app.advanceTimeMs(2000);
      phone.deviceMonitor.setClockAlarmRinging(false);
    },
  },
} satisfies Record<string, Step>;
