import { z } from 'zod';

import { mapAminoAcids } from '@/constants/nutrients';
import { createServingSchema, nameSchema } from '@/domain/nutrition/foodForms';
import { createGramsSchema } from '@/domain/nutrition/portionForm';
import { SCOOP_LABEL } from '@/domain/nutrition/portionUnits';
import { shortTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { AminoAcid, EntityData, Nutrient, Serving } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
  type NumberRules,
} from '@/utils/parseNumber';

import { listLabelIssues } from './labelChecks';
import {
  createLabelComposition,
  getLabelMeasure,
  type LabelEntry,
  needsZeroProteinAnswer,
  type SourceFood,
} from './labelComposition';
import {
  getBasisUnit,
  getNutrientSyntax,
  getServingUnit,
  type LabelFormInput,
  readBasisGrams,
  readLabelEntry,
} from './labelInput';
import { type EditedServing, listServingRenames } from './servingRenames';

export type CustomFoodData = EntityData['custom_food'];

type FoodDetails = Pick<CustomFoodData, 'name' | 'brand' | 'servings'>;

export const ZERO_PROTEIN_ANSWERS = ['none', 'trace'] as const;
/** The label's own serving and the scoop take two of the record's entries. */
export const MAX_OTHER_SERVING_COUNT = API_LIMITS.maxServingsPerFood - 2;

interface LabelFormFields {
  name: string;
  brand: string;
  servingLabel: string;
  scoopGrams: number | null;
  otherServings: Serving[];
}

export interface LabelFormOptions {
  decimalSeparator: DecimalSeparator;
  /** A medical formula must have these typed. */
  restrictedAminoAcids: readonly AminoAcid[];
  /** Names the label's serving when `servingLabel` is blank. */
  defaultServingLabel: string;
  source?: SourceFood;
}

/** The food that a label describes. `listLabelIssues` says whether the server would accept it. */
export function createLabelFood(
  entry: LabelEntry,
  details: FoodDetails,
  source?: SourceFood,
): CustomFoodData {
  const { basisGrams, basisUnit, values, boundedNutrients } = entry;
  const zeroProtein = needsZeroProteinAnswer(entry) ? entry.zeroProtein : null;
  return {
    ...createLabelComposition(entry, source),
    ...details,
    group: entry.group,
    label: { basisGrams, basisUnit, values, boundedNutrients, zeroProtein },
    ingredients: [],
    finishedGrams: null,
    finishedMilliliters: null,
    servingRenames: [],
  };
}

export function hasServingFields(input: LabelFormInput): boolean {
  return input.basis === 'serving' || input.hasSavedServing;
}

/** Only a powder is scooped. */
export function hasScoopField(input: LabelFormInput): boolean {
  return getBasisUnit(input) === 'g' && (input.isFormula || input.scoopGrams !== '');
}

/** The unit of the other servings' sizes. */
export function getSizeUnit(input: LabelFormInput, source?: SourceFood): 'g' | 'mL' {
  return getLabelMeasure(getBasisUnit(input), source).isWeightNominal ? 'mL' : 'g';
}

/** A hidden field is not checked. */
function createFieldsSchema(
  input: LabelFormInput,
  { decimalSeparator, source }: LabelFormOptions,
): z.ZodType<LabelFormFields> {
  const getRules = (nutrient: Nutrient): NumberRules => ({
    decimalSeparator,
    ...getNutrientSyntax(nutrient),
  });
  const hiddenSchema = z.unknown().transform(() => null);
  const needsServing =
    input.basis === 'serving' || (input.hasSavedServing && input.servingGrams.trim() !== '');
  const needsScoop = hasScoopField(input) && input.scoopGrams.trim() !== '';
  const servingSchema = createServingSchema(decimalSeparator, getSizeUnit(input, source));
  return z.object({
    name: nameSchema,
    brand: shortTextSchema,
    servingGrams: needsServing
      ? createGramsSchema(decimalSeparator, getServingUnit(input))
      : hiddenSchema,
    servingLabel: needsServing ? shortTextSchema : z.string(),
    protein: createNumberSchema(getRules('protein')),
    kcal: createOptionalNumberSchema(getRules('kcal')),
    ...mapAminoAcids((aminoAcid) => createOptionalNumberSchema(getRules(aminoAcid))),
    scoopGrams: needsScoop ? createGramsSchema(decimalSeparator) : hiddenSchema,
    otherServings: z.array(servingSchema).max(MAX_OTHER_SERVING_COUNT),
  });
}

function listServings(
  input: LabelFormInput,
  { servingLabel, scoopGrams, otherServings }: LabelFormFields,
  { decimalSeparator, defaultServingLabel, source }: LabelFormOptions,
): EditedServing[] {
  const grams =
    hasServingFields(input) &&
    readBasisGrams({ ...input, basis: 'serving' }, decimalSeparator, source);
  return [
    ...(grams
      ? [{ label: servingLabel || defaultServingLabel, grams, savedLabel: input.savedServingLabel }]
      : []),
    ...(scoopGrams ? [{ label: SCOOP_LABEL, grams: scoopGrams }] : []),
    ...otherServings.map((serving, index) => ({
      ...serving,
      savedLabel: input.otherServings[index]?.savedLabel,
    })),
  ];
}

export function createLabelFormSchema(
  options: LabelFormOptions,
): z.ZodType<CustomFoodData, LabelFormInput> {
  const { decimalSeparator, restrictedAminoAcids, source } = options;

  // The raw input is kept so that saving and the live estimates read it with the same function.
  return z.custom<LabelFormInput>().transform((input, context) => {
    const fields = createFieldsSchema(input, options).safeParse(input);
    if (!fields.success) {
      for (const { path, message } of fields.error.issues) {
        context.addIssue({ code: 'custom', path, message });
      }
      return z.NEVER;
    }

    const entry = readLabelEntry(input, decimalSeparator, source);
    for (const { field, message } of listLabelIssues(entry, restrictedAminoAcids)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    const { name, brand } = fields.data;
    const editedServings = listServings(input, fields.data, options);
    const servings = editedServings.map(({ label, grams }) => ({ label, grams }));
    return {
      ...createLabelFood(entry, { name, brand: brand || null, servings }, source),
      servingRenames: listServingRenames(editedServings, source?.servingRenames ?? []),
    };
  });
}
