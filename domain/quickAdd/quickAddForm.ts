import { z } from 'zod';

import { listAminoAcids } from '@/constants/nutrients';
import { checkRange } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { shortTextSchema } from '@/domain/textSchemas';
import type { TargetNutrient } from '@/types/records';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';
import { MILLIGRAMS_PER_GRAM } from '@/utils/units';

import type { QuickTotal } from './quickAddPortion';

export type TotalField = 'exchanges' | 'aminoAcid' | 'protein';

/** At most one of the total's fields holds text. */
export type QuickAddInput = Record<TotalField | 'name' | 'kcal', string>;

export interface QuickAddOptions {
  decimalSeparator: DecimalSeparator;
  primaryNutrient: TargetNutrient;
  /** In the unit of `primaryNutrient`. */
  exchangeSize: number | null;
}

export const TOTAL_SYNTAXES = {
  exchanges: { unit: 'exchange', allowsFraction: true },
  aminoAcid: { unit: 'mg' },
  protein: { unit: 'g' },
} as const;

const MAX_TOTALS = { exchanges: 200, aminoAcid: 20_000, protein: 200, kcal: 10_000 };
const USUAL_PROTEIN_GRAMS = { min: 0, max: 40 };
const USUAL_MILLIGRAMS = { min: 1, max: 2000 };

/** The ways in which the profile can give a total, its own way first. */
export function listTotalFields({ primaryNutrient, exchangeSize }: QuickAddOptions): TotalField[] {
  return [
    ...(exchangeSize ? (['exchanges'] as const) : []),
    ...(listAminoAcids(primaryNutrient).length > 0 ? (['aminoAcid'] as const) : []),
    'protein',
  ];
}

export function createQuickAddSchema(
  options: QuickAddOptions,
): z.ZodType<QuickTotal & { name: string }, QuickAddInput> {
  const { decimalSeparator, primaryNutrient, exchangeSize } = options;
  const createTotalSchema = (field: TotalField): z.ZodType<number | null, string> =>
    createOptionalNumberSchema({
      decimalSeparator,
      max: MAX_TOTALS[field],
      ...TOTAL_SYNTAXES[field],
    });

  return z
    .object({
      name: shortTextSchema,
      exchanges: createTotalSchema('exchanges'),
      aminoAcid: createTotalSchema('aminoAcid'),
      protein: createTotalSchema('protein'),
      kcal: createOptionalNumberSchema({ decimalSeparator, unit: 'kcal', max: MAX_TOTALS.kcal }),
    })
    .transform(({ exchanges, aminoAcid, protein, ...details }, context) => {
      if (protein !== null) return { ...details, nutrient: 'protein' as const, value: protein };
      const value = exchanges !== null && exchangeSize ? exchanges * exchangeSize : aminoAcid;
      if (value !== null) return { ...details, nutrient: primaryNutrient, value };
      const path = listTotalFields(options).slice(0, 1);
      context.addIssue({ code: 'custom', path, message: 'nutrition:number.required' });
      return z.NEVER;
    });
}

export function createQuickAddInput(
  name: string,
  total: QuickTotal | null,
  { decimalSeparator }: QuickAddOptions,
): QuickAddInput {
  const formatInput = (value: number | null): string => formatNumberInput(value, decimalSeparator);
  return {
    name,
    exchanges: '',
    aminoAcid: total && total.nutrient !== 'protein' ? formatInput(total.value) : '',
    protein: total?.nutrient === 'protein' ? formatInput(total.value) : '',
    kcal: formatInput(total?.kcal ?? null),
  };
}

/** `subject` is the translated name of the total's nutrient. */
export function checkQuickTotal({ nutrient, value }: QuickTotal, subject: string): AnomalyCheck {
  if (value === 0) return null;
  const [unit, range, otherUnit] =
    nutrient === 'protein'
      ? ['g', USUAL_PROTEIN_GRAMS, { unit: 'mg', factor: 1 / MILLIGRAMS_PER_GRAM }]
      : ['mg', USUAL_MILLIGRAMS, { unit: 'g', factor: MILLIGRAMS_PER_GRAM }];
  return checkRange({ subject, value, unit, range, otherUnits: [otherUnit] });
}
