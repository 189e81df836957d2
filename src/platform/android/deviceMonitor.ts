import type { DeviceMonitor, DeviceState, Earphones } from '../device';
import { createObservationTracker } from './observationTracker';
import type {
  NativeAudioOutput,
  NativeDeviceState,
  Spec,
} from './specs/NativeDeviceMonitor';

/** A Bluetooth output with an empty or all-zero address has no device behind it. */
const UNASSIGNED_ADDRESS_PATTERN = /^[0:]*$/;

function listEarphones(audioOutputs: NativeAudioOutput[]): Earphones[] {
  const earphonesById = new Map<string, Earphones>();
  for (const { connection, address } of audioOutputs) {
    if (connection === 'wired') {
      // A jack has no address, and a USB address changes at each connection.
      earphonesById.set('wired', { id: 'wired', connection });
    } else if (
      connection === 'bluetooth' &&
      !UNASSIGNED_ADDRESS_PATTERN.test(address)
    ) {
      earphonesById.set(address, { id: address, connection });
    }
  }
  return [...earphonesById.values()];
}

function convertState({
  audioOutputs,
  ...state
}: NativeDeviceState): DeviceState {
  const callDeviceIds = audioOutputs
    .filter(({ connection }) => connection === 'bluetoothCall')
    .map(({ address }) => address);
  return { ...state, earphones: listEarphones(audioOutputs), callDeviceIds };
}

export function createAndroidDeviceMonitor(nativeModule: Spec): DeviceMonitor {
  const trackSubscription = createObservationTracker(nativeModule);
  return {
    getState: () => convertState(nativeModule.getState()),
    subscribe: listener =>
      trackSubscription(
        nativeModule.onStateChange(state => listener(convertState(state))),
      ),
  };
}
