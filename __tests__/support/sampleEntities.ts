import { createLogEdit, createSampleLog } from '@/dev/backend/sampleData';
import { createTargetEdit } from '@/dev/seed/sampleRecords';
import { createCheckInEdit, createStageEdit, NO_PROTEIN_STAGE } from '@/dev/seed/sickDays';

const DATE = '2027-03-01';
const MEDICATION_ID = '6f1d4c1e-5b0a-4d53-9c55-0f4f0c6f2a11';
const PLANNED_ENTRY_ID = '2f0f6c1e-7a55-4d0b-8c3e-5b1d9e4a7c20';
const REVISION = {
  effectiveFrom: DATE,
  effectiveTime: '00:00',
  isActive: true,
  schedule: { kind: 'weekly', weekdays: [1, 3], times: ['08:00'] },
  endDate: null,
  changedTerms: null,
  basisIds: null,
  enteredAt: `${DATE}T00:00:00.000Z`,
};
const MOMENT = { at: `${DATE}T08:00:00.000Z`, localDate: DATE, localTime: '08:00' };

const { foodId, grams, serving, snapshot } = createSampleLog(DATE, 10);
const { name, description: _description, isCounted: _isCounted, ...composition } = snapshot;

/** One valid edit of every entity except the profile. */
export const SAMPLE_ENTITY_EDITS = [
  createTargetEdit('phe', 300),
  createLogEdit(DATE, 10),
  { entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 15 } },
  {
    entity: 'custom_food',
    data: {
      ...composition,
      name,
      brand: null,
      group: null,
      servings: [],
      label: null,
      ingredients: [],
      finishedGrams: null,
      finishedMilliliters: null,
      servingRenames: [],
    },
  },
  { entity: 'favorite_food', data: { foodId } },
  { entity: 'uncounted_food', data: { foodId } },
  { entity: 'counted_food', data: { foodId } },
  {
    entity: 'diet_settings',
    data: {
      dayLayout: 'timeline',
      freeFoodRule: {
        maxProtein: 0.5,
        maxProduce: { aminoAcid: 'phe', milligrams: 75 },
        exceptions: ['potato'],
      },
    },
  },
  {
    entity: 'planned_entry',
    id: PLANNED_ENTRY_ID,
    data: {
      portion: { foodId, grams, serving, snapshot },
      meal: 'lunch',
      localDate: DATE,
      plannedAt: MOMENT.at,
    },
  },
  { entity: 'skipped_plan', data: { plannedEntryId: PLANNED_ENTRY_ID, localDate: DATE } },
  { entity: 'custom_serving', data: { foodId, label: 'Small bowl', grams: 80 } },
  {
    entity: 'saved_meal',
    data: { name: 'School lunch', portions: [{ foodId, grams, serving, snapshot }] },
  },
  {
    entity: 'typed_value',
    data: {
      foodId,
      nutrient: 'tyr',
      milligrams: 30,
      protein: 1.71,
      isFormula: false,
      containsAspartame: false,
    },
  },
  {
    entity: 'import_part',
    data: {
      importId: '0b6f3a52-7c1d-4e0a-8f53-2d9c1b7a4e10',
      fileName: 'diary.csv',
      importedAt: MOMENT.at,
      localDate: DATE,
      recordEntity: 'food_log',
      recordIds: ['5d0c9f0e-3b7a-4c61-9a2e-7e4b8c1d6f21'],
    },
  },
  { entity: 'breastfeed', data: { ...MOMENT, minutes: 15, side: 'left' } },
  { entity: 'mood_entry', data: { ...MOMENT, score: 4, note: 'Cheerful 🙂' } },
  {
    entity: 'symptom_entry',
    data: { ...MOMENT, symptoms: ['headache'], otherSymptom: '', severity: 2, note: '' },
  },
  {
    entity: 'medication',
    id: MEDICATION_ID,
    data: { name: 'Sapropterin', labelSetId: null, note: '', genericName: null },
  },
  {
    entity: 'prescription',
    data: { ...REVISION, medicationId: MEDICATION_ID, dose: 200, unit: 'mg' },
  },
  {
    entity: 'formula_plan',
    data: { ...REVISION, planId: MEDICATION_ID, portion: { foodId, grams, serving, snapshot } },
  },
  { entity: 'skipped_feed', data: { planId: MEDICATION_ID, localDate: DATE, localTime: '08:00' } },
  {
    entity: 'supply',
    data: {
      itemId: MEDICATION_ID,
      packageCount: 96,
      packageName: 'tablet',
      packageAmount: 100,
      unit: 'mg',
      countedOn: DATE,
      countedTime: '07:00',
      reorderDays: 7,
    },
  },
  {
    entity: 'med_dose',
    data: {
      medicationId: MEDICATION_ID,
      medicationName: 'Sapropterin',
      status: 'taken',
      amount: 200,
      unit: 'mg',
      takenAt: MOMENT.at,
      localDate: DATE,
      localTime: '08:00',
      scheduledOccurrence: { date: DATE, time: '08:00' },
    },
  },
  {
    entity: 'lab_result',
    data: {
      analyte: 'phenylalanine',
      value: 420,
      comparator: null,
      unit: 'µmol/L',
      collectedAt: DATE,
      rangeLow: 120,
      rangeHigh: 360,
      note: '',
      collectedTime: '07:15',
      enteredAt: MOMENT.at,
    },
  },
  { entity: 'pending_sample', data: { collectedAt: DATE, collectedTime: '07:15', note: 'Mailed' } },
  { entity: 'sample_schedule', data: { startDate: DATE, intervalDays: 7, time: '07:00' } },
  { entity: 'growth_measurement', data: { kind: 'weight', value: 21.4, measuredOn: DATE } },
  { entity: 'growth_reference', data: { sex: 'female' } },
  {
    entity: 'diagnosis',
    data: { code: 'E70.0', label: 'Classical phenylketonuria', diagnosedOn: null },
  },
  {
    entity: 'emergency_plan',
    data: {
      contacts: [{ label: 'Clinic', phone: '555 0100' }],
      instructions: 'Call first.',
      allergies: 'Latex',
    },
  },
  createStageEdit(NO_PROTEIN_STAGE),
  { entity: 'sick_day_event', data: { ...MOMENT, kind: 'start', stage: NO_PROTEIN_STAGE } },
  createCheckInEdit({ ...MOMENT, temperature: { value: 38.4, unit: '°C' }, vomitCount: 1 }),
  {
    entity: 'device_sample',
    data: { kind: 'steps', value: 9000, localDate: DATE, source: 'health_store' },
  },
];
