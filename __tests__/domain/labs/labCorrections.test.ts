import {
  createCorrectionEdit,
  createSampleEdits,
  findAnsweredSample,
} from '@/domain/labs/labEdits';
import { createLabFormatter } from '@/domain/labs/labFormatter';
import { checkLabRange, checkLabResult } from '@/domain/labs/labPlausibility';
import { groupLabResults } from '@/domain/labs/labSeries';
import { getBoundInUnit, getSavedValueInUnit } from '@/domain/labs/unitChange';
import { formatAnomaly } from '@/domain/plausibility/anomalyFormatter';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

import { createLabResult } from '../../support/labFixtures';

describe('a changed unit', () => {
  test.each([
    ['Phe', 360, 'µmol/L', false, 'mg/dL', 5.95],
    ['Phe', 6, 'mg/dL', true, 'µmol/L', 363],
    ['Tyr', 30, 'µmol/L', false, 'mg/dL', 0.544],
    ['Phe', 6, 'µmol/L', true, 'mg/dL', 6],
    ['Phe', 360, 'mg/dL', false, 'µmol/L', 360],
    ['Vitamin D', 30, 'ng/mL', false, 'nmol/L', null],
    ['CRP', 5, '', true, 'mg/L', 5],
  ])(
    'a %s bound of %d %s (typed: %s) in %s is %s',
    (analyte, value, unit, isTyped, newUnit, expected) => {
      expect(getBoundInUnit(analyte, { value, unit, isTyped }, newUnit)).toBe(expected);
    },
  );

  test.each([
    [8, 'µmol/L', 'mg/dL', 8],
    [30, 'µmol/L', 'mg/dL', 30],
    [420, 'mg/dL', 'µmol/L', 420],
    [240, 'µmol/L', 'mg/dL', 3.96],
    [6, 'mg/dL', 'µmol/L', 363],
  ])('a saved phenylalanine of %d %s in %s is %d', (value, unit, newUnit, expected) => {
    expect(getSavedValueInUnit({ analyte: 'phenylalanine', value, unit }, newUnit)).toBe(expected);
  });
});

describe('two results on one day', () => {
  const getLatestValue = (results) => groupLabResults(results, 'PKU', 'as_entered')[0].latest.value;

  test.each([null, '2027-03-01T08:00:00.000Z'])(
    'a note on the earlier, entered at %s, keeps their order',
    (enteredAt) => {
      const updatedAt = Date.parse('2027-03-01T08:00:00.000Z');
      const earlier = createLabResult({ value: 200, enteredAt, updatedAt });
      const later = createLabResult({ value: 900, updatedAt: updatedAt + 1000 });

      const { data } = createCorrectionEdit({ ...earlier, note: 'Fasting' }, earlier);

      expect(getLatestValue([{ ...data, updatedAt: updatedAt + 2000 }, later])).toBe(900);
    },
  );

  test('collection times beat the order of entry', () => {
    const evening = createLabResult({ value: 900, collectedTime: '19:00' });
    const morning = createLabResult({ value: 200, collectedTime: '07:00' });
    expect(getLatestValue([evening, morning])).toBe(900);
  });
});

describe('a pending sample', () => {
  const sample = {
    id: '6f1d4c1e-5b0a-4d53-9c55-0f4f0c6f2a11',
    collectedAt: '2027-03-01',
    collectedTime: '07:15',
  };

  test('answered on two phones gives one record for each analyte', () => {
    const listIds = (now) =>
      createSampleEdits([createLabResult(), createLabResult({ analyte: 'tyrosine' })], {
        sampleId: sample.id,
        pendingSample: sample,
        now,
      }).map((edit) => edit.id);
    expect(listIds(1)).toEqual(listIds(2));
    expect(new Set(listIds(1)).size).toBe(3);
  });

  test.each([
    [{}, sample],
    [{ collectedTime: '07:15' }, sample],
    [{ collectedTime: '19:00' }, undefined],
    [{ collectedAt: '2027-03-02' }, undefined],
    [{ analyte: 'Ferritin' }, undefined],
  ])('is or is not answered by a result with %j', (overrides, expected) => {
    expect(findAnsweredSample([createLabResult(overrides)], [sample], 'phenylalanine')).toBe(
      expected,
    );
  });
});

test.each([
  [{ value: 420, unit: 'mg/dL' }, /Did you mean 420 µmol\/L/],
  [{ value: 6.2 }, /Did you mean 6.2 mg\/dL/],
  [{ value: 0.42, analyte: 'leucine' }, /Did you mean 0.42 m/],
  [{ value: 2400 }, /10 times the last one, 240 µmol\/L/],
  [{ value: 39.6, unit: 'mg/dL' }, /10 times the last one, 3.96 mg\/dL/],
  [{ value: 240, collectedAt: '2027-03-01' }, /already saved/],
  [{ value: 1200 }, /^$/],
  [{ value: 5, comparator: '<' }, /^$/],
  [{ value: 99999, analyte: 'Ferritin' }, /^$/],
])('after 240 µmol/L, a result with %j asks %s', (overrides, expected) => {
  const format = createFormatter(US_FORMAT_SETTINGS);
  const result = createLabResult({ collectedAt: '2027-03-08', ...overrides });
  const anomaly = checkLabResult(
    result,
    [createLabResult()],
    createLabFormatter(format, i18n.getFixedT(null, 'labs')),
  );
  expect(anomaly ? formatAnomaly(anomaly, format, i18n) : '').toMatch(expected);
});

test.each([
  [{}, undefined],
  [{ unit: 'mg/dL' }, 'µmol/L'],
  [{ rangeLow: 2, rangeHigh: 6 }, 'mg/dL'],
  [{ rangeLow: 0, rangeHigh: null }, undefined],
])('a range of 120–360 µmol/L with %j was likely meant in %s', (overrides, expected) => {
  expect(checkLabRange(createLabResult(overrides), 'Range')?.values.likelyUnit).toBe(expected);
});
