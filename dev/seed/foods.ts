/** Invented custom foods, built through the app's own form schemas. */
import { createInstance } from 'i18next';

import { createLabelFormSchema, type CustomFoodData } from '@/domain/customFoods/labelForm';
import { createBlankLabelInput } from '@/domain/customFoods/labelFormDefaults';
import type { LabelFormInput } from '@/domain/customFoods/labelInput';
import {
  createBlankMixInput,
  createMixFormSchema,
  type MixFormInput,
} from '@/domain/customFoods/mixForm';
import customFoods from '@/locales/en/customFoods.json';
import type { RecordEdit } from '@/types/records';

import { createSamplePortion } from './sampleRecords';

/** Accepted by `createFoodLogEdit`. */
export type SampleFood = CustomFoodData & { id: string; description: string };

const LIBRARY_IDS = {
  water: '14411',
  sugar: '19335',
  oil: '04582',
  carrot: '11124',
  onion: '11282',
  tomato: '11529',
};

const i18n = createInstance();
void i18n.init({ lng: 'en', resources: { en: { customFoods } }, initAsync: false });
const t = i18n.getFixedT('en', 'customFoods');

export function createLabelFood(id: string, input: Partial<LabelFormInput>): SampleFood {
  const data = createLabelFormSchema({
    decimalSeparator: '.',
    restrictedAminoAcids: [],
    defaultServingLabel: t('label.defaultServingLabel'),
  }).parse({ ...createBlankLabelInput(''), ...input });
  return { ...data, id, description: data.brand ?? '' };
}

export function createMixFood(id: string, input: Partial<MixFormInput>): SampleFood {
  const data = createMixFormSchema('.', t).parse({ ...createBlankMixInput(''), ...input });
  return { ...data, id, description: '' };
}

export function createSampleFoodEdit(food: SampleFood): RecordEdit {
  const { id, description: _description, ...data } = food;
  return { entity: 'custom_food', id, data };
}

const formulaPowder = createLabelFood('3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f01', {
  name: 'PKU formula powder',
  servingGrams: '25',
  servingLabel: '1 sachet',
  protein: '10',
  kcal: '95',
  phe: '0',
  leu: '1290',
  met: '210',
  ile: '760',
  lys: '880',
  val: '830',
  isFormula: true,
});

export const SAMPLE_FOODS = {
  formulaPowder,
  formulaMix: createMixFood('3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f02', {
    name: 'Day’s formula',
    ingredients: [
      createSamplePortion(formulaPowder, 75),
      createSamplePortion(LIBRARY_IDS.sugar, 15),
      createSamplePortion(LIBRARY_IDS.water, 450),
    ],
    servingCount: '3',
  }),
  pasta: createLabelFood('3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f03', {
    name: 'Low-protein pasta',
    brand: 'Meadow Mill',
    group: '2000',
    basis: 'per100g',
    protein: '0.4',
    kcal: '355',
    phe: '14',
    otherServings: [{ label: '1 cup, dry', grams: '60' }],
  }),
  crackers: createLabelFood('3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f04', {
    name: 'Rice crackers',
    servingGrams: '28',
    servingLabel: '16 crackers',
    protein: '1',
    kcal: '120',
  }),
  soup: createMixFood('3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f05', {
    name: 'Vegetable soup',
    ingredients: [
      createSamplePortion(LIBRARY_IDS.carrot, 200),
      createSamplePortion(LIBRARY_IDS.onion, 110),
      createSamplePortion(LIBRARY_IDS.tomato, 250),
      createSamplePortion(LIBRARY_IDS.oil, 14),
      createSamplePortion(LIBRARY_IDS.water, 500),
    ],
    finishedGrams: '880',
    servingCount: '4',
  }),
};

export function createSampleCustomFoods(): RecordEdit[] {
  return Object.values(SAMPLE_FOODS).map(createSampleFoodEdit);
}
