import { getLabStatus } from '@/domain/labs/labStatus';

test.each([
  [null, 420, 120, 360, 'above'],
  [null, 360, 120, 360, 'in_range'],
  [null, 120, 120, 360, 'in_range'],
  [null, 119, 120, 360, 'below'],
  [null, 130, null, 100, 'above'],
  [null, 60, null, 100, 'in_range'],
  [null, 0, null, 100, 'in_range'],
  [null, 20, 30, null, 'below'],
  [null, 900, 30, null, 'in_range'],
  [null, 420, null, null, 'no_range'],
  ['<', 5, null, 10, 'in_range'],
  ['<', 5, 0, 5, 'in_range'],
  ['<', 5, null, 3, 'indeterminate'],
  ['<', 5, 5, 80, 'below'],
  ['<', 5, 2, 80, 'indeterminate'],
  ['>', 360, 120, 360, 'above'],
  ['>', 200, 120, 360, 'indeterminate'],
  ['>', 90, 60, null, 'in_range'],
  ['>', 30, 60, null, 'indeterminate'],
])('comparator %s, value %d, range %s to %s is %s', (...row) => {
  const [comparator, value, rangeLow, rangeHigh, expectedStatus] = row;

  expect(getLabStatus({ comparator, value, rangeLow, rangeHigh })).toBe(expectedStatus);
});
