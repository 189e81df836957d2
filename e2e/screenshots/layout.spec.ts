import { expect, test } from '@playwright/test';
import { readLayoutReport } from './layoutReport';
import { listAreas } from './variants';

for (const area of listAreas()) {
  test(`the ${area} scenes have no clipped text`, () => {
    expect(readLayoutReport(area).clippedTexts).toEqual([]);
  });

  test(`the ${area} scenes have no hidden or undersized key`, () => {
    const { keypads } = readLayoutReport(area);
    expect(
      keypads.filter(({ unusableKeys }) => unusableKeys.length > 0),
    ).toEqual([]);
  });
}

if (listAreas().includes('alarm')) {
  test('the keypad has one position on every alarm screen of a size', () => {
    const { keypads } = readLayoutReport('alarm');
    const displacedKeypads = keypads.filter(
      ({ size, bounds }) =>
        bounds !== keypads.find(first => first.size === size)?.bounds,
    );
    expect(displacedKeypads).toEqual([]);
  });

  test("the owner's number is in view on every alarm screen", () => {
    const { keypads } = readLayoutReport('alarm');
    expect(
      keypads
        .filter(keypad => keypad.isPhoneNumberHidden)
        .map(({ label }) => label),
    ).toEqual([]);
  });
}
