import type ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../device';
import type { ErrorLog } from '../system';

export function createAndroidBiometrics(
  loadBiometrics: () => typeof ReactNativeBiometrics,
  errorLog: ErrorLog,
): Biometrics {
  function createClient(): ReactNativeBiometrics {
    const BiometricsClient = loadBiometrics();
    // The screen lock stops the alarm only through the stop-on-unlock setting.
    return new BiometricsClient({ allowDeviceCredentials: false });
  }

  return {
    async isAvailable() {
      const { available } = await createClient().isSensorAvailable();
      return available;
    },

    async authenticateOwner({ title, cancelLabel }) {
      try {
        const { success } = await createClient().simplePrompt({
          promptMessage: title,
          cancelButtonText: cancelLabel,
        });
        return success;
      } catch (error) {
        // The library rejects on sensor lockout, a system cancel or a missing activity.
        errorLog.logError('authenticate owner', error);
        return false;
      }
    },
  };
}
