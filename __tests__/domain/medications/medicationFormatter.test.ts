import { createDailySchedule } from '@/dev/seed/medications';
import { createMedicationFormatter } from '@/domain/medications/medicationFormatter';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

import { MONDAY } from './fixtures';

const formatter = createMedicationFormatter(
  createFormatter(US_FORMAT_SETTINGS),
  i18n.getFixedT('en', 'medications'),
);

test.each([
  [createDailySchedule('20:00', '08:00'), 'every day at 8:00 AM and 8:00 PM'],
  [{ kind: 'weekly', weekdays: [0, 1, 3], times: ['13:00'] }, 'Mon, Wed and Sun at 1:00 PM'],
  [
    { kind: 'interval', intervalDays: 3, startDate: MONDAY, times: ['09:30'] },
    'every 3 days at 9:30 AM',
  ],
  [{ kind: 'as_needed' }, 'as needed'],
])('schedule %j reads "%s"', (schedule, expected) => {
  expect(formatter.formatSchedule(schedule)).toBe(expected);
});

test.each([
  [0.0625, 'mg', '0.0625 mg'],
  [0.5, 'tablet', '0.5 tablet'],
  [2, 'tablet', '2 tablets'],
  [2, 'puffs', '2 puffs'],
])('%d %s reads "%s"', (amount, unit, expected) => {
  expect(formatter.formatDose(amount, unit)).toBe(expected);
});

test.each([
  ['2027-02-28', 'yesterday'],
  ['2027-03-02', 'tomorrow'],
  ['2027-03-05', 'Fri, Mar 5'],
  ['2026-03-05', 'Mar 5, 2026'],
])('on 1 March 2027, %s reads "%s"', (date, expected) => {
  expect(formatter.formatDay(date, MONDAY)).toBe(expected);
});
