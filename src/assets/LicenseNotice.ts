/** An entry of licenses.json, which `npm run licenses` generates. */
export interface LicenseNotice {
  name: string;
  /** An SPDX identifier. */
  license: string;
  text: string;
}
