import { getBrand } from './vendors';

describe('getBrand', () => {
  it.each([
    ['samsung', 'samsung'],
    ['Xiaomi', 'xiaomi'],
    ['Redmi', 'xiaomi'],
    ['POCO', 'xiaomi'],
    ['OnePlus', 'oneplus'],
    ['OPPO', 'oppo'],
    ['realme', 'realme'],
    ['vivo', 'vivo'],
    ['iQOO', 'vivo'],
    ['motorola', 'motorola'],
    ['Motorola Mobility LLC', 'motorola'],
    ['Fairphone', 'other'],
    ['Vivax', 'other'],
    ['', 'other'],
  ])('maps manufacturer "%s" to vendor %s', (manufacturer, expectedVendor) => {
    expect(getBrand(manufacturer).vendor).toBe(expectedVendor);
  });

  it('keeps the name of a sub-brand', () => {
    expect(getBrand('POCO').displayName).toBe('Poco');
  });
});
