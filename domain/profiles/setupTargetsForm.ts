import { z } from 'zod';

import { DISORDER_RULES } from '@/constants/disorders';
import { mapAminoAcids } from '@/constants/nutrients';
import type { TargetData } from '@/domain/nutrition/targets';
import type { LocalDate } from '@/types/dates';
import type { AminoAcid, Disorder, TargetKind, TargetNutrient } from '@/types/records';
import { createOptionalNumberSchema, type DecimalSeparator } from '@/utils/parseNumber';

import { getAmountRules, getDefaultKind, type Patient, TARGET_KINDS } from './targetRules';

export interface SetupTargetsValues {
  amounts: Record<TargetNutrient, string>;
  calorieKind: TargetKind;
  includesFormula: boolean | null;
}

/** Every amount starts blank: the app never suggests a limit. */
export function createSetupTargetsValues(patient: Patient, today: LocalDate): SetupTargetsValues {
  return {
    amounts: {
      ...mapAminoAcids(() => ''),
      protein: '',
      kcal: '',
      formula_protein: '',
      fluid: '',
      phe_tyr: '',
    },
    calorieKind: getDefaultKind('kcal', patient, today),
    includesFormula: null,
  };
}

function listSetupAminoAcids(disorder: Disorder): AminoAcid[] {
  const { requiredAminoAcids, optionalAminoAcids } = DISORDER_RULES[disorder];
  return [...requiredAminoAcids, ...optionalAminoAcids];
}

/** A disorder without a required amino acid limit is managed by protein. */
export function listRequiredNutrients(disorder: Disorder): readonly TargetNutrient[] {
  const { requiredAminoAcids } = DISORDER_RULES[disorder];
  return requiredAminoAcids.length > 0 ? requiredAminoAcids : ['protein'];
}

/** Outputs a target from `today` for each amount that the disorder asks for and is not blank. */
export function createSetupTargetsSchema(
  patient: Patient,
  today: LocalDate,
  decimalSeparator: DecimalSeparator,
): z.ZodType<TargetData[], SetupTargetsValues> {
  const { disorder } = patient;
  const { asksIncludesFormula } = DISORDER_RULES[disorder];
  const nutrients: TargetNutrient[] = [
    ...listSetupAminoAcids(disorder),
    'protein',
    'kcal',
    'formula_protein',
  ];

  function createAmountSchema(nutrient: TargetNutrient): z.ZodType<number | null, string> {
    // Text typed for a previously chosen disorder stays in the form, and is ignored.
    if (!nutrients.includes(nutrient)) return z.string().transform(() => null);
    const isRequired = listRequiredNutrients(disorder).includes(nutrient);
    return createOptionalNumberSchema(getAmountRules(nutrient, decimalSeparator)).refine(
      (amount) => !isRequired || amount !== null,
      'account:setup.amountRequired',
    );
  }

  return z
    .object({
      amounts: z.object({
        ...mapAminoAcids(createAmountSchema),
        protein: createAmountSchema('protein'),
        kcal: createAmountSchema('kcal'),
        fluid: createAmountSchema('fluid'),
        phe_tyr: createAmountSchema('phe_tyr'),
        formula_protein: createAmountSchema('formula_protein'),
      }),
      calorieKind: z.enum(TARGET_KINDS),
      includesFormula: z
        .boolean()
        .nullable()
        .refine((answer) => !asksIncludesFormula || answer !== null, 'errors:chooseOne'),
    })
    .transform(({ amounts, calorieKind, includesFormula }) =>
      nutrients
        .filter((nutrient) => amounts[nutrient] !== null)
        .map((nutrient) => ({
          nutrient,
          dailyLimit: amounts[nutrient],
          kind: nutrient === 'kcal' ? calorieKind : getDefaultKind(nutrient, patient, today),
          includesFormula:
            nutrient === 'protein' && asksIncludesFormula && includesFormula === true,
          effectiveFrom: today,
          dailyMinimum: null,
          isInitial: true,
        })),
    );
}
