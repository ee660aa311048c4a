import { createLabChart } from '@/domain/labs/labChart';
import { groupLabResults } from '@/domain/labs/labSeries';
import { summarizeReadings } from '@/domain/labs/labSummary';

import { createLabResult } from '../../support/labFixtures';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const IN_MG_PER_DL = { unit: 'mg/dl', value: 6, rangeLow: 2, rangeHigh: 6 };

function groupResults(overridesList, preference = 'as_entered') {
  return groupLabResults(overridesList.map(createLabResult), 'PKU', preference);
}

function getReadings(...overridesList) {
  return groupResults(overridesList)[0].readings;
}

describe('grouping', () => {
  test('synonyms and convertible units form one series in the latest unit', () => {
    const series = groupResults([
      { analyte: 'phenylalanine', collectedAt: '2027-03-08', value: 420 },
      { analyte: 'Phe', ...IN_MG_PER_DL },
    ]);

    expect(series).toHaveLength(1);
    expect(series[0].readings).toMatchObject([
      { value: 363, rangeLow: 121, rangeHigh: 363, unit: 'µmol/L', result: { value: 6 } },
      { value: 420, unit: 'µmol/L' },
    ]);
  });

  test('results whose units do not convert are never in one series', () => {
    const series = groupResults([
      { analyte: 'MMA', unit: 'µmol/L' },
      { analyte: 'MMA', unit: 'mmol/mol creatinine' },
    ]);

    expect(series.map(({ readings }) => readings.length)).toEqual([1, 1]);
  });

  test.each([
    ['mass', { value: 420 }, { value: 6.94, unit: 'mg/dL' }],
    ['molar', IN_MG_PER_DL, { value: 363, unit: 'µmol/L' }],
    ['mass', { analyte: 'ammonia', value: 58.7 }, { value: 100, unit: 'µg/dL' }],
    ['mass', { analyte: 'bicarbonate', value: 22, unit: 'mM' }, { value: 22, unit: 'mmol/L' }],
    ['mass', { value: 3, unit: 'ratio' }, { value: 3, unit: 'ratio' }],
  ])('the %s preference shows %j as %j', (preference, result, expectedReading) => {
    expect(groupResults([result], preference)[0].latest).toMatchObject(expectedReading);
  });

  test('a rounded conversion does not change the status', () => {
    const [{ latest }] = groupResults([{ value: 360.1 }], 'mass');

    expect(latest).toMatchObject({ value: 5.95, rangeHigh: 5.95, status: 'above' });
  });

  test("the disorder's analytes come first, then the most recent", () => {
    const series = groupResults([
      { analyte: 'Ferritin', collectedAt: '2027-03-02' },
      { analyte: 'Zinc', collectedAt: '2027-03-09' },
      { analyte: 'Tyr' },
      { analyte: 'Phe', collectedAt: '2026-01-01' },
    ]);

    expect(series.map(({ analyte }) => analyte)).toEqual([
      'phenylalanine',
      'tyrosine',
      'Zinc',
      'Ferritin',
    ]);
  });
});

describe('summary', () => {
  test('counts only the results that a range can evaluate', () => {
    const readings = getReadings(
      { value: 200 },
      { value: 420 },
      { rangeLow: null, rangeHigh: null },
    );

    expect(summarizeReadings(readings)).toMatchObject({ inRangeCount: 1, evaluatedCount: 2 });
  });

  test('leaves a result such as "<5" out of the average and the change', () => {
    const readings = getReadings({ value: 200 }, { value: 300 }, { value: 5, comparator: '<' });

    expect(summarizeReadings(readings)).toMatchObject({ average: 250, change: null });
  });

  test('gives the change without floating-point error', () => {
    expect(summarizeReadings(getReadings({ value: 0.3 }, { value: 0.1 })).change).toBe(-0.2);
  });
});

describe('chart', () => {
  test('an upper limit alone is drawn, and marks only the result above it', () => {
    const homocysteine = { analyte: 'homocysteine', rangeLow: null, rangeHigh: 100 };
    const readings = getReadings(
      { ...homocysteine, value: 130 },
      { ...homocysteine, value: 60, collectedAt: '2027-03-15' },
    );

    expect(createLabChart(readings, MARCH)).toMatchObject({
      ranges: [{ ...MARCH, low: null, high: 100 }],
      points: [{ tone: 'above' }, { tone: 'within' }],
    });
  });

  test('a changed range starts halfway between two samples', () => {
    const readings = getReadings({}, { collectedAt: '2027-03-11', rangeHigh: 600 });

    expect(createLabChart(readings, MARCH).ranges).toEqual([
      { from: '2027-03-01', to: '2027-03-06', low: 120, high: 360 },
      { from: '2027-03-07', to: '2027-03-31', low: 120, high: 600 },
    ]);
  });

  test('a result without a range has no band', () => {
    const readings = getReadings({ rangeLow: null, rangeHigh: null });

    expect(createLabChart(readings, MARCH).ranges).toEqual([]);
  });
});
