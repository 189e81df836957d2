import type { SensorData } from 'react-native-sensors';
import { Subject } from 'rxjs';
import { FakeErrorLog } from '../../../dev/fakes/FakeErrorLog';
import { createAndroidAccelerometer } from './accelerometer';

const SENSOR_EVENT = { timestamp: 1020.5, x: 0.1, y: 0.2, z: 9.8 };

function createFixture() {
  const sensors = {
    accelerometer: new Subject<SensorData>(),
    setUpdateIntervalForType: jest.fn(),
  };
  const errorLog = new FakeErrorLog();
  const accelerometer = createAndroidAccelerometer(
    sensors,
    () => true,
    errorLog,
  );
  return { accelerometer, sensors, errorLog };
}

it('requests a 20 ms sample interval', () => {
  const { accelerometer, sensors } = createFixture();
  accelerometer.subscribe(jest.fn());
  expect(sensors.setUpdateIntervalForType).toHaveBeenCalledWith(
    'accelerometer',
    20,
  );
});

it('delivers a sample with the timestamp of the sensor', () => {
  const { accelerometer, sensors } = createFixture();
  const listener = jest.fn();
  accelerometer.subscribe(listener);
  sensors.accelerometer.next(SENSOR_EVENT);
  expect(listener).toHaveBeenCalledWith({
    timestampMs: 1020.5,
    x: 0.1,
    y: 0.2,
    z: 9.8,
  });
});

it('stops observing the sensor on unsubscribe', () => {
  const { accelerometer, sensors } = createFixture();
  const unsubscribe = accelerometer.subscribe(jest.fn());
  unsubscribe();
  expect(sensors.accelerometer.observed).toBe(false);
});

it('logs an exception thrown by the listener', () => {
  const { accelerometer, sensors, errorLog } = createFixture();
  const error = new Error('listener failed');
  accelerometer.subscribe(() => {
    throw error;
  });
  sensors.accelerometer.next(SENSOR_EVENT);
  expect(errorLog.entries).toMatchObject([{ error }]);
});

it('logs a sensor that fails to start', () => {
  const { accelerometer, sensors, errorLog } = createFixture();
  accelerometer.subscribe(jest.fn());
  sensors.accelerometer.error('Sensor accelerometer is not available');
  expect(errorLog.entries).toMatchObject([
    { operation: 'start accelerometer' },
  ]);
});
