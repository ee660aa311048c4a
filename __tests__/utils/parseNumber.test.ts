import fc from 'fast-check';

import {
  createNumberSchema,
  createOptionalNumberSchema,
  DAYS_SYNTAX,
  formatNumberInput,
  parseNumber,
} from '@/utils/parseNumber';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['  12 ', 12],
    ['0,046', 0.046],
    ['0.046', 0.046],
    [',5', 0.5],
    ['5.', 5],
    ['1234,567', 1234.567],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1,200,000', 1_200_000],
    ['١٢٫٥', 12.5],
  ])('%p is %d', (text, expected) => {
    expect(parseNumber(text, { decimalSeparator })).toBe(expected);
  });

  test.each(['', '.', '1,5,2', '12abc', '-1', '1e3', '0x10', '1 2', '1/2', 'NaN', '9'.repeat(400)])(
    '%p is refused',
    (text) => {
      expect(parseNumber(text, { decimalSeparator })).toBeNull();
    },
  );

  test('a prefilled field reads back as the same number', () => {
    const values = fc
      .tuple(fc.integer({ min: 0, max: 9_999_999 }), fc.integer({ min: 0, max: 6 }))
      .map(([digits, decimalCount]) => digits / 10 ** decimalCount);
    fc.assert(
      fc.property(values, (value) => {
        const text = formatNumberInput(value, decimalSeparator);
        expect(parseNumber(text, { decimalSeparator })).toBe(value);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

test.each([
  ['1,200', '.', 1200],
  ['1.200', '.', 1.2],
  ['1,200', ',', 1.2],
  ['1.200', ',', 1200],
])('%p with the decimal separator %p is %d', (text, decimalSeparator, expected) => {
  expect(parseNumber(text, { decimalSeparator })).toBe(expected);
});

test.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 ¾', 1.75],
  ['1 / 2', 0.5],
  ['1.5½', null],
  ['11/2', null],
  ['1/0', null],
  ['1/2/3', null],
])('the serving quantity %p is %p', (text, expected) => {
  expect(parseNumber(text, { decimalSeparator: '.', allowsFraction: true })).toBe(expected);
});

test.each([
  [' ', {}, 'nutrition:number.required'],
  ['12abc', {}, 'nutrition:number.invalid'],
  ['45 ml', { unit: 'g' }, 'nutrition:number.wrongUnit'],
  ['1,5,2 g', { unit: 'g' }, 'nutrition:number.invalid'],
  ['<0.5', {}, 'nutrition:number.invalid'],
  ['-3', {}, 'nutrition:number.negative'],
  ['0', { isPositive: true }, 'nutrition:number.notPositive'],
  ['1.5', { isInteger: true }, 'nutrition:number.notInteger'],
  ['1', { min: 2 }, 'nutrition:number.tooSmall'],
  ['3', { max: 2 }, 'nutrition:number.tooLarge'],
  ['3', { max: 2, rangeMessage: 'custom' }, 'custom'],
])('a field with %p and rules %j reports %s', (text, rules, expected) => {
  const { error } = createNumberSchema({ decimalSeparator: '.', ...rules }).safeParse(text);
  expect(error.issues.map((issue) => issue.message)).toEqual([expected]);
});

test('a blank optional field is null, not 0', () => {
  expect(createOptionalNumberSchema({ decimalSeparator: '.' }).parse('  ')).toBeNull();
});

test.each([
  ['50g', 'g', 50],
  ['50 Grams', 'g', 50],
  ['1,5 kg', 'g', 1500],
  ['0.027 g', 'mg', 27],
  ['45 ml', 'mL', 45],
  ['4 oz', 'mL', 118.29411825],
  ['4 fl. oz.', 'mL', 118.29411825],
  ['4 oz', 'g', 113.3980925],
  ['420 kJ', 'kcal', 100],
  ['99.5 cal', 'kcal', 99.5],
  ['1 h', 'min', 60],
  ['½ tablet', 'tablets', 0.5],
  ['420 umol/l', 'µmol/L', 420],
  ['7 mg/dL', 'µmol/L', null],
  ['5 mL', 'mg', null],
  ['45 ml', 'oz', null],
  ['12abc', 'g', null],
  ['5 g 3', 'g', null],
  ['g', 'g', null],
])('%p in a field of %s is %p', (text, unit, expected) => {
  expect(parseNumber(text, { decimalSeparator: '.', allowsFraction: true, unit })).toBe(expected);
});

test.each([
  ['<0.5', 0.25],
  ['< 0,1 g', 0.05],
  ['<100mg', 0.05],
  ['Trace', 0.25],
  ['<', null],
])('the label value %p is %p g', (text, expected) => {
  expect(parseNumber(text, { decimalSeparator: '.', allowsBound: true, unit: 'g' })).toBe(expected);
});

test.each([
  ['14 days', 14],
  ['1 Day', 1],
  ['2 weeks', null],
  ['14 hours', null],
  ['1 month', null],
])('a day count of %p is %p', (text, expected) => {
  expect(parseNumber(text, { ...DAYS_SYNTAX, decimalSeparator: '.' })).toBe(expected);
});
