import { z } from 'zod';

import { DISORDER_RULES } from '@/constants/disorders';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import { timesSchema } from '@/domain/medications/scheduleForm';
import { isRestrictedNutrient } from '@/domain/nutrition/contribution';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { getAmountRules } from '@/domain/profiles/targetRules';
import { createRequiredTextSchema, instructionsSchema } from '@/domain/textSchemas';
import type { Disorder, Portion, TargetNutrient } from '@/types/records';
import { parseNested } from '@/utils/parseNested';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';

import type { StageData, StageFeed } from './periods';

export type StageTerms = Omit<StageData, 'createdAt'>;

export interface StageFormValues {
  name: string;
  /** Blank keeps the standing target. */
  targets: { nutrient: TargetNutrient; amount: string }[];
  includesFormula: boolean | null;
  feeds: StageFeed[];
  instructions: string;
}

interface StageFormContext {
  stage: StageTerms | undefined;
  standingTargets: readonly ActiveTarget[];
  disorder: Disorder;
  decimalSeparator: DecimalSeparator;
}

/** A sick-day letter sets these whatever the usual prescription has. */
const LETTER_NUTRIENTS: readonly TargetNutrient[] = ['protein', 'formula_protein', 'kcal', 'fluid'];

/** A new stage is blank: every number comes from the clinic's letter. */
export function createStageFormValues({
  stage,
  standingTargets,
  disorder,
  decimalSeparator,
}: StageFormContext): StageFormValues {
  const knownTargets = [...(stage?.targets ?? []), ...standingTargets];
  const { requiredAminoAcids, asksIncludesFormula } = DISORDER_RULES[disorder];
  const nutrients = [
    ...knownTargets.map((target) => target.nutrient),
    ...requiredAminoAcids,
    ...LETTER_NUTRIENTS,
  ];
  const offeredNutrients = TARGET_NUTRIENTS.filter((nutrient) => nutrients.includes(nutrient));
  const aminoAcids = offeredNutrients.filter((nutrient) => !LETTER_NUTRIENTS.includes(nutrient));

  function formatAmount(nutrient: TargetNutrient): string {
    const target = stage?.targets.find((candidate) => candidate.nutrient === nutrient);
    return formatNumberInput(target?.dailyLimit ?? null, decimalSeparator);
  }

  return {
    name: stage?.name ?? '',
    targets: [...aminoAcids, ...LETTER_NUTRIENTS].map((nutrient) => ({
      nutrient,
      amount: formatAmount(nutrient),
    })),
    includesFormula:
      knownTargets.find((target) => target.nutrient === 'protein')?.includesFormula ??
      (asksIncludesFormula ? null : false),
    feeds: stage?.feeds ?? [],
    instructions: stage?.instructions ?? '',
  };
}

/** In illness, energy, formula and fluid are always something to reach. */
export function getStageTargetKind(
  nutrient: TargetNutrient,
  standingTargets: readonly ActiveTarget[],
): ActiveTarget['kind'] {
  if (!isRestrictedNutrient(nutrient)) return 'goal';
  return standingTargets.find((target) => target.nutrient === nutrient)?.kind ?? 'limit';
}

export function createStageSchema({
  standingTargets,
  decimalSeparator,
}: StageFormContext): z.ZodType<StageTerms, StageFormValues> {
  const targetSchema = z
    .object({ nutrient: z.enum(TARGET_NUTRIENTS), amount: z.string() })
    .transform(({ nutrient, amount }, context) => {
      const schema = createOptionalNumberSchema(getAmountRules(nutrient, decimalSeparator));
      const dailyLimit = parseNested(schema, ['amount', amount], context);
      return typeof dailyLimit === 'number' ? [{ nutrient, dailyLimit }] : [];
    });

  return z
    .object({
      name: createRequiredTextSchema('sickDays:errors.noName'),
      targets: z.array(targetSchema).transform((targets) => targets.flat()),
      includesFormula: z.boolean().nullable(),
      feeds: z.array(
        z.object({ id: z.string(), portion: z.custom<Portion>(), times: timesSchema }),
      ),
      instructions: instructionsSchema,
    })
    .refine(
      ({ targets, includesFormula }) =>
        includesFormula !== null || targets.every(({ nutrient }) => nutrient !== 'protein'),
      { path: ['includesFormula'], message: 'errors:chooseOne' },
    )
    .refine(
      ({ targets, feeds, instructions }) => targets.length + feeds.length + instructions.length > 0,
      {
        path: ['instructions'],
        message: 'sickDays:errors.emptyStage',
      },
    )
    .transform(({ targets, includesFormula, ...terms }) => ({
      ...terms,
      targets: targets.map((target) => ({
        ...target,
        kind: getStageTargetKind(target.nutrient, standingTargets),
        includesFormula: target.nutrient === 'protein' && includesFormula === true,
      })),
    }));
}
