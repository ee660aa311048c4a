import { createBottle } from '@/dev/seed/formula';
import { listFeedChecklist, listFeedSlots } from '@/domain/formula/feedCourses';
import { createFeedLog } from '@/domain/formula/feedLogs';
import { calculateAdherence } from '@/domain/medications/adherence';
import { selectUpNext } from '@/domain/medications/upNext';

import { createMetadata, getTime, MONDAY, TUESDAY } from '../medications/fixtures';
import { createCourses, createFeed, createPlan, EIGHT_TIMES } from './fixtures';

const plan = createPlan(EIGHT_TIMES);

function describeSlots(courses, date, now) {
  return listFeedSlots(courses, date, now).map(
    ({ time, prescription, state }) => `${time} ${prescription.portion.grams} ${state}`,
  );
}

test('a feed is overdue until the next one is due', () => {
  const courses = createCourses([plan], { logs: [createFeed(MONDAY, '00:00')] });
  expect(describeSlots(courses, MONDAY, getTime(MONDAY, '06:20')).slice(0, 4)).toEqual([
    '00:00 75 taken',
    '03:00 75 missed',
    '06:00 75 overdue',
    '09:00 75 upcoming',
  ]);
});

test('adherence counts a feed recorded twice once and flags it, but not a late feed', () => {
  const logs = [
    createFeed(MONDAY, '00:00'),
    createFeed(MONDAY, '00:00'),
    createFeed(MONDAY, '03:00', getTime(MONDAY, '05:20')),
    createFeed(MONDAY, '06:00'),
  ];
  const skips = [
    { ...createMetadata(), planId: plan.planId, localDate: MONDAY, localTime: '09:00' },
  ];
  const [course] = createCourses([plan], { logs, skips });
  expect(calculateAdherence(course, MONDAY, MONDAY, getTime(TUESDAY, '12:00'))).toMatchObject({
    expectedCount: 8,
    takenCount: 3,
    skippedCount: 1,
    doubleDoseCount: 1,
  });
});

test('a midnight feed given just before counts toward the day that it was drunk', () => {
  const now = getTime(MONDAY, '23:45');
  const slot = listFeedChecklist(createCourses([plan]), MONDAY, now).at(-1);
  expect(createFeedLog(slot, createBottle(75), now, now)).toMatchObject({
    localDate: MONDAY,
    feedOccurrence: { date: TUESDAY, time: '00:00' },
  });
});

test('a change that arrives after its plan was deleted does not bring the plan back', () => {
  expect(createCourses([createPlan(['09:00'], { changedTerms: ['schedule'] })])).toEqual([]);
});

test('an override replaces the standing feeds only from its start to its end', () => {
  const override = {
    start: { date: MONDAY, time: '07:00' },
    end: { date: MONDAY, time: '16:00' },
    feeds: [
      { id: 'stage', portion: createBottle(150), times: ['02:00', '10:00', '14:00', '18:00'] },
    ],
  };
  const courses = createCourses([plan], { overrides: [override] });
  const slots = listFeedSlots(courses, MONDAY, getTime(TUESDAY, '12:00'));
  expect(slots.map(({ time, prescription }) => `${time} ${prescription.portion.grams}`)).toEqual([
    ...['00:00 75', '03:00 75', '06:00 75'],
    ...['10:00 150', '14:00 150'],
    ...['18:00 75', '21:00 75'],
  ]);
});

test('a standing feed stops being overdue when an override starts', () => {
  const override = { start: { date: MONDAY, time: '06:40' }, end: null, feeds: [] };
  const courses = createCourses([plan], { overrides: [override] });
  expect(describeSlots(courses, MONDAY, getTime(MONDAY, '07:00')).at(-1)).toBe('06:00 75 missed');
});

test.each([
  ['an overdue feed without the one after it', [], '06:20', ['06:00']],
  ['a feed just taken and the next', [createFeed(MONDAY, '06:00')], '06:05', ['06:00', '09:00']],
  ['only the next feed later on', [createFeed(MONDAY, '06:00')], '07:00', ['09:00']],
])('Up next lists %s', (_, logs, time, expectedTimes) => {
  const now = getTime(MONDAY, time);
  const items = listFeedSlots(createCourses([plan], { logs }), MONDAY, now).map((slot) => ({
    slot,
    courseId: slot.planId,
    isFlagged: false,
  }));
  expect(selectUpNext(items, now).map(({ slot }) => slot.time)).toEqual(expectedTimes);
});
