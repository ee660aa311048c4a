import { getPrescriptionStatus } from '@/domain/medications/prescriptions';

import { planForProfiles } from '../../support/reminderPlans';
import {
  createHistory,
  createPrescription,
  getStates,
  getTime,
  medication,
  MONDAY,
  TUESDAY,
} from './fixtures';

const TIMES = ['08:00', '12:00'];
const first = createPrescription(TIMES);

describe.each([
  ['later that day', { effectiveFrom: MONDAY, effectiveTime: '18:00' }],
  ['on the next day', { effectiveFrom: TUESDAY, effectiveTime: '06:00' }],
])('a stop timed %s by a phone in a time zone ahead', (_, start) => {
  const history = createHistory([first, createPrescription(TIMES, { ...start, isActive: false })]);
  const now = getTime(MONDAY, '09:00');

  test('is in force at once', () => {
    const status = getPrescriptionStatus(history.prescriptions, { date: MONDAY, time: '09:00' });
    expect(status).toMatchObject({ phase: 'stopped', planned: [] });
  });

  test('prompts for no more doses', () => {
    expect(getStates(history, MONDAY, now)).toEqual({ '08:00': 'missed' });
  });

  test('cancels the reminders', () => {
    const prescription = history.prescriptions.map(({ stored }) => stored);
    expect(planForProfiles({ Mia: { medication: [medication], prescription } }, now)).toEqual([]);
  });
});

test('editing a stopped medication keeps the date of the stop', () => {
  const stop = createPrescription(TIMES, { effectiveTime: '10:00', isActive: false });
  const edit = { ...stop, id: 'edit', effectiveFrom: TUESDAY, dose: 300 };
  const status = getPrescriptionStatus(createHistory([first, stop, edit]).prescriptions, {
    date: TUESDAY,
    time: '12:00',
  });
  expect(status).toMatchObject({ phaseDate: MONDAY, current: { dose: 300 } });
});
