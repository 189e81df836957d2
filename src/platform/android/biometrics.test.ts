import { FakeErrorLog } from '../../../dev/fakes/FakeErrorLog';
import { createAndroidBiometrics } from './biometrics';

function authenticateWith(simplePrompt: () => Promise<{ success: boolean }>) {
  const BiometricsClient = jest.fn().mockReturnValue({ simplePrompt });
  const biometrics = createAndroidBiometrics(
    () => BiometricsClient,
    new FakeErrorLog(),
  );
  return biometrics.authenticateOwner({
    title: 'Disarm',
    cancelLabel: 'Use PIN',
  });
}

it('resolves true for a recognized fingerprint', async () => {
  expect(await authenticateWith(async () => ({ success: true }))).toBe(true);
});

it('resolves false when the owner cancels the prompt', async () => {
  expect(await authenticateWith(async () => ({ success: false }))).toBe(false);
});

it('resolves false when the library rejects', async () => {
  const error = new Error('Too many attempts');
  expect(await authenticateWith(() => Promise.reject(error))).toBe(false);
});
