import {
  getLastUpdateTimeSync,
  getManufacturerSync,
  getModel,
  getVersion,
} from 'react-native-device-info';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceInfo } from '../device';
import type { Spec } from './specs/NativeDeviceInfo';

export function createAndroidDeviceInfo(nativeModule: Spec): DeviceInfo {
  return {
    getManufacturer: getManufacturerSync,
    getModel,
    getAppVersion: getVersion,
    getAppUpdateTimeMs: getLastUpdateTimeSync,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getRegionCode: getCountry,
    getSimRegionCode: () =>
      nativeModule.getSimCountryCode().toUpperCase() || null,
    uses24HourClock,
    getFirstWeekday: () => nativeModule.getFirstWeekday(),
  };
}
