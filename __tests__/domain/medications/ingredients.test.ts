import { calculateAdherence } from '@/domain/medications/adherence';
import { findDoseConflict, isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { buildMedicationHistories } from '@/domain/medications/histories';
import { getIngredient } from '@/domain/medications/ingredients';

import { createDose, createPrescription, getTime, medication, MONDAY } from './fixtures';

function isSameDrug(left, right) {
  const [first, second] = [left, right].map((name) => getIngredient({ name, genericName: null }));
  return first === second;
}

test.each([
  ['Sapropterin', 'Kuvan'],
  ['kuvan 100 mg tablets', 'Javygtor'],
  ['Kuvan (school)', 'BH4'],
  ['Orfadin', 'NTBC'],
  ['Carnitor oral solution', 'L-carnitine'],
  ['Children’s Tylenol', 'Paracetamol'],
  ['Pyridoxine (vitamin B6)', 'Vitamin B6'],
  ['Examplon 5 mg', 'examplon'],
])('%s and %s are one drug', (left, right) => {
  expect(isSameDrug(left, right)).toBe(true);
});

test.each([
  ['Sapropterin', 'Sepiapterin'],
  ['Sodium benzoate', 'Sodium phenylbutyrate'],
  ['Vitamin B6', 'Vitamin B12'],
  ['Vitamin C', 'Vitamin D'],
  ['Powder', 'Drops'],
  ['Supplement (iron)', 'Supplement (zinc)'],
])('%s and %s are not', (left, right) => {
  expect(isSameDrug(left, right)).toBe(false);
});

test('a brand from the lookup is known by its generic name', () => {
  expect(
    getIngredient({
      name: 'EXAMPLON 100 MG Oral Tablet',
      genericName: 'testamine 100 MG Oral Tablet',
    }),
  ).toBe('testamine');
});

describe('Kuvan 10 minutes after Sapropterin', () => {
  const now = getTime(MONDAY, '08:10');
  const kuvan = { ...medication, id: 'kuvan', name: 'Kuvan' };
  const prescriptions = [
    createPrescription(['08:00']),
    createPrescription(['08:00'], { medicationId: kuvan.id }),
  ];
  const first = createDose(MONDAY, '08:00');
  const second = createDose(MONDAY, '08:00', now, { medicationId: kuvan.id });
  const buildHistories = (doses) =>
    buildMedicationHistories([kuvan, medication], prescriptions, doses);

  test('is asked about', () => {
    expect(findDoseConflict(buildHistories([first])[0], second, now)).toEqual({
      reason: 'recent',
      dose: first,
    });
  });

  test('is flagged, and counted on its adherence card', () => {
    const [history] = buildHistories([first, second]);
    expect(isPossibleDoubleDose(history, second, now)).toBe(true);
    expect(calculateAdherence(history, MONDAY, MONDAY, now).doubleDoseCount).toBe(1);
  });
});
