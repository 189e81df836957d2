import type * as Sensors from 'react-native-sensors';
import type { Accelerometer } from '../sensors';
import type { ErrorLog } from '../system';

const SAMPLE_INTERVAL_MS = 20;

export function createAndroidAccelerometer(
  sensors: Pick<typeof Sensors, 'accelerometer' | 'setUpdateIntervalForType'>,
  hasSystemFeature: (feature: string) => boolean,
  errorLog: ErrorLog,
): Accelerometer {
  return {
    isAvailable: () =>
      hasSystemFeature('android.hardware.sensor.accelerometer'),

    subscribe(listener) {
      // The library reads the interval only when it registers the sensor.
      sensors.setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS);
      const subscription = sensors.accelerometer.subscribe({
        next({ timestamp, x, y, z }) {
          // rxjs would rethrow from setTimeout, ending the process at the next resume.
          try {
            listener({ timestampMs: timestamp, x, y, z });
          } catch (error) {
            errorLog.logError('handle accelerometer sample', error);
          }
        },
        error: error => errorLog.logError('start accelerometer', error),
      });
      return () => subscription.unsubscribe();
    },
  };
}
