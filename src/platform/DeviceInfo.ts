export interface DeviceInfo {
  /** `Build.MANUFACTURER`, in the vendor's own letter case. */
  getManufacturer(): string;
  getAppVersion(): string;
  /** BCP 47 tags of the phone's languages, the preferred one first. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code of the region of the phone's locale. */
  getRegionCode(): string;
  /** As `getRegionCode`, for the country that issued the SIM. Null without one. */
  getSimRegionCode(): string | null;
  uses24HourClock(): boolean;
  /** First day of the week in the phone's locale: 0 is Sunday, 6 is Saturday. */
  getFirstWeekday(): number;
}
