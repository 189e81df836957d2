export type Vendor =
  | 'google'
  | 'motorola'
  | 'nothing'
  | 'oneplus'
  | 'oppo'
  | 'realme'
  | 'samsung'
  | 'vivo'
  | 'xiaomi'
  | 'other';

export interface Brand {
  /** The vendor whose system settings the phone has. */
  vendor: Vendor;
  displayName: string;
}

const BRANDS: Brand[] = [
  { vendor: 'google', displayName: 'Google' },
  { vendor: 'motorola', displayName: 'Motorola' },
  { vendor: 'nothing', displayName: 'Nothing' },
  { vendor: 'oneplus', displayName: 'OnePlus' },
  { vendor: 'oppo', displayName: 'Oppo' },
  { vendor: 'realme', displayName: 'Realme' },
  { vendor: 'samsung', displayName: 'Samsung' },
  { vendor: 'vivo', displayName: 'Vivo' },
  { vendor: 'vivo', displayName: 'iQOO' },
  { vendor: 'xiaomi', displayName: 'Xiaomi' },
  { vendor: 'xiaomi', displayName: 'Redmi' },
  { vendor: 'xiaomi', displayName: 'Poco' },
];

/** Matches whole words of `manufacturer` in any letter case, since some phones report a company name. */
export function getBrand(manufacturer: string): Brand {
  const words = manufacturer.toLowerCase().split(/\W+/);
  return (
    BRANDS.find(brand => words.includes(brand.displayName.toLowerCase())) ?? {
      vendor: 'other',
      displayName: manufacturer,
    }
  );
}
