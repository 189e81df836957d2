import { parseContactForm, type ContactDraft } from './contactForm';

function parseDraft(fields: Partial<ContactDraft>) {
  return parseContactForm(
    { name: '', phone: '', message: '', ...fields },
    'IN',
  );
}

it.each([
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇮🇳'],
  ['an emoji with a skin tone', '🙏🏽'],
  ['a Devanagari conjunct', 'क्षि'],
  ['a Tamil syllable', 'கொ'],
  ['a letter with a combining accent', 'e\u0301'],
])('counts %s as one character', (_description, name) => {
  expect(parseDraft({ name }).name.length).toBe(1);
});

describe.each([
  ['name', 40],
  ['message', 120],
] as const)('%s', (field, maxLength) => {
  it(`accepts an emoji as character ${maxLength}`, () => {
    const text = `${'a'.repeat(maxLength - 1)}👨‍👩‍👧‍👦`;
    expect(parseDraft({ [field]: text })).toMatchObject({
      contact: { [field]: text },
      firstInvalidField: undefined,
    });
  });

  it(`rejects an emoji as character ${maxLength + 1} without truncating`, () => {
    const text = `${'a'.repeat(maxLength)}👨‍👩‍👧‍👦`;
    expect(parseDraft({ [field]: text })).toMatchObject({
      [field]: { text, excessLength: 1 },
      firstInvalidField: field,
    });
  });
});

it('trims surrounding white space', () => {
  expect(parseDraft({ name: '\u00a0Asha Rao \n' }).contact.name).toBe(
    'Asha Rao',
  );
});

it('reads text without a visible character as empty', () => {
  expect(parseDraft({ message: '\u200b \u200f' }).contact.message).toBe('');
});

it('accepts a draft with every field empty', () => {
  expect(parseDraft({}).firstInvalidField).toBeUndefined();
});
