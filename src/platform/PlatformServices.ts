import type { AlarmService, FailureNotifier } from './alarmService';
import type { SoundPlayer, Speech, VolumeLock } from './audio';
import type { Billing } from './billing';
import type {
  Biometrics,
  DeviceInfo,
  DeviceMonitor,
  FrontCamera,
  Torch,
  Vibrator,
} from './device';
import type { Dialer, ExternalApps, MediaPicker } from './externalApps';
import type { Accelerometer, ProximitySensor } from './sensors';
import type { FileStorage, KeyValueStorage } from './storage';
import type {
  AppVisibility,
  BackButton,
  ErrorLog,
  SystemSettings,
} from './system';
import type { Clock, SystemAlarms, TimePicker } from './time';

/** Every device capability the app uses. The entry point supplies the implementations. */
export interface PlatformServices {
  accelerometer: Accelerometer;
  alarmService: AlarmService;
  appVisibility: AppVisibility;
  backButton: BackButton;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  deviceInfo: DeviceInfo;
  deviceMonitor: DeviceMonitor;
  dialer: Dialer;
  errorLog: ErrorLog;
  externalApps: ExternalApps;
  failureNotifier: FailureNotifier;
  fileStorage: FileStorage;
  frontCamera: FrontCamera;
  mediaPicker: MediaPicker;
  proximitySensor: ProximitySensor;
  soundPlayer: SoundPlayer;
  speech: Speech;
  storage: KeyValueStorage;
  systemAlarms: SystemAlarms;
  systemSettings: SystemSettings;
  torch: Torch;
  vibrator: Vibrator;
  volumeLock: VolumeLock;
  TimePicker: TimePicker;
}
