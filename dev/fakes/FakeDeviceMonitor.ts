import type {
  CallState,
  DeviceMonitor,
  DeviceState,
  Earphones,
  SimSlotState,
} from '../../src/platform/device';
import type { Unsubscribe } from '../../src/platform/system';
import type { FakeClock } from './FakeClock';
import { ListenerSet } from './ListenerSet';

export class FakeDeviceMonitor implements DeviceMonitor {
  /** Here `isAlarmAudioPlaying` covers other apps only; `getState` adds this app. */
  state: DeviceState = {
    isPluggedIn: false,
    isScreenOn: true,
    isDeviceSecure: true,
    isDeviceLocked: false,
    isKeyguardLocked: false,
    isAirplaneModeOn: false,
    simSlots: ['present', 'absent'],
    earphones: [],
    callDeviceIds: [],
    callState: 'idle',
    isAlarmAudioPlaying: false,
    isAlarmMuted: false,
    nextClockAlarmMs: null,
  };
  /** A trusted place or device keeps the lock screen from asking for the credential. */
  isExtendUnlockActive = false;
  isChargeLimitReached = false;
  readonly listeners = new ListenerSet<DeviceState>();
  /** Other parts of the fake OS. They persist after the app's process ends. */
  readonly systemListeners = new ListenerSet();

  constructor(
    private readonly clock: FakeClock,
    private readonly isAppPlayingAudio: () => boolean,
  ) {}

  getState(): DeviceState {
    const isAlarmAudioPlaying =
      this.state.isAlarmAudioPlaying || this.isAppPlayingAudio();
    return { ...this.state, isAlarmAudioPlaying };
  }

  subscribe(listener: (state: DeviceState) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setPluggedIn(isPluggedIn: boolean): void {
    this.isChargeLimitReached = false;
    this.updateState({ isPluggedIn });
  }

  /** Charging stops, which sends a battery broadcast with the charger still attached. */
  reachChargeLimit(): void {
    this.isChargeLimitReached = this.state.isPluggedIn;
    this.updateState({});
  }

  /** Does not lock: a screen that times out has a lock delay. */
  setScreenOn(isScreenOn: boolean): void {
    this.updateState({ isScreenOn });
  }

  /** The power key: turns the screen off and shows the lock screen. */
  lockPhone(): void {
    this.updateState({
      isScreenOn: false,
      isKeyguardLocked: true,
      isDeviceLocked: this.state.isDeviceSecure && !this.isExtendUnlockActive,
    });
  }

  /** Turns the screen on, then enters the device credential. */
  unlockPhone(): void {
    this.setScreenOn(true);
    this.updateState({ isDeviceLocked: false, isKeyguardLocked: false });
  }

  /** Face unlock: accepts the owner and leaves the lock screen showing. */
  recognizeFace(): void {
    this.setScreenOn(true);
    this.updateState({ isDeviceLocked: false });
  }

  /** Turns the screen on, and dismisses a lock screen that needs no credential. */
  swipeLockScreen(): void {
    this.setScreenOn(true);
    this.updateState({ isKeyguardLocked: this.state.isDeviceLocked });
  }

  setSecureLock(isDeviceSecure: boolean): void {
    const isDeviceLocked = isDeviceSecure && this.state.isKeyguardLocked;
    this.updateState({ isDeviceSecure, isDeviceLocked });
  }

  setSimSlot(slotIndex: number, slotState: SimSlotState): void {
    const simSlots = [...this.state.simSlots];
    simSlots[slotIndex] = slotState;
    this.updateState({ simSlots });
  }

  setEarphonesConnected(
    connection: Earphones['connection'],
    isConnected: boolean,
    id = `${connection}-earphones`,
  ): void {
    const others = this.state.earphones.filter(device => device.id !== id);
    this.updateState({
      earphones: isConnected ? [...others, { id, connection }] : others,
    });
  }

  setWatchConnected(isConnected: boolean): void {
    this.updateState({ callDeviceIds: isConnected ? ['watch'] : [] });
  }

  /** A silenced call lights the screen and leaves the audio mode unchanged. */
  receiveSilencedCall(): void {
    this.setScreenOn(true);
  }

  setAirplaneMode(isAirplaneModeOn: boolean): void {
    this.updateState({ isAirplaneModeOn });
  }

  /** An incoming call lights the screen before the audio mode changes. */
  setCallState(callState: CallState): void {
    if (callState === 'ringing') {
      this.setScreenOn(true);
    }
    this.updateState({ callState });
  }

  /** Sets an alarm in the clock app, which rings at `wallTimeMs`. */
  setClockAlarm(wallTimeMs: number): void {
    this.updateState({ nextClockAlarmMs: wallTimeMs });
    this.clock.startSystemTimer(wallTimeMs - this.clock.getWallTimeMs(), () => {
      if (this.state.nextClockAlarmMs === wallTimeMs) {
        this.setClockAlarmRinging(true);
      }
    });
  }

  /** A clock alarm lights the screen before its sound starts. */
  setClockAlarmRinging(isRinging: boolean): void {
    if (isRinging) {
      this.setScreenOn(true);
    }
    this.updateState({
      isAlarmAudioPlaying: isRinging,
      nextClockAlarmMs: null,
    });
  }

  /** Applies `changes` and sends one broadcast. */
  updateState(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.emitValue(this.getState());
    this.systemListeners.emitValue();
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
  }

  resetForBoot(): void {
    this.updateState({
      isKeyguardLocked: true,
      isScreenOn: true,
      isDeviceLocked: this.state.isDeviceSecure,
      callState: 'idle',
      isAlarmAudioPlaying: false,
      nextClockAlarmMs: null,
    });
  }
}
