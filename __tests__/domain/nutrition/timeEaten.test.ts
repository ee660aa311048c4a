import { createFood, createPortion } from '@/__tests__/support/nutritionFixtures';
import { createFoodLog, editFoodLog } from '@/domain/nutrition/portions';
import { toWallClockInstant } from '@/utils/dates';

const PORTION = createPortion(createFood(), 100);
const SLOT = { meal: 'breakfast', localDate: '2027-03-01' };
const EVENING = toWallClockInstant(SLOT.localDate, '21:00');

test.each([
  ['the chosen time', { localTime: '07:30' }, '07:30'],
  ['the time of logging by default', {}, '21:00'],
  ['no time when it is filed under an earlier day', { localDate: '2027-02-27' }, null],
])('an entry has %s', (_, slot, localTime) => {
  expect(createFoodLog(PORTION, { ...SLOT, ...slot }, EVENING)).toMatchObject({
    localTime,
    eatenAt: localTime && toWallClockInstant(SLOT.localDate, localTime),
    loggedAt: EVENING,
  });
});

test('an edit keeps the instant that another time zone saved, and the feed that it answers', () => {
  const feedOccurrence = { planId: 'plan', date: SLOT.localDate, time: '08:00' };
  const eatenAt = '2027-02-28T19:00:00.000Z';
  const log = {
    ...createFoodLog(PORTION, SLOT, EVENING),
    eatenAt,
    localTime: '08:00',
    feedOccurrence,
  };

  expect(editFoodLog(log, { ...PORTION, grams: 50 }, SLOT)).toEqual({ ...log, grams: 50 });
});

test('moving an entry to another day moves its instant', () => {
  const log = createFoodLog(PORTION, SLOT, EVENING);

  expect(editFoodLog(log, PORTION, { ...SLOT, localDate: '2027-02-27' }).eatenAt).toBe(
    toWallClockInstant('2027-02-27', '21:00'),
  );
});
