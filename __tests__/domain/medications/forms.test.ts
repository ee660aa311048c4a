import { createDailySchedule } from '@/dev/seed/medications';
import { createDoseSchema } from '@/domain/medications/doseForm';
import {
  createMedicationSchema,
  getMedicationFormValues,
} from '@/domain/medications/medicationForm';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

import { createDose, createPrescription, getTime, medication, MONDAY, TUESDAY } from './fixtures';

const format = createFormatter(US_FORMAT_SETTINGS);

function getErrorPaths(result) {
  return result.error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('the medication form', () => {
  const schema = createMedicationSchema('.');
  const values = getMedicationFormValues(medication, createPrescription(['08:00']), MONDAY, format);

  test('a new medication requires a name, an amount and a unit', () => {
    const blank = getMedicationFormValues(undefined, undefined, MONDAY, format);
    expect(getErrorPaths(schema.safeParse(blank))).toEqual(['name', 'dose', 'unit']);
  });

  test.each(['0', '-5', '12abc', '1,5,2'])('the amount %s is refused', (dose) => {
    expect(getErrorPaths(schema.safeParse({ ...values, dose }))).toEqual(['dose']);
  });

  test('a decimal comma is read as a decimal', () => {
    expect(schema.parse({ ...values, dose: '1,5' }).dose).toBe(1.5);
  });

  test.each([
    [{ times: ['08:00', '08:00'] }, ['schedule.times']],
    [{ frequency: 'weekly', weekdays: [] }, ['schedule.weekdays']],
    [{ frequency: 'interval', intervalDays: '0' }, ['schedule.intervalDays']],
    [{ frequency: 'interval', intervalDays: '1.5' }, ['schedule.intervalDays']],
    [{ frequency: 'as_needed', intervalDays: 'x', times: [] }, []],
  ])('the schedule %j has the errors %j', (overrides, expected) => {
    const schedule = { ...values.schedule, ...overrides };
    expect(getErrorPaths(schema.safeParse({ ...values, schedule }))).toEqual(expected);
  });

  test.each([
    createDailySchedule('08:00', '20:00'),
    { kind: 'weekly', weekdays: [0, 3], times: ['09:00'] },
    { kind: 'interval', intervalDays: 14, startDate: '2027-02-20', times: ['09:00'] },
    { kind: 'as_needed' },
  ])('an unedited form gives back %j', (schedule) => {
    const prescription = createPrescription([], { schedule, dose: 1.125 });
    const input = schema.parse(getMedicationFormValues(medication, prescription, MONDAY, format));
    expect([input.dose, input.schedule]).toEqual([1.125, schedule]);
  });
});

describe('the dose form', () => {
  const dose = createDose(MONDAY, '23:00');
  const values = { amount: '200', unit: 'mg', date: MONDAY, time: '23:00' };

  function parseDose(overrides, initialDose = dose) {
    return createDoseSchema(initialDose, '.', () => getTime(TUESDAY, '09:00')).safeParse({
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
