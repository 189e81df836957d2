import type { Unsubscribe } from './system';

/** Acceleration in m/s² with gravity, and the sensor's monotonic timestamp. */
export interface AccelerometerSample {
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}

export interface Accelerometer {
  isAvailable(): boolean;
  /** Delivers about 50 samples a second. A failed sensor delivers none. */
  subscribe(listener: (sample: AccelerometerSample) => void): Unsubscribe;
}

export interface ProximitySensor {
  isAvailable(): boolean;
  /** Delivers the current reading, then each change. */
  subscribe(listener: (isNear: boolean) => void): Unsubscribe;
}
