import type { DeviceInfo } from '../../src/platform/device';

export class FakeDeviceInfo implements DeviceInfo {
  manufacturer = 'Google';
  model = 'Pixel 9';
  appVersion = '1.0.0';
  appUpdateTimeMs = Date.parse('2027-01-01T00:00:00Z');
  languageTags = ['en-IN'];
  regionCode = 'IN';
  simRegionCode: string | null = null;
  is24HourClock = false;
  firstWeekday = 0;

  getManufacturer(): string {
    return this.manufacturer;
  }

  getAppVersion(): string {
    return this.appVersion;
  }

  getModel(): string {
    return this.model;
  }

  getAppUpdateTimeMs(): number {
    return this.appUpdateTimeMs;
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getRegionCode(): string {
    return this.regionCode;
  }

  getSimRegionCode(): string | null {
    return this.simRegionCode;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  getFirstWeekday(): number {
    return this.firstWeekday;
  }
}
