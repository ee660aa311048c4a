import { createDailySchedule } from '@/dev/seed/medications';
import { createDoseSchema } from '@/domain/medications/doseForm';
import {
  createMedicationSchema,
  getMedicationFormValues,
} from '@/domain/medications/medicationForm';
import { getRevisionBasis, getTimingValues } from '@/domain/medications/timingForm';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  medication,
  MONDAY,
  TUESDAY,
} from './fixtures';

const format = createFormatter(US_FORMAT_SETTINGS);

function getErrorPaths(result) {
  return result.error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('the medication form', () => {
  function getValues(prescription, savedMedication = prescription && medication) {
    const { prescriptions } = createHistory(prescription ? [prescription] : []);
    const basis = getRevisionBasis(prescriptions, undefined, { date: MONDAY, time: '12:00' });
    const timing = getTimingValues(basis, undefined, MONDAY);
    return getMedicationFormValues(savedMedication, prescription, timing, format);
  }

  const parseValues = (typed) => createMedicationSchema(typed, true, '.').safeParse(typed);
  const values = getValues(createPrescription(['08:00']));

  test('a new medication requires a name, an amount and a unit', () => {
    expect(getErrorPaths(parseValues(getValues()))).toEqual(['name', 'amount', 'unit']);
  });

  test.each(['0', '-5', '12abc', '1,5,2', '5 mL'])('the amount %s of mg is refused', (amount) => {
    expect(getErrorPaths(parseValues({ ...values, amount }))).toEqual(['amount']);
  });

  test.each([
    ['1,5', 'mg', 1.5],
    ['1/2', 'tablet', 0.5],
    ['½', 'tablet', 0.5],
    ['50g', 'g', 50],
    ['0.4 g', 'mg', 400],
  ])('%s in a field of %s is %d', (amount, unit, expected) => {
    expect(parseValues({ ...values, amount, unit }).data.amount).toBe(expected);
  });

  test('a last day before the first is refused', () => {
    const timing = { ...values.timing, endDate: '2027-02-28' };
    expect(getErrorPaths(parseValues({ ...values, timing }))).toEqual(['timing.endDate']);
  });

  test.each([
    [{ times: ['08:00', '08:00'] }, ['timing.schedule.times']],
    [{ frequency: 'weekly', weekdays: [] }, ['timing.schedule.weekdays']],
    [{ frequency: 'interval', intervalDays: '0' }, ['timing.schedule.intervalDays']],
    [{ frequency: 'interval', intervalDays: '1.5' }, ['timing.schedule.intervalDays']],
    [{ frequency: 'as_needed', intervalDays: 'x', times: [] }, []],
  ])('the schedule %j has the errors %j', (overrides, expected) => {
    const timing = { ...values.timing, schedule: { ...values.timing.schedule, ...overrides } };
    expect(getErrorPaths(parseValues({ ...values, timing }))).toEqual(expected);
  });

  test.each([
    createDailySchedule('08:00', '20:00'),
    { kind: 'weekly', weekdays: [0, 3], times: ['09:00'] },
    { kind: 'interval', intervalDays: 14, startDate: '2027-02-20', times: ['09:00'] },
    { kind: 'as_needed' },
  ])('an unedited form gives back %j', (schedule) => {
    const prescription = createPrescription([], { schedule, dose: 1.125 });
    const input = parseValues(getValues(prescription)).data;
    expect([input.amount, input.timing.schedule]).toEqual([1.125, schedule]);
  });
});

describe('the dose form', () => {
  const dose = createDose(MONDAY, '23:00');
  const values = { amount: '200', unit: 'mg', date: MONDAY, time: '23:00' };

  function parseDose(overrides, initialDose = dose) {
    return createDoseSchema(initialDose, 'mg', '.', () => getTime(TUESDAY, '09:00')).safeParse({
      ...values,
      ...overrides,
    });
  }

  test('a time corrected to after midnight keeps the scheduled occurrence', () => {
    expect(parseDose({ amount: '100', date: TUESDAY, time: '00:20' }).data).toMatchObject({
      amount: 100,
      localDate: TUESDAY,
      takenAt: new Date(2027, 2, 2, 0, 20).toISOString(),
      scheduledOccurrence: { date: MONDAY, time: '23:00' },
    });
  });

  test('correcting the amount keeps an instant from another time zone', () => {
    const takenAt = '2027-03-02T07:17:00.000Z';
    expect(parseDose({ amount: '100' }, { ...dose, takenAt }).data.takenAt).toBe(takenAt);
  });

  test('a blank unit is refused', () => {
    expect(getErrorPaths(parseDose({ unit: ' ' }))).toEqual(['unit']);
  });

  test('a date more than two weeks after the occurrence is refused', () => {
    const earlierDose = createDose('2027-02-14', '23:00');
    expect(getErrorPaths(parseDose({ date: MONDAY }, earlierDose))).toEqual(['date']);
  });

  test('a future time is refused', () => {
    expect(getErrorPaths(parseDose({ date: TUESDAY, time: '09:01' }))).toEqual(['time']);
  });

  test('a date days before the occurrence is refused', () => {
    expect(getErrorPaths(parseDose({ date: '2027-02-20' }))).toEqual(['date']);
  });
});
