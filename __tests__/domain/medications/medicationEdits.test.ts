import { createDailySchedule } from '@/dev/seed/medications';
import {
  createActivationEdits,
  createDeletionEdits,
  createSaveEdits,
} from '@/domain/medications/medicationEdits';

import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  medication,
  MONDAY,
  TUESDAY,
} from './fixtures';

const FRIDAY = '2027-03-05';
const now = getTime(TUESDAY, '12:00');
const current = createPrescription(['08:00']);
const planned = createPrescription(['08:00'], { effectiveFrom: FRIDAY, dose: 300 });

/** The prescription edits of saving the form. */
function listEdits(prescriptions, overrides, basis = prescriptions.at(-1)) {
  const input = {
    name: 'Sapropterin',
    labelSetId: null,
    note: '',
    dose: 200,
    unit: 'mg',
    schedule: createDailySchedule('08:00'),
    effectiveFrom: TUESDAY,
    includesEarlierDoses: false,
    ...overrides,
  };
  return createSaveEdits(medication.id, prescriptions, basis, input, now).filter(
    (edit) => edit.entity === 'prescription',
  );
}

test.each([
  [{}, TUESDAY, '12:00'],
  [{ includesEarlierDoses: true }, TUESDAY, '00:00'],
  [{ effectiveFrom: MONDAY }, MONDAY, '00:00'],
  [{ effectiveFrom: FRIDAY }, FRIDAY, '00:00'],
])('a new medication with %j starts on %s at %s', (overrides, effectiveFrom, effectiveTime) => {
  expect(listEdits([], overrides)).toMatchObject([
    { data: { effectiveFrom, effectiveTime, isActive: true } },
  ]);
});

test('a change from a form left open past midnight starts now, not yesterday', () => {
  expect(listEdits([current], { dose: 300, effectiveFrom: MONDAY })).toMatchObject([
    { data: { dose: 300, effectiveFrom: TUESDAY, effectiveTime: '12:00' } },
  ]);
});

test('editing the note adds no prescription', () => {
  expect(listEdits([current], { note: 'With food' })).toEqual([]);
});

test('editing the note does not revert a change that synced while the form was open', () => {
  const synced = createPrescription(['08:00'], { effectiveFrom: TUESDAY, dose: 300 });
  expect(listEdits([current, synced], { note: 'With food' }, current)).toEqual([]);
});

test('moving a planned change replaces it', () => {
  expect(listEdits([current, planned], { dose: 300, effectiveFrom: '2027-03-08' })).toMatchObject([
    { id: planned.id, data: null },
    { data: { dose: 300, effectiveFrom: '2027-03-08' } },
  ]);
});

test('editing a stopped medication does not resume it', () => {
  expect(listEdits([{ ...current, isActive: false }], { dose: 300 })).toMatchObject([
    { data: { isActive: false } },
  ]);
});

test('stopping removes a planned change, which would restart the medication', () => {
  expect(createActivationEdits([current, planned], current, false, now)).toMatchObject([
    { id: planned.id, data: null },
    { data: { isActive: false, effectiveFrom: TUESDAY, effectiveTime: '12:00' } },
  ]);
});

test('deleting a medication keeps its doses', () => {
  const edits = createDeletionEdits(createHistory([current], [createDose(MONDAY, '08:00')]));
  expect(edits.map((edit) => edit.entity)).toEqual(['prescription', 'medication']);
});
