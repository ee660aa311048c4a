import { createGrowthChart } from '@/domain/growth/growthChart';
import { createGrowthSchema, EMPTY_GROWTH_TEXTS } from '@/domain/growth/growthForm';
import { createGrowthFormatter } from '@/domain/growth/growthFormatter';
import { checkMeasurement } from '@/domain/growth/growthPlausibility';
import { GROWTH_KINDS } from '@/domain/growth/growthTypes';
import { formatAnomaly } from '@/domain/plausibility/anomalyFormatter';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

const TODAY = '2027-03-01';
const INFANT = { birthDate: '2026-12-30', sex: 'male' };
const format = createFormatter(US_FORMAT_SETTINGS);
const t = i18n.getFixedT(null, 'growth');
const createWeight = (value, measuredOn = TODAY) => ({ kind: 'weight', value, measuredOn });

function parseForm(bodyUnits, texts) {
  const schema = createGrowthSchema(GROWTH_KINDS, TODAY, { bodyUnits, decimalSeparator: '.' });
  return schema.safeParse({ measuredOn: TODAY, ...EMPTY_GROWTH_TEXTS, ...texts });
}

test.each([
  ['metric', { weight: '5,4', head: '39' }, [5.4, 39]],
  ['metric', { weight: '5400 g' }, [5.4]],
  ['us', { weight: '11', ounces: '14' }, [5.3864]],
  ['us', { length: '22 3/4' }, [57.785]],
])('in %s units %j is stored as %j', (bodyUnits, texts, expected) => {
  expect(parseForm(bodyUnits, texts).data.map((item) => item.value)).toEqual(expected);
});

test.each([
  ['metric', {}, 'weight', 'growth:errors.empty'],
  ['metric', { weight: '5400' }, 'weight', 'growth:errors.impossible'],
  ['metric', { length: '1.2' }, 'length', 'growth:errors.impossible'],
  ['us', { weight: '11', ounces: '20' }, 'ounces', 'growth:errors.tooManyOunces'],
  ['metric', { weight: '5', measuredOn: '2027-03-02' }, 'measuredOn', 'errors:futureDate'],
])('in %s units %j is refused beside %s', (bodyUnits, texts, field, message) => {
  expect(parseForm(bodyUnits, texts).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  ['metric', 5.4, '5.4 kg'],
  ['us', 5.4, '11 lb 14.5 oz'],
  ['us', 5.4425, '12 lb 0 oz'],
  ['us', 21, '46.3 lb'],
])('in %s units %d kg reads %s', (bodyUnits, value, expected) => {
  expect(createGrowthFormatter(format, t, bodyUnits).formatMeasurement(createWeight(value))).toBe(
    expected,
  );
});

test('percentiles read as ordinals, and never as 0th or 100th', () => {
  const { formatOrdinal } = createGrowthFormatter(format, t, 'metric');
  expect([0.4, 1, 3, 11, 42, 99.6].map(formatOrdinal)).toEqual([
    'below 1st',
    '1st',
    '3rd',
    '11th',
    '42nd',
    'above 99th',
  ]);
});

test.each([
  [5.4, [], INFANT, /^$/],
  [11.9, [], INFANT, /Did you mean 11.9 lb/],
  [54, [], { ...INFANT, sex: null }, /unusually high/],
  [8, [createWeight(5, '2027-02-20')], INFANT, /big change from 5 kg on Feb 20/],
  [2.2, [createWeight(2.1, '2027-02-25')], INFANT, /^$/],
  [5.4, [createWeight(5.3)], INFANT, /already 5.3 kg/],
  [154, [createWeight(70, '2027-01-01')], { birthDate: '1990-01-01', sex: null }, /big change/],
])('%d kg after %j for %j asks %s', (value, otherMeasurements, subject, expected) => {
  const growth = createGrowthFormatter(format, t, 'metric');
  const checks = checkMeasurement(createWeight(value), {
    subject,
    otherMeasurements,
    bodyUnits: 'metric',
    growth,
    t,
  });
  expect(
    checks.map((anomaly) => (anomaly ? formatAnomaly(anomaly, format, i18n) : '')).join(''),
  ).toMatch(expected);
});

describe('the chart', () => {
  test('of an infant runs from birth to six months, between the 3rd and 97th percentiles', () => {
    const chart = createGrowthChart([createWeight(5.4)], INFANT);
    expect(chart.tickDates).toEqual(['2026-12-30', '2027-02-28', '2027-04-30', '2027-06-30']);
    expect(chart.percentiles[0]).toMatchObject({
      low: expect.closeTo(2.5, 1),
      high: expect.closeTo(4.35, 1),
    });
  });

  test('has no curves without a sex', () => {
    expect(createGrowthChart([createWeight(5.4)], { ...INFANT, sex: null }).percentiles).toEqual(
      [],
    );
  });

  test('of an adult has dates, and no curves', () => {
    const chart = createGrowthChart([createWeight(70)], { birthDate: '1990-01-01', sex: 'male' });
    expect([chart.tickDates, chart.percentiles]).toEqual([undefined, undefined]);
  });
});
