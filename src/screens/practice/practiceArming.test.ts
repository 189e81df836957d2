import { FakePhone } from '../../../dev/fakes/FakePhone';
import { getMotionThresholdG } from '../../alarm/triggers/motionDetector';
import { PRACTICE_COUNTDOWN_MS, startPracticeArming } from './practiceArming';

function replayMovement(sensitivity: number, controlName) {
  const phone = new FakePhone();
  phone.launchApp();
  const result = { phase: '', peakG: 0 };
  startPracticeArming(phone, {
    sensitivity,
    detectsCarry: true,
    onPhaseChange: phase => (result.phase = phase),
    onReading: (_, peakG) => (result.peakG = peakG),
  });
  phone.clock.advanceTimeMs(PRACTICE_COUNTDOWN_MS);
  phone.accelerometer[controlName]();
  phone.clock.advanceTimeMs(5000);
  return result;
}

describe.each([1, 5, 9])('at sensitivity %d', sensitivity => {
  const thresholdG = getMotionThresholdG(sensitivity);

  it.each([
    ['liftPhone', 'motion'],
    ['carryLevel', 'carry'],
  ])('passes the threshold when %s fires %s', (controlName, trigger) => {
    const { phase, peakG } = replayMovement(sensitivity, controlName);

    expect(phase).toBe(trigger);
    expect(peakG).toBeGreaterThan(thresholdG);
  });

  it.each(['knockSurface', 'startRide'])(
    'rises but stays below the threshold when %s fires nothing',
    controlName => {
      const { phase, peakG } = replayMovement(sensitivity, controlName);

      expect(phase).toBe('monitoring');
      expect(peakG).toBeGreaterThan(0.03);
      expect(peakG).toBeLessThan(thresholdG);
    },
  );
});
