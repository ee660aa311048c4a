import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

const american = createFormatter(US_FORMAT_SETTINGS);
const german = createFormatter({
  decimalSeparator: ',',
  groupingSeparator: '.',
  isMonthFirst: false,
  uses24HourClock: true,
});

test.each([
  [1234567.5, '1,234,567.5', '1.234.567,5'],
  [0.1 + 0.2, '0.3', '0,3'],
  [0.046, '0.046', '0,046'],
  [-1500, '-1,500', '-1.500'],
  [-0.0001, '0', '0'],
])('%d reads %s in the US and %s in Germany', (value, expectedAmerican, expectedGerman) => {
  expect(american.formatNumber(value)).toBe(expectedAmerican);
  expect(german.formatNumber(value)).toBe(expectedGerman);
});

test('formatFixed keeps trailing zeros and rounds halves up', () => {
  expect([american.formatFixed(2, 1), american.formatFixed(1.005, 2)]).toEqual(['2.0', '1.01']);
});

test('dates follow the regional order', () => {
  expect(american.formatDate('2027-01-11', 'long')).toBe('Monday, January 11');
  expect(german.formatDate('2027-01-11', 'long')).toBe('Monday 11 January');
});

test('times follow the clock setting', () => {
  expect([american.formatTime('00:20'), german.formatTime('00:20')]).toEqual(['12:20 AM', '00:20']);
});
