import {
  getRangeInUnit,
  getRememberedRange,
  suggestAnalytes,
  suggestGuidelines,
} from '@/domain/labs/labSuggestions';

import { createLabResult } from '../../support/labFixtures';

describe('analytes', () => {
  const results = [createLabResult({ analyte: 'Ferritin' })];

  test.each([
    ['', ['leucine', 'isoleucine', 'valine', 'Ferritin']],
    ['Leu', ['leucine', 'isoleucine', 'valine', 'Ferritin']],
    ['fer', ['Ferritin']],
    ['homo', ['homocysteine']],
    ['Plasma ammonia', ['ammonia']],
    ['Zinc', []],
  ])('"%s" suggests %j for MSUD', (query, expectedAnalytes) => {
    expect(suggestAnalytes(query, 'MSUD', results)).toEqual(expectedAnalytes);
  });
});

describe('remembered unit and range', () => {
  test('come from the latest sample under any synonym', () => {
    const results = [
      createLabResult({ collectedAt: '2027-03-09', unit: 'mg/dl', rangeLow: 2, rangeHigh: 6 }),
      createLabResult({ collectedAt: '2027-03-01' }),
    ];

    expect(getRememberedRange('Phe', results, 'molar')).toEqual({
      unit: 'mg/dL',
      rangeLow: 2,
      rangeHigh: 6,
    });
  });

  test.each([
    ['phenylalanine', 'as_entered', 'µmol/L'],
    ['phenylalanine', 'mass', 'mg/dL'],
    ['Ferritin', 'mass', ''],
  ])('a first %s result under the %s preference has unit "%s" and no range', (...row) => {
    const [analyte, preference, unit] = row;

    expect(getRememberedRange(analyte, [], preference)).toEqual({
      unit,
      rangeLow: null,
      rangeHigh: null,
    });
  });

  test.each([
    ['mg/dL', { rangeLow: 1.98, rangeHigh: 5.95 }],
    ['ratio', { rangeLow: null, rangeHigh: null }],
  ])('120–360 µmol/L in %s is %j', (unit, expectedRange) => {
    const range = { unit: 'µmol/L', rangeLow: 120, rangeHigh: 360 };

    expect(getRangeInUnit('Phe', range, unit)).toEqual(expectedRange);
  });
});

describe('guidelines', () => {
  function listGuidelines(disorder, analyte, birthDate, unit = 'µmol/L') {
    return suggestGuidelines({ analyte, unit, collectedAt: '2027-03-01' }, { disorder, birthDate })
      .map(({ range }) => `${range.rangeLow ?? ''}-${range.rangeHigh}`)
      .join(' ');
  }

  test.each([
    ['PKU', 'Phe', '2014-03-02', '120-360 120-360'],
    ['PKU', 'Phe', '2014-03-01', '120-360 120-600 120-360'],
    ['MSUD', 'leucine', '2022-03-02', '75-200'],
    ['MSUD', 'leucine', '2022-03-01', '75-300'],
    ['HCU', 'homocysteine', '2000-01-01', '-100'],
    ['TYR', 'tyrosine', '2020-01-01', '-500'],
    ['UCD', 'ammonia', '2027-02-20', '-100'],
    ['UCD', 'ammonia', '2000-01-01', '-35'],
  ])('%s, %s, born %s offers %s', (disorder, analyte, birthDate, expectedRanges) => {
    expect(listGuidelines(disorder, analyte, birthDate)).toBe(expectedRanges);
  });

  test.each([
    ['TYR', 'phenylalanine'],
    ['PKU', 'tyrosine'],
    ['MSUD', 'valine'],
    ['HCU', 'methionine'],
    ['UCD', 'glutamine'],
    ['UCD', 'ammonia'],
  ])('a child with %s has no sourced range for %s', (disorder, analyte) => {
    expect(listGuidelines(disorder, analyte, '2020-01-01')).toBe('');
  });

  test('are converted to the unit of the result', () => {
    expect(listGuidelines('MSUD', 'leucine', '2000-01-01', 'mg/dl')).toBe('0.984-3.94');
  });
});
