import { getGrowthRank } from '@/domain/growth/growthReference';
import { getValueAtZScore, getZScore, toPercentile } from '@/domain/growth/lms';
import { addDays } from '@/utils/dates';

const BIRTH_DATE = '2005-01-01';

function getRank(sex, ageDays, kind, value) {
  const measurement = { kind, value, measuredOn: addDays(BIRTH_DATE, ageDays) };
  return getGrowthRank(measurement, { sex, birthDate: BIRTH_DATE });
}

test.each([
  ['male', 61, 5.4, 'who', -0.25, 40],
  ['female', 365, 8.0, 'who', -0.92, 18],
  ['female', 2557, 21, 'cdc', -0.53, 30],
])(
  'a %s of %i days who weighs %d kg has the published rank',
  (sex, ageDays, value, source, zScore, percentile) => {
    const rank = getRank(sex, ageDays, 'weight', value);
    expect(rank).toMatchObject({ source, zScore: expect.closeTo(zScore, 1.8) });
    expect(Math.round(rank.percentile)).toBe(percentile);
  },
);

test.each([
  ['male', 0, 'length', 49.8842],
  ['male', 0, 'head', 34.4618],
  ['female', 0, 'head', 33.8787],
  ['male', 730, 'length', 87.8018],
  ['male', 7305, 'length', 176.8492],
])('the published median of a %s at %i days for %s is the 50th percentile', (...measurement) => {
  expect(getRank(...measurement).percentile).toBeCloseTo(50, 1);
});

test('CDC takes over from WHO at two years', () => {
  const sources = [730, 731].map((ageDays) => getRank('male', ageDays, 'length', 87).source);
  expect(sources).toEqual(['who', 'cdc']);
});

test.each([
  ['no sex', null, 61, 'weight'],
  ['an adult', 'female', 7306, 'weight'],
  ['a date before birth', 'female', -1, 'weight'],
  ['a head after five years', 'female', 1827, 'head'],
])('%s has no rank', (_description, sex, ageDays, kind) => {
  expect(getRank(sex, ageDays, kind, 50)).toBeNull();
});

test.each([
  [-1.8808, 3],
  [0, 50],
  [1.2816, 90],
])('z = %d is percentile %i', (zScore, expected) => {
  expect(toPercentile(zScore)).toBeCloseTo(expected, 1);
});

test.each([0, -1.3, 0.35])('getValueAtZScore inverts getZScore for L = %d', (l) => {
  const lms = [0, l, 20, 0.13];
  expect(getZScore(lms, getValueAtZScore(lms, 1.5))).toBeCloseTo(1.5, 8);
});
