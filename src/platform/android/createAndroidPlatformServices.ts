import { Linking, PermissionsAndroid } from 'react-native';
import { hasSystemFeatureSync } from 'react-native-device-info';
import * as sensors from 'react-native-sensors';
import Sound from 'react-native-sound';
import type { PlatformServices } from '../PlatformServices';
import { createAndroidAccelerometer } from './libraries/createAndroidAccelerometer';
import { createAndroidAppVisibility } from './libraries/createAndroidAppVisibility';
import { createAndroidBackButton } from './libraries/createAndroidBackButton';
import { createAndroidBiometrics } from './libraries/createAndroidBiometrics';
import { createAndroidDeviceInfo } from './libraries/createAndroidDeviceInfo';
import { createAndroidErrorLog } from './libraries/createAndroidErrorLog';
import { createAndroidExternalApps } from './libraries/createAndroidExternalApps';
import { createAndroidFailureNotifier } from './libraries/createAndroidFailureNotifier';
import { createAndroidFileStorage } from './libraries/createAndroidFileStorage';
import { createAndroidFrontCamera } from './libraries/createAndroidFrontCamera';
import { createAndroidKeyValueStorage } from './libraries/createAndroidKeyValueStorage';
import { createAndroidMediaPicker } from './libraries/createAndroidMediaPicker';
import { createAndroidSoundPlayer } from './libraries/createAndroidSoundPlayer';
import { createAndroidSpeech } from './libraries/createAndroidSpeech';
import { createAndroidSystemSettings } from './libraries/createAndroidSystemSettings';
import { createAndroidTimePicker } from './libraries/createAndroidTimePicker';
import { createAndroidTorch } from './libraries/createAndroidTorch';
import {
  loadBiometrics,
  loadDatePicker,
  loadDocumentPicker,
  loadFileSystem,
  loadImagePicker,
  loadNotifee,
  loadShare,
  loadTextToSpeech,
  loadTorch,
  loadVisionCamera,
} from './libraries/libraryLoaders';
import { createAndroidAlarmService } from './modules/createAndroidAlarmService';
import { createAndroidBilling } from './modules/createAndroidBilling';
import { createAndroidClock } from './modules/createAndroidClock';
import { createAndroidDeviceMonitor } from './modules/createAndroidDeviceMonitor';
import { createAndroidProximitySensor } from './modules/createAndroidProximitySensor';
import NativeAlarmService from './specs/NativeAlarmService';
import NativeBilling from './specs/NativeBilling';
import NativeClock from './specs/NativeClock';
import NativeDeviceMonitor from './specs/NativeDeviceMonitor';
import NativeDialer from './specs/NativeDialer';
import NativeEnvironment from './specs/NativeEnvironment';
import NativeProximitySensor from './specs/NativeProximitySensor';
import NativeRingtonePicker from './specs/NativeRingtonePicker';
import NativeSystemAlarms from './specs/NativeSystemAlarms';
import NativeSystemSettings from './specs/NativeSystemSettings';
import NativeVibrator from './specs/NativeVibrator';
import NativeVolumeLock from './specs/NativeVolumeLock';

export function createAndroidPlatformServices(): PlatformServices {
  const appVisibility = createAndroidAppVisibility();
  const clock = createAndroidClock(NativeClock);
  const deviceInfo = createAndroidDeviceInfo(NativeEnvironment);
  const errorLog = createAndroidErrorLog();

  return {
    accelerometer: createAndroidAccelerometer(
      sensors,
      hasSystemFeatureSync,
      errorLog,
    ),
    alarmService: createAndroidAlarmService(NativeAlarmService),
    appVisibility,
    backButton: createAndroidBackButton(),
    billing: createAndroidBilling(NativeBilling),
    biometrics: createAndroidBiometrics(loadBiometrics, errorLog),
    clock,
    deviceInfo,
    deviceMonitor: createAndroidDeviceMonitor(NativeDeviceMonitor),
    dialer: NativeDialer,
    errorLog,
    externalApps: createAndroidExternalApps(loadShare, loadFileSystem, Linking),
    failureNotifier: createAndroidFailureNotifier(loadNotifee),
    fileStorage: createAndroidFileStorage(loadFileSystem, NativeEnvironment),
    frontCamera: createAndroidFrontCamera(
      loadVisionCamera,
      appVisibility,
      clock,
    ),
    mediaPicker: createAndroidMediaPicker(
      loadImagePicker,
      loadDocumentPicker,
      NativeRingtonePicker,
    ),
    proximitySensor: createAndroidProximitySensor(
      NativeProximitySensor,
      hasSystemFeatureSync,
    ),
    soundPlayer: createAndroidSoundPlayer(Sound, clock),
    speech: createAndroidSpeech(loadTextToSpeech, deviceInfo, errorLog),
    storage: createAndroidKeyValueStorage(),
    systemAlarms: NativeSystemAlarms,
    systemSettings: createAndroidSystemSettings(
      NativeSystemSettings,
      loadNotifee,
      PermissionsAndroid,
    ),
    torch: createAndroidTorch(loadTorch),
    vibrator: NativeVibrator,
    volumeLock: NativeVolumeLock,
    TimePicker: createAndroidTimePicker(loadDatePicker),
  };
}
