import {
  getInitialUnit,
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

    expect(getRememberedRange('Phe', results)).toEqual({
      unit: 'mg/dL',
      rangeLow: 2,
      rangeHigh: 6,
    });
  });

  test.each([
    ['phenylalanine', 'µmol/L'],
    ['Ferritin', ''],
  ])('a first %s result has unit "%s" and no range', (analyte, unit) => {
    expect(getRememberedRange(analyte, [])).toEqual({ unit, rangeLow: null, rangeHigh: null });
  });

  test.each([
    ['Phe', 'µmol/L', 'as_entered', 'µmol/L'],
    ['Phe', 'µmol/L', 'mass', 'mg/dL'],
    ['Phe', 'mg/dL', 'molar', 'µmol/L'],
    ['Phe', 'ratio', 'mass', 'ratio'],
    ['Ferritin', 'pmol/L', 'mass', 'pmol/L'],
  ])(
    '%s last in %s starts under the %s preference in %s',
    (analyte, unit, preference, expected) => {
      expect(getInitialUnit(analyte, unit, preference)).toBe(expected);
    },
  );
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
