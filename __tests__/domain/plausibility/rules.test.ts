import {
  checkBeforeBirth,
  checkDuplicate,
  checkJump,
  checkRange,
} from '@/domain/plausibility/rules';
import { formatAnomaly } from '@/domain/plausibility/anomalyFormatter';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

const formatCheck = (check) =>
  check && formatAnomaly(check, createFormatter(US_FORMAT_SETTINGS), i18n);
const limit = { subject: 'Limit', unit: 'mg' };

test.each([
  [50, null],
  [5000, null],
  [0.3, 'Limit: 0.3 mg is unusually low. Did you mean 0.3 g?'],
  [20, 'Limit: 20 mg is unusually low. Is a digit missing?'],
  [30000, 'Limit: 30,000 mg is unusually high. Is there an extra digit?'],
])('checkRange of %s mg gives %s', (value, expected) => {
  const otherUnits = [{ unit: 'g', factor: 1000 }];
  const check = checkRange({ ...limit, value, range: { min: 50, max: 5000 }, otherUnits });
  expect(formatCheck(check)).toBe(expected);
});

test.each([
  [600, 300, null],
  [0, 300, null],
  [300, 0, null],
  [300, null, null],
  [3000, 300, 'Limit: 3,000 mg is about 10 times the last one, 300 mg. Is there an extra digit?'],
  [25, 300, 'Limit: 25 mg is about 12 times less than the last one, 300 mg. Is a digit missing?'],
])('checkJump to %s from %s gives %s', (value, previous, expected) => {
  expect(formatCheck(checkJump({ ...limit, value, previous }))).toBe(expected);
});

test.each([
  ['2020-03-05', null],
  [null, null],
  ['2020-03-04', 'Mar 4, 2020 is before the birth date, Mar 5, 2020. Is the year right?'],
])('checkBeforeBirth of %s gives %s', (date, expected) => {
  expect(formatCheck(checkBeforeBirth(date, '2020-03-05'))).toBe(expected);
});

test('checkDuplicate names the existing record', () => {
  expect(checkDuplicate(undefined)).toBeNull();
  expect(formatCheck(checkDuplicate('Asthma'))).toContain('Asthma is already saved');
});
