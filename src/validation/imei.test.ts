import { parseImei } from './imei';

const IMEI = '490154203237518';

it.each([
  IMEI,
  '49-015420-323751-8',
  '49–015420–323751–8',
  ' 49 015420\u00a0323751 8\n',
  '490154/20/323751/8',
  '490154203237518/01',
  '490154203237518 / 01',
  'IMEI 490154203237518',
  'IMEI1: 490154203237518',
  'imei 2 490154203237518',
  'IMEI (SIM slot 1)\n490154203237518',
  'ＩＭＥＩ１：４９０１５４２０３２３７５１８',
  '४९०१५४२०३२३७५१८',
  '\u200f٤٩٠١٥٤٢٠٣٢٣٧٥١٨',
])('reads %j', text => {
  expect(parseImei(text, null)).toEqual({ error: null, imei: IMEI });
});

it('keeps a leading 1 that follows the label without being a slot number', () => {
  expect(parseImei('IMEI 100000000000009', null)).toEqual({
    error: null,
    imei: '100000000000009',
  });
});

it('reads blank text as no IMEI', () => {
  expect(parseImei(' \u200b', null)).toEqual({ error: null, imei: null });
});

it.each([
  ['49015420323751', 14],
  ['4901542032375180', 16],
])('reports the length of %s', (text, digitCount) => {
  expect(parseImei(text, null)).toEqual({ error: 'length', digitCount });
});

it.each([...'012345679'])('rejects the check digit %s', checkDigit => {
  expect(parseImei(IMEI.slice(0, -1) + checkDigit, null).error).toBe(
    'checkDigit',
  );
});

it.each(['49O154203237518', `IMEI1: ${IMEI} IMEI2: 356938035643809`])(
  'rejects the letters in %j',
  text => {
    expect(parseImei(text, null).error).toBe('characters');
  },
);

it('rejects otherImei in a different notation', () => {
  expect(parseImei('49-015420-323751-8', IMEI).error).toBe('duplicate');
});
