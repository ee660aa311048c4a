import { z } from 'zod';

import { mapAminoAcids } from '@/constants/nutrients';
import { createServingSchema, nameSchema } from '@/domain/nutrition/foodForms';
import { createGramsSchema } from '@/domain/nutrition/portionForm';
import { shortTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { AminoAcid, EntityData, Nutrient, Serving } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
  parseNumber,
} from '@/utils/parseNumber';

import { listLabelIssues } from './labelChecks';
import {
  createLabelComposition,
  type FoodLabel,
  type LabelEntry,
  needsZeroProteinAnswer,
  type SourceFood,
} from './labelComposition';

export type CustomFoodData = EntityData['custom_food'];

export const LABEL_BASES = ['serving', 'per100g'] as const;
export const ZERO_PROTEIN_ANSWERS = ['none', 'trace'] as const;
/** The label's own serving takes one of the record's entries. */
export const MAX_OTHER_SERVING_COUNT = API_LIMITS.maxServingsPerFood - 1;

export interface LabelFormInput extends Record<Nutrient, string> {
  name: string;
  brand: string;
  group: string | null;
  basis: (typeof LABEL_BASES)[number];
  servingGrams: string;
  servingLabel: string;
  zeroProtein: FoodLabel['zeroProtein'];
  isFormula: boolean;
  containsAspartame: boolean;
  otherServings: Record<keyof Serving, string>[];
}

interface LabelFormFields {
  name: string;
  brand: string;
  servingLabel?: string;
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

/** Reads the form as typed so far, without validating it. Missing numbers take neutral values. */
export function readLabelEntry(
  input: LabelFormInput,
  decimalSeparator: DecimalSeparator,
): LabelEntry {
  const parseText = (text: string): number | null => parseNumber(text, { decimalSeparator });
  return {
    basisGrams: (input.basis === 'serving' && parseText(input.servingGrams)) || 100,
    values: {
      kcal: parseText(input.kcal) ?? 0,
      protein: parseText(input.protein) ?? 0,
      ...mapAminoAcids((aminoAcid) => parseText(input[aminoAcid])),
    },
    zeroProtein: input.zeroProtein,
    group: input.group,
    isFormula: input.isFormula,
    containsAspartame: input.containsAspartame,
  };
}

/** The serving fields are hidden, and so unchecked, for values per 100 g. */
function createFieldsSchema(decimalSeparator: DecimalSeparator): z.ZodType<LabelFormFields> {
  const commonSchema = z.object({
    name: nameSchema,
    brand: shortTextSchema,
    protein: createNumberSchema({ decimalSeparator }),
    kcal: createNumberSchema({ decimalSeparator }),
    ...mapAminoAcids(() => createOptionalNumberSchema({ decimalSeparator })),
    otherServings: z.array(createServingSchema(decimalSeparator)).max(MAX_OTHER_SERVING_COUNT),
  });
  return z.discriminatedUnion('basis', [
    commonSchema.extend({ basis: z.literal('per100g') }),
    commonSchema.extend({
      basis: z.literal('serving'),
      servingGrams: createGramsSchema(decimalSeparator),
      servingLabel: shortTextSchema,
    }),
  ]);
}

export function createLabelFormSchema({
  decimalSeparator,
  restrictedAminoAcids,
  defaultServingLabel,
  source,
}: LabelFormOptions): z.ZodType<CustomFoodData, LabelFormInput> {
  const fieldsSchema = createFieldsSchema(decimalSeparator);

  // The raw input is kept so that saving and the live estimates read it with the same function.
  return z.custom<LabelFormInput>().transform((input, context) => {
    const fields = fieldsSchema.safeParse(input);
    if (!fields.success) {
      for (const { path, message } of fields.error.issues) {
        context.addIssue({ code: 'custom', path, message });
      }
      return z.NEVER;
    }

    const entry = readLabelEntry(input, decimalSeparator);
    for (const { field, message } of listLabelIssues(entry, restrictedAminoAcids)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    const { name, brand, servingLabel, otherServings } = fields.data;
    const labelServings =
      input.basis === 'serving'
        ? [{ label: servingLabel || defaultServingLabel, grams: entry.basisGrams }]
        : [];
    return {
      ...createLabelComposition(entry, source),
      name,
      brand: brand || null,
      group: entry.group,
      servings: [...labelServings, ...otherServings],
      label: {
        basisGrams: entry.basisGrams,
        values: entry.values,
        zeroProtein: needsZeroProteinAnswer(entry) ? entry.zeroProtein : null,
      },
      ingredients: [],
      finishedGrams: null,
    };
  });
}
