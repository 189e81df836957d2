import { readFileSync } from 'node:fs';
import { runInContext } from 'node:vm';
import { TestApp } from '../../dev/testing/TestApp';
import { createHermesContext } from './hermesContext';
import { createNativeGlobals } from './nativeStandIns';
import { BUNDLE_PATH } from './project';

/** Exceeds the default countdown, and the default grace period. */
const STEP_DURATION_MS = 10_000;

/**
 * The release bundle starts with no activity, as it does for the widget, takes
 * the queued arm request, and plays the siren once the phone is lifted.
 */
export async function checkLaunch(): Promise<string[]> {
  const problems = new Set<string>();
  const playedFileNames: string[] = [];
  // TestApp only seeds the storage: its own process never starts.
  const { phone } = new TestApp();
  phone.alarmService.hasArmRequest = true;

  const context = createHermesContext(
    createNativeGlobals(phone, {
      emitDeviceEvent: (eventName, payload) =>
        context.__rctDeviceEventEmitter.emit(eventName, payload),
      onSoundPlay: fileName => playedFileNames.push(fileName),
    }),
    reportError,
  );

  function reportError(error: unknown): void {
    problems.add((error as Error).stack ?? String(error));
  }

  function expectOutcome(expectedState: string, expectedSounds: string): void {
    const state = phone.alarmService.snapshot?.state;
    const sounds = playedFileNames.join();
    if (state !== expectedState || sounds !== expectedSounds) {
      problems.add(
        `Expected state ${expectedState} and sounds [${expectedSounds}], received ${state} and [${sounds}]`,
      );
    }
  }

  runInContext(readFileSync(BUNDLE_PATH, 'utf8'), context, BUNDLE_PATH);
  await phone.clock.advanceTimeAsync(STEP_DURATION_MS);
  expectOutcome('Armed', '');

  phone.accelerometer.liftPhone();
  await phone.clock.advanceTimeAsync(STEP_DURATION_MS);
  expectOutcome('Ringing', 'siren');
  return [...problems];
}
