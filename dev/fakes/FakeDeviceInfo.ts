import type { DeviceInfo } from '../../src/platform/device';

export class FakeDeviceInfo implements DeviceInfo {
  manufacturer = 'Google';
  appVersion = '1.0.0';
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
