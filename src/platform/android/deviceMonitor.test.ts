import { ListenerSet } from '../../../dev/fakes/ListenerSet';
import { createAndroidDeviceMonitor } from './deviceMonitor';
import type { NativeAudioOutput, Spec } from './specs/NativeDeviceMonitor';

const EARBUDS: NativeAudioOutput = {
  connection: 'bluetooth',
  address: 'XX:XX:XX:XX:4F:A0',
};

function createFixture(audioOutputs: NativeAudioOutput[]) {
  const stateChanges = new ListenerSet<object>();
  const nativeModule = {
    getState: () => ({ audioOutputs }),
    startObserving: jest.fn(),
    onStateChange: (listener: (state: object) => void) => ({
      remove: stateChanges.addListener(listener),
    }),
  };
  const monitor = createAndroidDeviceMonitor(nativeModule as unknown as Spec);
  return { monitor, stateChanges };
}

it('reports the profiles of one Bluetooth device as one pair of earphones', () => {
  const { monitor } = createFixture([EARBUDS, EARBUDS]);
  expect(monitor.getState().earphones).toEqual([
    { id: EARBUDS.address, connection: 'bluetooth' },
  ]);
});

it('reports two Bluetooth devices separately', () => {
  const { monitor } = createFixture([
    EARBUDS,
    { ...EARBUDS, address: 'XX:XX:XX:XX:00:01' },
  ]);
  expect(monitor.getState().earphones).toHaveLength(2);
});

it.each(['', '00:00:00:00:00:00'])(
  'ignores a Bluetooth output with address "%s"',
  address => {
    const { monitor } = createFixture([{ connection: 'bluetooth', address }]);
    expect(monitor.getState().earphones).toEqual([]);
  },
);

it.each(['', 'card=2;device=0'])(
  'gives a wired output with address "%s" a fixed ID',
  address => {
    const { monitor } = createFixture([{ connection: 'wired', address }]);
    expect(monitor.getState().earphones).toEqual([
      { id: 'wired', connection: 'wired' },
    ]);
  },
);

it('delivers a converted state to a subscriber', () => {
  const { monitor, stateChanges } = createFixture([EARBUDS]);
  const listener = jest.fn();
  monitor.subscribe(listener);
  stateChanges.emitValue({ isPluggedIn: true, audioOutputs: [] });
  expect(listener).toHaveBeenCalledWith({
    isPluggedIn: true,
    earphones: [],
    callDeviceIds: [],
  });
});

it('does not report a call-only device as earphones', () => {
  const { monitor } = createFixture([
    { ...EARBUDS, connection: 'bluetoothCall' },
  ]);
  expect(monitor.getState().earphones).toEqual([]);
});
