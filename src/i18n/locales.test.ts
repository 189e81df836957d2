import { LANGUAGE_CODES } from '../types/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// These forms may spell the number out, as the Arabic dual does.
const OPTIONAL_COUNT_SUFFIX = /_(zero|one|two)$/;
const RIGHT_TO_LEFT_MARK = '\u200f';

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function loadStrings(language) {
  return new Map(flattenStrings(require(`./locales/${language}.json`)));
}

function getRequiredPlaceholders(key, text) {
  return (text.match(/{{.*?}}/g) ?? [])
    .filter(
      placeholder =>
        placeholder !== '{{count}}' || !OPTIONAL_COUNT_SUFFIX.test(key),
    )
    .sort()
    .join();
}

function findKeys(strings, predicate) {
  return [...strings]
    .filter(([key, text]) => predicate(text, key))
    .map(([key]) => key);
}

const ENGLISH = loadStrings('en');

describe.each(LANGUAGE_CODES)('locale %s', language => {
  const strings = loadStrings(language);

  it('has the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...ENGLISH.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );
    expect([...strings.keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it('has the English placeholders', () => {
    const differsFromEnglish = (text, key) =>
      getRequiredPlaceholders(key, text) !==
      getRequiredPlaceholders(
        key,
        ENGLISH.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '',
      );
    expect(findKeys(strings, differsFromEnglish)).toEqual([]);
  });

  it('has no blank string', () => {
    expect(findKeys(strings, text => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGE_CODES.filter(language => language !== 'en'))(
  'leaves no English sentence in locale %s',
  language => {
    const isEnglishSentence = (text, key) =>
      text.endsWith('.') && text === ENGLISH.get(key);
    expect(findKeys(loadStrings(language), isEnglishSentence)).toEqual([]);
  },
);

// Android takes a paragraph's direction from its first letter.
it('starts no Arabic sentence with a Latin word or a placeholder, unless U+200F precedes it', () => {
  const startsLeftToRight = text =>
    !text.startsWith(RIGHT_TO_LEFT_MARK) &&
    /^\P{L}*\p{Script=Latin}.*\p{Script=Arabic}/u.test(text);
  expect(findKeys(loadStrings('ar'), startsLeftToRight)).toEqual([]);
});
