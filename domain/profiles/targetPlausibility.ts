import { NUTRIENT_UNITS, type NutrientUnit } from '@/constants/nutrients';
import { checkJump, checkRange } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import type { TargetNutrient } from '@/types/records';

type UnitRule = Pick<Parameters<typeof checkRange>[0], 'range' | 'otherUnits'>;

/** Wide enough for a newborn and for an adult with a mild form. They are never shown. */
const DAILY_AMOUNT_RULES: Record<NutrientUnit, UnitRule> = {
  mg: { range: { min: 30, max: 6000 }, otherUnits: [{ unit: 'g', factor: 1000 }] },
  g: { range: { min: 1, max: 150 }, otherUnits: [{ unit: 'mg', factor: 0.001 }] },
  kcal: { range: { min: 150, max: 5000 }, otherUnits: [{ unit: 'kJ', factor: 1 / 4.184 }] },
  mL: {
    range: { min: 100, max: 6000 },
    otherUnits: [
      { unit: 'L', factor: 1000 },
      { unit: 'fl oz', factor: 29.57 },
    ],
  },
};

const EXCHANGE_SIZE_RANGES = { protein: { min: 0.25, max: 10 }, aminoAcid: { min: 5, max: 300 } };
const MAX_FREE_PER_100G = { protein: 2, aminoAcid: 200 };

interface NamedAmount {
  /** The nutrient's translated name. */
  subject: string;
  nutrient: TargetNutrient;
  value: number;
}

/** A target of 0 is a real prescription, and is not questioned. */
export function checkDailyAmount(
  { subject, nutrient, value }: NamedAmount,
  previous?: number | null,
): AnomalyCheck {
  if (value === 0 || value === previous) return null;
  const quantity = { subject, value, unit: NUTRIENT_UNITS[nutrient] };
  return (
    checkRange({ ...quantity, ...DAILY_AMOUNT_RULES[quantity.unit] }) ??
    checkJump({ ...quantity, previous })
  );
}

export function checkExchangeSize({ subject, nutrient, value }: NamedAmount): AnomalyCheck {
  const range = EXCHANGE_SIZE_RANGES[nutrient === 'protein' ? 'protein' : 'aminoAcid'];
  return checkRange({ subject, value, unit: NUTRIENT_UNITS[nutrient], range });
}

/** A threshold that is too high would silently leave real protein uncounted. */
export function checkFreeFoodThreshold({ subject, nutrient, value }: NamedAmount): AnomalyCheck {
  const range = {
    min: 0,
    max: MAX_FREE_PER_100G[nutrient === 'protein' ? 'protein' : 'aminoAcid'],
  };
  return checkRange({ subject, value, unit: NUTRIENT_UNITS[nutrient], range });
}
