import { clamp, getMean, sumBy } from '@/utils/math';

test('sumBy adds the selected values', () => {
  expect(sumBy([{ grams: 80 }, { grams: 12.5 }], ({ grams }) => grams)).toBe(92.5);
});

test.each([
  [[], null],
  [[0], 0],
  [[1, 2, 6], 3],
])('the mean of %j is %j', (values, expected) => {
  expect(getMean(values)).toBe(expected);
});

test.each([
  [-1, 0],
  [4, 4],
  [11, 10],
])('%d clamped between 0 and 10 is %d', (value, expected) => {
  expect(clamp(value, 0, 10)).toBe(expected);
});
