import { parseImei, splitImeiPair } from './imei';

const IMEI = '490154203237518';
const SECOND_IMEI = '356938035643809';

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
  '490154203237518 01',
  '49 015420 323751 8 01',
  'IMEI No: 490154203237518',
  'IMEI No. 1: 490154203237518',
  'IMEI 1 No.: 490154203237518',
  'IMEI-1 490154203237518',
  'IMEI Number 490154203237518',
  'IMEI#490154203237518',
  'IMEI-Nummer: 490154203237518',
  'IMEI/MEID 490154203237518',
  'IMEI1 (Main) 490154203237518',
  'IMEI 1 (SIM 1): 490154203237518',
  'IMEI (SIM slot 1) (primary)\n490154203237518',
  'SIM1 IMEI: 490154203237518',
  'SIM 2 - IMEI 490154203237518',
  'IMEI SIM1: 490154203237518',
  'IMEI: 490154203237518 S/N: R58M12ABCDE',
  'IMEI 490154203237518\nIMEI SV 01',
  'imei 2 490154203237518',
  'IMEI (SIM slot 1)\n490154203237518',
  'ＩＭＥＩ１：４９０１５４２０３２３７５１８',
  '४९०१५४२०३२३७५१८',
  '\u200f٤٩٠١٥٤٢٠٣٢٣٧٥١٨',
])('reads %j', text => {
  expect(parseImei(text)).toEqual({ error: null, imei: IMEI });
});

it('keeps a leading 1 that follows the label without being a slot number', () => {
  expect(parseImei('IMEI 100000000000009')).toEqual({
    error: null,
    imei: '100000000000009',
  });
});

it('reads blank text as no IMEI', () => {
  expect(parseImei(' \u200b')).toEqual({ error: null, imei: null });
});

it.each([
  ['49015420323751', 14],
  ['4901542032375180', 16],
  ['490154203237518 0', 16],
  ['49015420323751801', 17],
])('reports the length of %s', (text, digitCount) => {
  expect(parseImei(text)).toEqual({ imei: null, error: 'length', digitCount });
});

it.each([...'012345679'])('rejects the check digit %s', checkDigit => {
  expect(parseImei(IMEI.slice(0, -1) + checkDigit).error).toBe('checkDigit');
});

it('rejects a letter among the digits', () => {
  expect(parseImei('49O154203237518').error).toBe('characters');
});

it('rejects all zeros', () => {
  expect(parseImei('000000000000000').error).toBe('zeros');
});

describe('splitImeiPair', () => {
  it.each([
    `${IMEI} ${SECOND_IMEI}`,
    `${IMEI}/${SECOND_IMEI}`,
    `${IMEI}, ${SECOND_IMEI}`,
    `IMEI1: ${IMEI} IMEI2: ${SECOND_IMEI}`,
    `IMEI1:${IMEI}IMEI2:${SECOND_IMEI}`,
    `IMEI1/2: ${IMEI}/${SECOND_IMEI}`,
    `IMEI 1: ${IMEI} | IMEI 2: ${SECOND_IMEI}`,
    `SIM1 IMEI: ${IMEI} 01\nSIM2 IMEI: ${SECOND_IMEI} 01`,
    `IMEI1\n${IMEI} / 01\nIMEI2\n${SECOND_IMEI} / 01\nSN\nR58M12ABCDE`,
    `MEID: A0000012345678\nIMEI 1: ${IMEI}\nIMEI 2: ${SECOND_IMEI}`,
    '49-015420-323751-8\n35-693803-564380-9',
  ])('splits %j', text => {
    expect(splitImeiPair(text)).toEqual({ imei1: IMEI, imei2: SECOND_IMEI });
  });

  it.each([IMEI, `${IMEI} 01`, `${IMEI} 35693803564380`])(
    'returns null for %j',
    text => {
      expect(splitImeiPair(text)).toBeNull();
    },
  );
});
