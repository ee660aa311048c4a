import { getDailySleep } from '@/domain/devices/sleep';

function getMinutesByDate(...intervals) {
  const toTime = (text) => new Date(`2027-02-${text.replace(' ', 'T')}`).getTime();
  const aggregates = getDailySleep(
    intervals.map(([start, end]) => ({ start: toTime(start), end: toTime(end) })),
    '2027-02-10',
    '2027-02-11',
  );
  return Object.fromEntries(aggregates.map(({ localDate, value }) => [localDate, value]));
}

test('a night counts on the date of waking', () => {
  expect(getMinutesByDate(['09 22:00', '10 06:00'])).toEqual({ '2027-02-10': 480 });
});

test('overlapping intervals count once, in any order', () => {
  expect(
    getMinutesByDate(['09 23:00', '10 07:00'], ['09 22:00', '10 06:00'], ['10 01:00', '10 02:00']),
  ).toEqual({ '2027-02-10': 540 });
});

test('sleep before a short waking stays with its night, and the waking is not counted', () => {
  expect(getMinutesByDate(['10 20:00', '10 23:30'], ['10 23:50', '11 06:00'])).toEqual({
    '2027-02-11': 580,
  });
});

test('a nap adds to its own day', () => {
  expect(
    getMinutesByDate(['09 22:00', '10 06:00'], ['10 13:00', '10 14:00'], ['10 20:00', '11 06:00']),
  ).toEqual({ '2027-02-10': 540, '2027-02-11': 600 });
});

test('the partial night that ends before the range is left out', () => {
  expect(getMinutesByDate(['09 00:00', '09 06:00'])).toEqual({});
});
