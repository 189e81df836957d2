import { ListenerSet } from '../../../dev/fakes/ListenerSet';
import { createAndroidProximitySensor } from './proximitySensor';
import type { Spec } from './specs/NativeProximitySensor';

function createFixture() {
  const readings = new ListenerSet<boolean>();
  const nativeSensor = {
    startObserving: () => readings.emitValue(true),
    stopObserving: jest.fn(),
    onReading: (listener: (isNear: boolean) => void) => ({
      remove: readings.addListener(listener),
    }),
  };
  const sensor = createAndroidProximitySensor(
    nativeSensor as unknown as Spec,
    () => true,
  );
  return { sensor, nativeSensor, readings, listener: jest.fn() };
}

it('delivers the current reading, then each change', () => {
  const { sensor, readings, listener } = createFixture();
  sensor.subscribe(listener);
  readings.emitValue(false);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('does not repeat a reading when a second listener subscribes', () => {
  const { sensor, listener } = createFixture();
  sensor.subscribe(listener);
  sensor.subscribe(jest.fn());
  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps the sensor registered while a listener remains', () => {
  const { sensor, nativeSensor, listener } = createFixture();
  sensor.subscribe(listener);
  const unsubscribe = sensor.subscribe(jest.fn());
  unsubscribe();
  expect(nativeSensor.stopObserving).not.toHaveBeenCalled();
});

it('unregisters the sensor when the last listener unsubscribes', () => {
  const { sensor, nativeSensor, listener } = createFixture();
  const unsubscribe = sensor.subscribe(listener);
  unsubscribe();
  expect(nativeSensor.stopObserving).toHaveBeenCalled();
});
