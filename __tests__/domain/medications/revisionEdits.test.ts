import { calculateAdherence } from '@/domain/medications/adherence';
import { listDoseSlots } from '@/domain/medications/doseSlots';
import { createDeletionEdits, createReplacementEdits } from '@/domain/medications/medicationEdits';
import { getPrescriptionEvent } from '@/domain/medications/prescriptions';
import { findOccurrenceAfter } from '@/domain/medications/schedule';
import { listOccurrences, NEW_CHANGE } from '@/domain/medications/timingForm';

import {
  createDose,
  createHistory,
  createPrescription,
  getStates,
  getTime,
  MONDAY,
  TUESDAY,
} from './fixtures';
import { applyEdits, getStatus, runSteps, saveForm, setActive } from './prescriptionEditing';

const [WEDNESDAY, FRIDAY] = ['2027-03-03', '2027-03-05'];
const now = getTime(TUESDAY, '12:00');
const current = createPrescription(['08:00'], { dose: 400 });

const edit =
  (changes, time = now) =>
  (records) =>
    saveForm(records, time, changes);
const plan = (dose, changeDate) => edit({ change: NEW_CHANGE, dose, changeDate });
const stop = (records) => setActive(records, now, false);
const resume = (records) => setActive(records, now, true);

function listDoses(records, ...dates) {
  return dates.map(
    (date) => listDoseSlots(createHistory(records), date, now)[0]?.prescription.dose,
  );
}

describe('a new medication', () => {
  test.each([
    [{}, TUESDAY, '12:00'],
    [{ includesEarlierDoses: true }, TUESDAY, '00:00'],
    [{ startDate: MONDAY }, MONDAY, '00:00'],
    [{ startDate: FRIDAY }, FRIDAY, '00:00'],
  ])('with %j starts on %s at %s', (changes, effectiveFrom, effectiveTime) => {
    expect(saveForm([], now, changes)).toMatchObject([
      { data: { effectiveFrom, effectiveTime, isActive: true } },
    ]);
  });

  const everyFortnight = edit({
    startDate: FRIDAY,
    schedule: { frequency: 'interval', intervalDays: '14' },
  });
  const findFirstDate = (records) =>
    findOccurrenceAfter(createHistory(records).prescriptions, TUESDAY).date;

  test('every 14 days has its first dose on its first day', () => {
    expect(findFirstDate(runSteps([], everyFortnight))).toBe(FRIDAY);
  });

  test('moves its first dose when only the first day is changed', () => {
    expect(findFirstDate(runSteps([], everyFortnight, edit({ startDate: WEDNESDAY })))).toBe(
      WEDNESDAY,
    );
  });

  test('that started months ago has missed nothing before it was entered', () => {
    const records = runSteps([], edit({ startDate: '2026-10-01' }));
    const history = createHistory(records, [createDose(TUESDAY, '08:00')]);
    expect(calculateAdherence(history, '2027-02-01', TUESDAY, now)).toMatchObject({
      expectedCount: 1,
      percent: 100,
    });
  });

  test('that is stopped and resumed before its first day starts', () => {
    expect(listDoses(runSteps([], edit({ startDate: FRIDAY }), stop, resume), FRIDAY)).toEqual([
      400,
    ]);
  });

  test('that is stopped before its first day never starts', () => {
    expect(listDoses(runSteps([], edit({ startDate: FRIDAY }), stop), FRIDAY)).toEqual([undefined]);
  });
});

describe('a change', () => {
  test('from a form left open past midnight starts now, not yesterday', () => {
    expect(saveForm([current], now, { dose: 300, changeDate: MONDAY })).toMatchObject([
      { data: { dose: 300, effectiveFrom: TUESDAY, effectiveTime: '12:00' } },
    ]);
  });

  test('of nothing adds no prescription', () => {
    expect(saveForm([current], now)).toEqual([]);
  });

  test('does not resume a stopped medication', () => {
    const status = getStatus(runSteps([current], stop, edit({ dose: 300 })), now);
    expect(status).toMatchObject({ phase: 'stopped', current: { dose: 300 } });
  });

  test('and a stop in the same minute both stay in the history', () => {
    const { prescriptions } = createHistory(runSteps([current], edit({ dose: 300 }), stop));
    expect(
      prescriptions.map((item, index) => [
        getPrescriptionEvent(item, prescriptions[index - 1]),
        item.dose,
      ]),
    ).toEqual([
      ['started', 400],
      ['changed', 300],
      ['stopped', 300],
    ]);
  });

  test('in the evening leaves the amount of a dose missed that morning', () => {
    const evening = getTime(TUESDAY, '21:00');
    const records = runSteps(
      [createPrescription(['08:00', '20:00'])],
      edit({ dose: 300 }, evening),
    );
    const [missed, overdue] = listDoseSlots(createHistory(records), TUESDAY, evening);
    expect(missed.prescription.dose).toBe(200);
    expect([overdue.scheduledPrescription.dose, overdue.prescription.dose]).toEqual([200, 300]);
  });
});

describe('planned changes', () => {
  const DATES = [WEDNESDAY, '2027-03-09', '2027-03-16'];
  const taper = runSteps([current], plan(300, DATES[1]), plan(200, DATES[2]));

  test('a taper follows each step', () => {
    expect(listDoses(taper, ...DATES)).toEqual([400, 300, 200]);
  });

  test('a second step entered through Edit keeps the first', () => {
    const records = runSteps(
      [current],
      edit({ dose: 300, changeDate: DATES[1] }),
      edit({ dose: 200, changeDate: DATES[2] }),
    );
    expect(listDoses(records, ...DATES)).toEqual([400, 300, 200]);
  });

  test('a step can return to today’s amount', () => {
    expect(listDoses(runSteps(taper, edit({ changeDate: '2027-03-23' })), '2027-03-23')).toEqual([
      400,
    ]);
  });

  test('a new time carries through the steps', () => {
    const history = createHistory(runSteps(taper, edit({ schedule: { times: ['09:00'] } })));
    expect(listDoseSlots(history, DATES[2], now)).toMatchObject([
      { time: '09:00', prescription: { dose: 200 } },
    ]);
  });

  test('moving one step leaves the other', () => {
    const change = getStatus(taper, now).planned[0].id;
    expect(listDoses(runSteps(taper, edit({ change, changeDate: WEDNESDAY })), ...DATES)).toEqual([
      300, 300, 200,
    ]);
  });

  test('a second change for one day revises the first', () => {
    const { planned } = getStatus(runSteps(taper, plan(250, DATES[1])), now);
    expect(planned.map(({ dose }) => dose)).toEqual([250, 200]);
  });

  test('stopping cancels them', () => {
    expect(getStatus(runSteps(taper, stop), now)).toMatchObject({ phase: 'stopped', planned: [] });
  });

  test('resuming keeps a change that was planned while stopped', () => {
    expect(listDoses(runSteps([current], stop, plan(100, WEDNESDAY), resume), WEDNESDAY)).toEqual([
      100,
    ]);
  });

  test('resuming keeps such a change from release 1.0, which stored it as stopped', () => {
    const released = [
      { ...current, enteredAt: null },
      createPrescription(['08:00'], {
        dose: 400,
        effectiveTime: '10:00',
        isActive: false,
        enteredAt: null,
      }),
      createPrescription(['08:00'], {
        dose: 100,
        effectiveFrom: WEDNESDAY,
        isActive: false,
        enteredAt: null,
      }),
    ];
    expect(listDoses(runSteps(released, resume), WEDNESDAY)).toEqual([100]);
  });
});

describe('a course with a last day', () => {
  const LAST_DATE = '2027-03-09';
  const times = ['08:00', '14:00', '23:00'];
  const course = runSteps(
    [],
    edit({ startDate: WEDNESDAY, endDate: LAST_DATE, schedule: { times } }),
  );
  const later = getTime('2027-03-12', '07:00');

  test('has 21 doses in 7 days', () => {
    expect(listOccurrences(createHistory(course).prescriptions, MONDAY, '2027-04-01')).toHaveLength(
      21,
    );
  });

  test('keeps its last dose open after midnight', () => {
    expect(
      getStates(createHistory(course), LAST_DATE, getTime('2027-03-10', '00:20'))['23:00'],
    ).toBe('overdue');
  });

  test('then reads as ended on that day', () => {
    expect(getStatus(course, later)).toMatchObject({ phase: 'ended', phaseDate: LAST_DATE });
  });

  const DATES = [LAST_DATE, '2027-03-10', '2027-03-12', '2027-03-17'];
  const planStep = (changeDate, endDate) =>
    edit({ change: NEW_CHANGE, dose: 200, changeDate, endDate });

  test.each([
    ['2027-03-10', '2027-03-16', [400, 200, 200, undefined]],
    ['2027-03-10', null, [400, 200, 200, 200]],
    ['2027-03-12', '2027-03-16', [400, undefined, 200, undefined]],
  ])('continues with a step planned from %s until %s', (changeDate, endDate, expected) => {
    expect(listDoses(runSteps(course, planStep(changeDate, endDate)), ...DATES)).toEqual(expected);
  });

  test('reports the last day of a step that follows it without a gap', () => {
    const records = runSteps(course, planStep('2027-03-10', '2027-03-16'));
    expect(getStatus(records, now).endDate).toBe('2027-03-16');
  });

  test('does not continue with such a step once the last day is moved earlier', () => {
    const records = runSteps(course, planStep('2027-03-10', null), edit({ endDate: FRIDAY }));
    expect(getStatus(records, later).phase).toBe('ended');
  });

  test('does not continue with such a step from a phone that missed a stop', () => {
    const records = applyEdits(course, stop(course), planStep('2027-03-10', null)(course));
    expect(getStatus(records, later).phase).toBe('stopped');
  });

  test('has no last day once it is resumed', () => {
    const records = applyEdits(course, setActive(course, later, true));
    expect(getStatus(records, later)).toMatchObject({ phase: 'active', endDate: null });
  });
});

test('deleting a medication keeps its doses', () => {
  const edits = createDeletionEdits(createHistory([current], [createDose(MONDAY, '08:00')]));
  expect(edits.map(({ entity }) => entity)).toEqual(['prescription', 'medication']);
});

test('a medication that a formula plan replaces on Friday continues until then', () => {
  const records = applyEdits(
    [current],
    createReplacementEdits(createHistory([current]), FRIDAY, now),
  );
  expect(listDoses(records, '2027-03-04', FRIDAY)).toEqual([400, undefined]);
});
