import { readdirSync } from 'node:fs';
import { LANGUAGE_CODES } from '../types/languages';
import { getFontStyle } from './typography';

it('bundles exactly the font files that the text styles name', () => {
  const variantPerWeight = ['body', 'label', 'title'] as const;
  const expectedFileNames = LANGUAGE_CODES.flatMap(language =>
    variantPerWeight.map(
      variant => `${getFontStyle(variant, language).fontFamily}.ttf`,
    ),
  );

  const fileNames = readdirSync('android/app/src/main/assets/fonts');

  expect(new Set(fileNames)).toEqual(
    new Set([...expectedFileNames, 'OFL.txt']),
  );
});

it.each(['hi', 'mr', 'bn', 'te', 'ta', 'or', 'ar'] as const)(
  'gives %s taller lines than English',
  language => {
    expect(getFontStyle('headline', language).lineHeight).toBeGreaterThan(
      getFontStyle('headline', 'en').lineHeight,
    );
  },
);
