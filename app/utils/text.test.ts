import {
  groupPhoneDigits,
  isMobilePhone,
  maskPhone,
  normalizeLicencePlate,
  normalizePhone,
  normalizeSearchText,
} from './text';

describe('text normalization', () => {
  it.each(['138 0013 8000', '+86 138-0013-8000', '008613800138000', '＋８６１３８００１３８０００'])(
    'normalizes the phone number "%s"',
    (text) => {
      expect(normalizePhone(text)).toBe('13800138000');
    }
  );

  it.each([
    ['13800138000', true],
    ['12800138000', false],
    ['1380013800', false],
  ])('tests whether %s is a mobile number', (phone, expected) => {
    expect(isMobilePhone(phone)).toBe(expected);
  });

  it.each([
    ['13800136621', '138****6621'],
    [null, ''],
  ])('masks %s as "%s"', (phone, expected) => {
    expect(maskPhone(phone)).toBe(expected);
  });

  it('ignores case, width and spaces in search text', () => {
    expect(normalizeSearchText(' Ｆuji Apple')).toBe('fujiapple');
  });

  it('removes separators from a licence plate and converts it to upper case', () => {
    expect(normalizeLicencePlate('沪a·12 345')).toBe('沪A12345');
  });
});

it.each([
  ['138', '138'],
  ['138 ', '138'],
  ['1380', '138 0'],
  ['+86 13800138000', '138 0013 8000'],
  ['138001380001', '138001380001'],
])('groups the typed phone number %j as %j', (text, expected) => {
  expect(groupPhoneDigits(text)).toBe(expected);
});
