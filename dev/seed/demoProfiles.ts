/** One invented profile for each disorder. None of its numbers is a recommendation. */
import type { Disorder, EntityData, RecordEdit, Schemas } from '@/types/records';

import { createSampleDiagnoses } from './diagnoses';
import { createDietHistoryEdits, FORMULA_TIMES } from './diet';
import { createSampleCustomFoods, SAMPLE_FOODS } from './foods';
import { createSampleFormulaPlan, createSupplyEdit } from './formula';
import { createGrowthHistoryEdits } from './growth';
import { createLabHistoryEdits, createLabResultEdit } from './labs';
import { createMedicationHistoryEdits, createSampleMedication } from './medications';
import {
  createPlannedEntryEdit,
  createSamplePortion,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_PROFILE,
} from './sampleRecords';
import { createPastIllnessEdits } from './sickDays';
import { createDeviceHistoryEdits, createMoodHistoryEdits } from './trends';
import { createEmergencyPlanEdit, createSymptomHistoryEdits } from './wellbeing';

export interface DemoProfile {
  data: EntityData['profile'];
  edits: RecordEdit[];
}

interface ProfileOutline {
  profile: Omit<EntityData['profile'], 'disorder' | 'subtype'>;
  targets: RecordEdit[];
  portionFactor: number;
  medication: { name: string; dose: number; unit: string };
  lab: Pick<EntityData['lab_result'], 'analyte' | 'rangeLow' | 'rangeHigh'> & { values: number[] };
}

const BANANA_ID = '09040';
const LAB_INTERVAL_DAYS = 14;
const VISIT_DAYS_AGO = [20, 110, 200, 380, 560, 740];
const DEMO_SEXES = { HCU: 'male', MSUD: 'male', TYR: 'female', OA: 'male', UCD: 'female' } as const;

const DEMO_SUBTYPES: Partial<Record<Disorder, string>> = { TYR: 'tyr1', OA: 'pa', UCD: 'otc' };

const OUTLINES: Record<Exclude<Schemas['Disorder'], 'PKU'>, ProfileOutline> = {
  HCU: {
    profile: { displayName: 'Sam', birthDate: '1994-08-03', relationship: 'self' },
    targets: [createTargetEdit('met', 190), createTargetEdit('kcal', 2700, { kind: 'limit' })],
    portionFactor: 2,
    medication: { name: 'Betaine', dose: 3, unit: 'g' },
    lab: { analyte: 'homocysteine', rangeLow: null, rangeHigh: 100, values: [74, 88, 112, 95, 81] },
  },
  MSUD: {
    profile: { displayName: 'Leo', birthDate: '2021-11-20', relationship: 'dependent' },
    targets: [
      createTargetEdit('leu', 450),
      createTargetEdit('ile', 300),
      createTargetEdit('val', 400),
      createTargetEdit('kcal', 1200),
    ],
    portionFactor: 1,
    medication: { name: 'Valine', dose: 100, unit: 'mg' },
    lab: { analyte: 'leucine', rangeLow: 75, rangeHigh: 300, values: [180, 240, 330, 210, 160] },
  },
  TYR: {
    profile: { displayName: 'Noor', birthDate: '2016-02-14', relationship: 'dependent' },
    targets: [
      createTargetEdit('phe', 450),
      createTargetEdit('protein', 14),
      createTargetEdit('kcal', 1800),
    ],
    portionFactor: 1.5,
    medication: { name: 'Nitisinone', dose: 20, unit: 'mg' },
    lab: { analyte: 'tyrosine', rangeLow: null, rangeHigh: 500, values: [410, 455, 380, 520, 430] },
  },
  OA: {
    profile: { displayName: 'Theo', birthDate: '2018-06-09', relationship: 'dependent' },
    targets: [
      createTargetEdit('protein', 13),
      createTargetEdit('val', 520),
      createTargetEdit('kcal', 1600),
    ],
    portionFactor: 1.4,
    medication: { name: 'Levocarnitine', dose: 10, unit: 'mL' },
    lab: { analyte: 'free_carnitine', rangeLow: 25, rangeHigh: 55, values: [38, 31, 22, 35, 41] },
  },
  UCD: {
    profile: { displayName: 'Ada', birthDate: '2012-09-27', relationship: 'dependent' },
    targets: [
      createTargetEdit('protein', 16, { includesFormula: true }),
      createTargetEdit('kcal', 2000),
    ],
    portionFactor: 1.7,
    medication: { name: 'Glycerol phenylbutyrate', dose: 3, unit: 'mL' },
    lab: { analyte: 'ammonia', rangeLow: null, rangeHigh: 35, values: [28, 31, 52, 30, 26] },
  },
};

function createPkuProfile(dayCount: number): DemoProfile {
  const formula = SAMPLE_FOODS.formulaMix;
  const plan = createSampleFormulaPlan(
    createSamplePortion(formula, 270),
    [FORMULA_TIMES.breakfast, FORMULA_TIMES.dinner],
    getDateDaysAgo(dayCount - 1),
  );
  return {
    data: SAMPLE_PROFILE,
    edits: [
      createTargetEdit('phe', 300),
      createTargetEdit('protein', 9),
      createTargetEdit('kcal', 1500),
      createTargetEdit('formula_protein', 30),
      ...createSampleCustomFoods(),
      { entity: 'favorite_food', data: { foodId: formula.id } },
      plan.edit,
      createSupplyEdit(SAMPLE_FOODS.formulaPowder.id, {
        packageCount: 27,
        packageName: 'packet',
        packageAmount: 25,
        unit: 'g',
      }),
      ...createDietHistoryEdits({ portionFactor: 1, formulaPlan: plan }, dayCount),
      ...createMedicationHistoryEdits(),
      ...createLabHistoryEdits(),
      ...createGrowthHistoryEdits({ ...SAMPLE_PROFILE, sex: 'female' }, VISIT_DAYS_AGO),
      ...createSampleDiagnoses(),
      ...createMoodHistoryEdits(dayCount),
      ...createSymptomHistoryEdits(),
      ...createDeviceHistoryEdits(dayCount),
      createEmergencyPlanEdit(),
      createPlannedEntryEdit(BANANA_ID, 100, 'lunch', getDateDaysAgo(-1)),
    ],
  };
}

export function createDemoProfile(disorder: Schemas['Disorder'], dayCount: number): DemoProfile {
  if (disorder === 'PKU') return createPkuProfile(dayCount);

  const { profile, targets, portionFactor, medication, lab } = OUTLINES[disorder];
  const { name, ...terms } = medication;
  const { values, ...labFields } = lab;
  const sampleMedication = createSampleMedication(name, {
    ...terms,
    effectiveFrom: getDateDaysAgo(dayCount),
  });
  return {
    data: { ...profile, disorder, subtype: DEMO_SUBTYPES[disorder] ?? null },
    edits: [
      ...targets,
      ...createDietHistoryEdits({ portionFactor }, dayCount),
      ...createGrowthHistoryEdits({ ...profile, sex: DEMO_SEXES[disorder] }, VISIT_DAYS_AGO),
      ...sampleMedication.edits,
      ...Array.from({ length: dayCount }, (_, index) =>
        sampleMedication.createDoseEdit(getDateDaysAgo(index + 1), '08:00'),
      ),
      ...values.map((value, index) =>
        createLabResultEdit(value, 2 + index * LAB_INTERVAL_DAYS, labFields),
      ),
      ...createMoodHistoryEdits(dayCount),
      ...(disorder === 'MSUD' ? createPastIllnessEdits() : []),
    ],
  };
}
