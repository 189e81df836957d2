import { Linking, PermissionsAndroid } from 'react-native';
import { hasSystemFeatureSync } from 'react-native-device-info';
import * as sensors from 'react-native-sensors';
import Sound from 'react-native-sound';
import type { PlatformServices } from '../PlatformServices';
import { createAndroidAccelerometer } from './accelerometer';
import { createAndroidAlarmService } from './alarmService';
import { createAndroidAppVisibility } from './appVisibility';
import { createAndroidBackButton } from './backButton';
import { createAndroidBilling } from './billing';
import { createAndroidBiometrics } from './biometrics';
import { createAndroidClock } from './clock';
import { createAndroidDeviceInfo } from './deviceInfo';
import { createAndroidDeviceMonitor } from './deviceMonitor';
import { createAndroidErrorLog } from './errorLog';
import { createAndroidExternalApps } from './externalApps';
import { createAndroidFailureNotifier } from './failureNotifier';
import { createAndroidFileStorage } from './fileStorage';
import { createAndroidFrontCamera } from './frontCamera';
import { createAndroidKeyValueStorage } from './keyValueStorage';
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
} from './libraryLoaders';
import { createAndroidMediaPicker } from './mediaPicker';
import { createAndroidProximitySensor } from './proximitySensor';
import { createAndroidSoundPlayer } from './soundPlayer';
import NativeAlarmService from './specs/NativeAlarmService';
import NativeBilling from './specs/NativeBilling';
import NativeClock from './specs/NativeClock';
import NativeDeviceMonitor from './specs/NativeDeviceMonitor';
import NativeDialer from './specs/NativeDialer';
import NativeDeviceInfo from './specs/NativeDeviceInfo';
import NativeProximitySensor from './specs/NativeProximitySensor';
import NativeRingtonePicker from './specs/NativeRingtonePicker';
import NativeSystemAlarms from './specs/NativeSystemAlarms';
import NativeSystemSettings from './specs/NativeSystemSettings';
import NativeVibrator from './specs/NativeVibrator';
import NativeVolumeLock from './specs/NativeVolumeLock';
import { createAndroidSpeech } from './speech';
import { createAndroidSystemSettings } from './systemSettings';
import { createAndroidTimePicker } from './timePicker';
import { createAndroidTorch } from './torch';

export function createAndroidPlatformServices(): PlatformServices {
  const appVisibility = createAndroidAppVisibility();
  const clock = createAndroidClock(NativeClock);
  const deviceInfo = createAndroidDeviceInfo(NativeDeviceInfo);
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
    fileStorage: createAndroidFileStorage(loadFileSystem, NativeDeviceInfo),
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
