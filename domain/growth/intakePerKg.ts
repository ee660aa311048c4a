import { listAminoAcids } from '@/constants/nutrients';
import { type Amount, sumAmounts } from '@/domain/nutrition/amounts';
import type { IntakeNutrient } from '@/domain/nutrition/contribution';
import {
  getIntakeSeries,
  hasFormulaIntake,
  type IntakeDay,
  type IntakePoint,
} from '@/domain/nutrition/intakeSeries';
import { isAveraged } from '@/domain/nutrition/intakeSummary';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

import type { GrowthData } from './growthTypes';
import { findMeasurementOn } from './measurements';

export interface PerKg {
  /** The mean of the days' amounts, each divided by that day's weight. */
  amount: Amount;
  /** The weights that were used, oldest first. Never empty. */
  weights: GrowthData[];
}

export interface NutrientPerKg extends PerKg {
  /** Here `protein` is the total of natural and formula protein. */
  nutrient: IntakeNutrient;
  points: IntakePoint[];
}

/** Three significant digits at most, and no more than two decimals. */
export function roundPerKg(value: number): number {
  return roundDecimal(value, value >= 50 ? 0 : value >= 5 ? 1 : 2);
}

/**
 * Over the days that the average intake covers, each by the weight on or nearest before it. Null
 * when no such day has a weight. `weights` are oldest first.
 */
export function getAveragePerKg(
  points: readonly IntakePoint[],
  weights: readonly GrowthData[],
  unfinishedDate: LocalDate,
): PerKg | null {
  const usedWeights = new Set<GrowthData>();
  const amounts: Amount[] = [];
  for (const point of points) {
    const amount = point.comparableAmount;
    if (!amount || point.date === unfinishedDate || !isAveraged(point)) continue;
    const weight = findMeasurementOn(weights, point.date);
    if (!weight) continue;
    usedWeights.add(weight);
    amounts.push({ ...amount, value: amount.value / weight.value });
  }
  if (amounts.length === 0) return null;
  const total = sumAmounts(amounts);
  const value = roundPerKg(total.value / amounts.length);
  return { amount: { ...total, value, estimatedValue: 0 }, weights: [...usedWeights] };
}

/** The limited amino acid, protein (apart and together where formula is taken), and energy. */
export function listIntakePerKg(
  days: readonly IntakeDay[],
  primaryNutrient: TargetNutrient,
  weights: readonly GrowthData[],
  today: LocalDate,
): NutrientPerKg[] {
  const nutrients: IntakeNutrient[] = [
    ...(listAminoAcids(primaryNutrient).length > 0 ? [primaryNutrient] : []),
    ...(hasFormulaIntake(days) ? (['natural_protein', 'formula_protein'] as const) : []),
    'protein',
    'kcal',
  ];
  return nutrients.flatMap((nutrient) => {
    const isNatural = nutrient === 'natural_protein';
    const points = getIntakeSeries(days, isNatural ? 'protein' : nutrient, !isNatural);
    const perKg = getAveragePerKg(points, weights, today);
    return perKg ? { nutrient, points, ...perKg } : [];
  });
}
