import { getNextPullTime, getPullSpan, PULL_INTERVAL_MS } from '@/domain/devices/pullSchedule';

const getNoon = (date) => new Date(`${date}T12:00`).getTime();
const NOW = getNoon('2027-03-31');

test.each([
  ['just now', NOW, NOW + PULL_INTERVAL_MS],
  ['just under an hour ago', NOW - PULL_INTERVAL_MS + 1, NOW + 1],
  ['an hour ago', NOW - PULL_INTERVAL_MS, null],
  ['in the future of a clock that was set back', NOW + 1, null],
])('the next pull time after a pull %s', (_name, lastPulledAt, expectedTime) => {
  expect(getNextPullTime(lastPulledAt, NOW)).toBe(expectedTime);
});

test.each([
  ['a first pull reads 30 days', null, '2027-03-02'],
  ['a later pull reads the last week again', NOW, '2027-03-25'],
  ['a pull after a pause leaves no gap', getNoon('2027-03-11'), '2027-03-05'],
  ['a pull reads 90 days at most', getNoon('2025-01-01'), '2027-01-01'],
])('%s', (_name, lastPulledAt, from) => {
  expect(getPullSpan(lastPulledAt, NOW)).toEqual({ from, to: '2027-03-31' });
});
