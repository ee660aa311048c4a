import {
  findNextChange,
  findPreviousTarget,
  sortTargetHistory,
} from '@/domain/profiles/targetHistory';

const MARCH_PROTEIN = { nutrient: 'protein', effectiveFrom: '2026-03-01' };
const MARCH_PHE = { nutrient: 'phe', effectiveFrom: '2026-03-01' };
const MAY_PHE = { nutrient: 'phe', effectiveFrom: '2026-05-01' };
const TARGETS = [MARCH_PROTEIN, MAY_PHE, MARCH_PHE];

test('the history is newest first, with amino acids before protein', () => {
  expect(sortTargetHistory(TARGETS)).toEqual([MAY_PHE, MARCH_PHE, MARCH_PROTEIN]);
});

test.each([
  ['2026-02-28', MARCH_PHE],
  ['2026-03-01', MAY_PHE],
  ['2026-05-01', undefined],
])('the next change after %s is the earliest later one', (date, expected) => {
  expect(findNextChange(TARGETS, 'phe', date)).toBe(expected);
});

test.each([
  ['2026-03-01', undefined],
  ['2026-05-01', MARCH_PHE],
  ['2026-07-01', MAY_PHE],
])('the previous target before %s is the latest earlier one with an amount', (date, expected) => {
  const end = { nutrient: 'phe', effectiveFrom: '2026-06-01', dailyLimit: null };
  expect(findPreviousTarget([...TARGETS, end], 'phe', date)).toBe(expected);
});
