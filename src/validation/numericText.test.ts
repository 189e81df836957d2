import { normalizeNumericText, removeSeparators } from './numericText';

it.each([
  ['Arabic', '٠١٢٣٤٥٦٧٨٩'],
  ['Eastern Arabic', '۰۱۲۳۴۵۶۷۸۹'],
  ['Devanagari', '०१२३४५६७८९'],
  ['Bengali', '০১২৩৪৫৬৭৮৯'],
  ['Odia', '୦୧୨୩୪୫୬୭୮୯'],
  ['Tamil', '௦௧௨௩௪௫௬௭௮௯'],
  ['Telugu', '౦౧౨౩౪౫౬౭౮౯'],
  ['Gujarati', '૦૧૨૩૪૫૬૭૮૯'],
  ['Kannada', '೦೧೨೩೪೫೬೭೮೯'],
  ['Thai', '๐๑๒๓๔๕๖๗๘๙'],
  ['full-width', '０１２３４５６７８９'],
])('converts %s digits to ASCII', (_script, digits) => {
  expect(normalizeNumericText(digits)).toBe('0123456789');
});

it.each([
  ['a zero-width space', '12\u200b34'],
  ['a soft hyphen', '12\u00ad34'],
  ['a byte order mark', '\ufeff1234'],
  ['a bidirectional embedding', '\u202a1234\u202c'],
  ['a bidirectional isolate', '\u20661234\u2069'],
  ['an Arabic letter mark', '\u061c1234'],
])('removes %s', (_description, text) => {
  expect(normalizeNumericText(text)).toBe('1234');
});

it.each([
  ['non-breaking spaces', '1\u00a02\u202f34'],
  ['dashes', '1–2—3\u22124'],
  ['brackets and periods', '(1)[2]3.4'],
])('treats %s as separators', (_description, text) => {
  expect(removeSeparators(text)).toBe('1234');
});
