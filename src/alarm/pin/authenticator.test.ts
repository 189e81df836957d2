import { startApp } from '../../../dev/testing/TestApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/testPins';

async function startGrace(settings = {}) {
  const app = await startApp({ settings });
  await app.armPhone();
  await app.liftPhone();
  return app;
}

describe('PIN', () => {
  it('never starts the siren when accepted 1 ms before the grace deadline', async () => {
    const app = await startGrace();
    await app.advanceTimeMs(4999);
    app.engine.submitPin(TEST_PIN);
    await app.advanceTimeMs(5000);
    expect(app.phone.soundPlayer.requestedSources).toEqual([]);
  });

  it('logs OwnerGrace when accepted during Grace', async () => {
    const app = await startGrace();
    app.engine.submitPin(TEST_PIN);
    expect(app.readEvents()).toMatchObject([
      { trigger: 'motion', outcome: 'OwnerGrace' },
    ]);
  });

  it('starts the siren when rejected during Grace', async () => {
    const app = await startGrace();
    app.engine.submitPin(WRONG_PIN);
    expect(app.phone.isSirenAudible).toBe(true);
  });

  it('logs PinStop with the number of wrong PINs', async () => {
    const app = await startGrace();
    [WRONG_PIN, WRONG_PIN, TEST_PIN].forEach(app.engine.submitPin);
    expect(app.readEvents()).toMatchObject([
      { outcome: 'PinStop', wrongPins: 2 },
    ]);
  });

  it('logs no event when accepted while Armed', async () => {
    const app = await startApp();
    await app.armPhone();
    app.engine.submitPin(TEST_PIN);
    expect(app.readEvents()).toEqual([]);
  });

  it('rings with the trigger wrongPin when rejected while Armed', async () => {
    const app = await startApp();
    await app.armPhone();
    app.engine.submitPin(WRONG_PIN);
    expect(app.armState).toMatchObject({
      state: 'Ringing',
      event: { trigger: 'wrongPin' },
    });
  });

  it('does not ring when rejected while Disarmed', async () => {
    const app = await startApp();
    app.engine.submitPin(WRONG_PIN);
    expect(app.armState.state).toBe('Disarmed');
  });

  it('shares failCount between Change PIN and the alarm', async () => {
    const app = await startApp();
    [WRONG_PIN, WRONG_PIN, WRONG_PIN].forEach(app.engine.submitPin);
    await app.startRinging();
    app.engine.submitPin(WRONG_PIN);
    expect(app.armState.state).toBe('Lockout');
  });

  it('resets failCount when accepted', async () => {
    const app = await startApp();
    [WRONG_PIN, TEST_PIN].forEach(app.engine.submitPin);
    expect(app.stores.pinAttempts.getState().failCount).toBe(0);
  });
});

describe('fingerprint', () => {
  it('logs BiometricStop when it stops the siren', async () => {
    const app = await startGrace({ biometricEnabled: true, graceSeconds: 0 });
    await app.engine.promptFingerprint();
    expect(app.readEvents()).toMatchObject([{ outcome: 'BiometricStop' }]);
  });

  it('does not count a failure as a wrong PIN', async () => {
    const app = await startGrace({ biometricEnabled: true });
    app.phone.biometrics.behavior = 'fail';
    await app.engine.promptFingerprint();
    expect(app.armState).toMatchObject({
      state: 'Grace',
      event: { wrongPins: 0 },
    });
  });

  it('is not offered when biometricEnabled is off', async () => {
    const app = await startGrace();
    await app.engine.promptFingerprint();
    expect(app.phone.biometrics.prompts).toEqual([]);
  });

  it('ignores a result that arrives during a later arming', async () => {
    const app = await startGrace({ biometricEnabled: true });
    app.phone.biometrics.behavior = 'hang';
    app.engine.promptFingerprint();
    app.engine.submitPin(TEST_PIN);
    app.phone.accelerometer.putPhoneDown();
    await app.armPhone();
    await app.runAction(() => app.phone.biometrics.finishPrompt(true));
    expect(app.armState.state).toBe('Armed');
  });
});
