import { createSickDayEventEdit, HALF_PROTEIN_STAGE, NO_PROTEIN_STAGE } from '@/dev/seed/sickDays';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { listDayPeriods } from '@/domain/nutrition/targetSchedule';
import { listSickEpisodes } from '@/domain/sickDays/episodes';
import { listSickPeriods, mergeRevisions } from '@/domain/sickDays/periods';
import { getDaysBetween } from '@/utils/dates';

const [HALF, NONE] = [HALF_PROTEIN_STAGE, NO_PROTEIN_STAGE];
const REVISED = { ...HALF, name: 'Revised' };

/** Each row is a stage or an event kind, the days ago, a time, and optionally another kind. */
function replayEvents(...rows) {
  return listSickPeriods(
    rows.map(([change, daysAgo, time, kind]) => {
      const { data } = createSickDayEventEdit(change, daysAgo, time);
      return { ...data, kind: kind ?? data.kind, id: `${daysAgo} ${time} ${data.stage?.name}` };
    }),
  );
}

function describePeriods(periods) {
  const formatTime = (date, time) =>
    date ? `${getDaysBetween(date, getDateDaysAgo(0))}d ${time}` : 'now';
  return periods.map(
    ({ stage, startDate, startTime, endDate, endTime }) =>
      `${stage.name}: ${formatTime(startDate, startTime)} to ${formatTime(endDate, endTime)}`,
  );
}

test.each([
  [
    'a change closes the earlier stage',
    [
      [HALF, 2, '08:00'],
      [NONE, 1, '09:00'],
      ['end', 0, '07:00'],
    ],
    ['Half protein: 2d 08:00 to 1d 09:00', 'No protein: 1d 09:00 to 0d 07:00'],
  ],
  [
    'two phones that start one stage give one period',
    [
      [HALF, 1, '08:00'],
      [HALF, 1, '08:20'],
    ],
    ['Half protein: 1d 08:00 to now'],
  ],
  [
    'one end closes an illness that two phones started',
    [
      [HALF, 1, '08:00'],
      [NONE, 1, '08:20'],
      ['end', 1, '20:00'],
    ],
    ['Half protein: 1d 08:00 to 1d 08:20', 'No protein: 1d 08:20 to 1d 20:00'],
  ],
  [
    'the first of two ends counts',
    [
      [HALF, 1, '08:00'],
      ['end', 1, '18:00'],
      ['end', 0, '07:00'],
    ],
    ['Half protein: 1d 08:00 to 1d 18:00'],
  ],
  [
    'a confirmation or a correction after the end restarts nothing',
    [
      [HALF, 1, '08:00'],
      ['end', 1, '18:00'],
      ['confirm', 0, '07:00'],
      [REVISED, 0, '07:30', 'revise'],
    ],
    ['Half protein: 1d 08:00 to 1d 18:00'],
  ],
  [
    'a stage chosen after the end applies',
    [
      [HALF, 1, '08:00'],
      ['end', 1, '18:00'],
      [NONE, 1, '22:00'],
    ],
    ['Half protein: 1d 08:00 to 1d 18:00', 'No protein: 1d 22:00 to now'],
  ],
  [
    'a correction on the first day replaces the stage',
    [
      [HALF, 1, '08:00'],
      [REVISED, 1, '12:00', 'revise'],
    ],
    ['Revised: 1d 08:00 to now'],
  ],
  [
    'a later correction leaves the earlier days',
    [
      [HALF, 2, '08:00'],
      [REVISED, 1, '12:00', 'revise'],
    ],
    ['Half protein: 2d 08:00 to 1d 00:00', 'Revised: 1d 00:00 to now'],
  ],
  [
    'a correction of another stage changes nothing',
    [
      [NONE, 1, '08:00'],
      [REVISED, 1, '12:00', 'revise'],
    ],
    ['No protein: 1d 08:00 to now'],
  ],
])('%s', (_name, rows, expectedPeriods) => {
  expect(describePeriods(replayEvents(...rows))).toEqual(expectedPeriods);
  expect(describePeriods(replayEvents(...rows.toReversed()))).toEqual(expectedPeriods);
});

test('simultaneous starts give the same stage in either order of arrival', () => {
  const rows = [
    [HALF, 1, '08:00'],
    [NONE, 1, '08:00'],
  ];
  expect(replayEvents(...rows)).toEqual(replayEvents(...rows.toReversed()));
});

test('a corrected stage is shown from its first start', () => {
  const periods = replayEvents([HALF, 2, '08:00'], [REVISED, 1, '12:00', 'revise']);
  expect(describePeriods(mergeRevisions(periods))).toEqual(['Revised: 2d 08:00 to now']);
});

const TWO_ILLNESSES = [
  [HALF, 6, '08:00'],
  [NONE, 5, '09:00'],
  ['end', 4, '07:00'],
  [HALF, 1, '23:00'],
];

test('a day with any time in a stage is a sick day', () => {
  const periods = replayEvents(...TWO_ILLNESSES);
  const isSickDay = (daysAgo) => listDayPeriods({ periods }, getDateDaysAgo(daysAgo)).length > 0;
  expect([7, 6, 5, 4, 3, 2, 1, 0].filter(isSickDay)).toEqual([6, 5, 4, 1, 0]);
});

test('stages without a gap are one episode', () => {
  expect(listSickEpisodes(replayEvents(...TWO_ILLNESSES))).toMatchObject([
    { startDate: getDateDaysAgo(6), endDate: getDateDaysAgo(4), periods: [{}, {}] },
    { startDate: getDateDaysAgo(1), endDate: null, periods: [{}] },
  ]);
});
