import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_CODES, type LanguageCode } from '../../src/types/languages';

export interface Variant {
  size: string;
  viewport: { width: number; height: number };
  fontScale: 1 | 2;
  theme: 'dark' | 'light';
  /** The theme does not change the layout, so only one per size is scrolled and checked. */
  isLayoutChecked: boolean;
}

/** English, right to left, the tallest and widest script, and the longest words. */
const LAYOUT_LANGUAGES: LanguageCode[] = ['en', 'ar', 'ta', 'de'];

const DISPLAYS = {
  '320x568': { viewport: { width: 320, height: 568 }, fontScale: 1 },
  '412x915': { viewport: { width: 412, height: 915 }, fontScale: 1 },
  font200: { viewport: { width: 412, height: 915 }, fontScale: 2 },
} as const;

/** Narrows `values` to the comma-separated list in an environment variable, if it is set. */
function selectValues<Value extends string>(
  variableName: string,
  values: readonly Value[],
): Value[] {
  const names = process.env[variableName]?.split(',') ?? values;
  const selectedValues = values.filter(value => names.includes(value));
  if (selectedValues.length < names.length) {
    throw new Error(
      `${variableName} accepts ${values.join(',')}, received ${names.join(',')}`,
    );
  }
  return selectedValues;
}

export function listAreas(): string[] {
  const areas = readdirSync(join(__dirname, '../scenes')).flatMap(
    fileName => /^(.+)Scenes\.ts$/.exec(fileName)?.[1] ?? [],
  );
  return selectValues('AREAS', areas);
}

export function isSceneSelected(sceneName: string): boolean {
  return new RegExp(process.env.SCENES ?? '').test(sceneName);
}

export function listLanguages(isInAllLanguages = false): LanguageCode[] {
  return isInAllLanguages || process.env.LANGUAGES
    ? selectValues('LANGUAGES', LANGUAGE_CODES)
    : LAYOUT_LANGUAGES;
}

export function listVariants(): Variant[] {
  const themes = selectValues('THEMES', ['dark', 'light'] as const);
  const sizes = selectValues(
    'SIZES',
    Object.keys(DISPLAYS) as (keyof typeof DISPLAYS)[],
  );
  return sizes
    .flatMap(size =>
      themes.map((theme, themeIndex) => ({
        ...DISPLAYS[size],
        size,
        theme,
        isLayoutChecked: themeIndex === 0,
      })),
    )
    .filter(variant => variant.fontScale === 1 || variant.isLayoutChecked);
}
