import examples from 'libphonenumber-js/mobile/examples';
import { getExampleNumber } from 'libphonenumber-js/max';
import { parsePhoneNumber } from './phoneNumber';

const E164 = '+919876543210';

it.each([
  '+91 98765-43210',
  '0091 9876543210',
  '098765 43210',
  '9876543210',
  '91 98765 43210',
  '(+91) 98765.43210',
  '+91 (0) 98765/43210',
  '०९८७६५ ४३२१०',
  '+९१ ९८७६५-४३२१०',
  '٠٩٨٧٦٥ ٤٣٢١٠',
  '٠٠٩١ ٩٨٧٦٥٤٣٢١٠',
  '＋９１　９８７６５－４３２１０',
  '\u202a+91\u00a098765–43210\u202c',
  'tel:+91-98765-43210',
  'Tel. 098765 43210',
  'Tel.: +91 98765 43210',
  'Tel.-Nr. (098765) 43210',
  'Mobile 98765 43210',
  'मोबाइल: 98765 43210',
])('reads %j in region IN', text => {
  expect(parsePhoneNumber(text, 'IN').phoneNumber).toMatchObject({
    e164: E164,
    isInNumberingPlan: true,
  });
});

it.each([
  ['0091 98765 43210', 'US'],
  ['011 91 98765 43210', 'US'],
  ['0091 98765 43210', 'ID'],
  ['0011 91 98765 43210', 'AU'],
  ['+91 98765 43210', '419'],
])('reads the international prefix of %j in region %s', (text, regionCode) => {
  expect(parsePhoneNumber(text, regionCode).phoneNumber?.e164).toBe(E164);
});

it.each([
  ['098765 43210', true],
  ['+91 98765 43210', false],
  ['0091 98765 43210', false],
])('for %j sets isCountryAssumed to %s', (text, expected) => {
  expect(parsePhoneNumber(text, 'IN').phoneNumber?.isCountryAssumed).toBe(
    expected,
  );
});

it.each([
  ['98765 4321', 'IN'],
  ['98765 43210', 'US'],
  ['0171 123', 'DE'],
  ['91234-5678', 'BR'],
])('marks %j as outside the numbering plan of %s', (text, regionCode) => {
  expect(
    parsePhoneNumber(text, regionCode).phoneNumber?.isInNumberingPlan,
  ).toBe(false);
});

it.each([
  ['4915112345678', 'DE', '+4915112345678'],
  ['55 11 91234-5678', 'BR', '+5511912345678'],
])(
  'reads the country code of %j without a plus in region %s',
  (text, regionCode, expected) => {
    expect(parsePhoneNumber(text, regionCode).phoneNumber?.e164).toBe(expected);
  },
);

it.each([
  ['04921 1234567', 'DE', '+4949211234567'],
  ['(55) 99123-4567', 'BR', '+5555991234567'],
  ['91987 65432', 'IN', '+919198765432'],
  ['390 299 1130', 'IT', '+393902991130'],
])(
  'keeps the leading digits of %j that equal the country code of %s',
  (text, regionCode, expected) => {
    expect(parsePhoneNumber(text, regionCode).phoneNumber?.e164).toBe(expected);
  },
);

it('reads the example mobile number of every region in its national format', () => {
  const misreadRegions = Object.keys(examples).filter(regionCode => {
    const example = getExampleNumber(regionCode, examples);
    const result = parsePhoneNumber(example.formatNational(), regionCode);
    return result.phoneNumber?.e164 !== example.number;
  });
  expect(misreadRegions).toEqual([]);
});

it('reads blank text as no number', () => {
  expect(parsePhoneNumber('\u00a0\u200e', 'IN')).toEqual({
    phoneNumber: null,
    error: null,
  });
});

it.each([
  ['+', 'tooShort'],
  ['98765', 'tooShort'],
  ['+49 3012', 'length'],
  ['98765 43210 / 91234 56789', 'tooLong'],
  ['+49 30 1234 5678 9012', 'length'],
  ['+44 2079 4609', 'length'],
  ['+999 98765 43210', 'countryCode'],
  ['98765 4321O', 'characters'],
  ['98765 43210 ext. 5', 'characters'],
  ['*21*9876543210#', 'characters'],
])('rejects %j as %s', (text, error) => {
  expect(parsePhoneNumber(text, 'IN')).toEqual({ phoneNumber: null, error });
});

it('requires a country code when regionCode has no numbering plan', () => {
  expect(parsePhoneNumber('98765 43210', '419').error).toBe('countryCode');
});
