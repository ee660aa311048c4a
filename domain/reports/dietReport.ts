import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import { getIntakeDays, type IntakeDay } from '@/domain/nutrition/intakeSeries';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { getIntakeTrend, type IntakeTrend, listTrendNutrients } from '@/domain/trends/intakeTrend';

import type { ReportOptions, ReportRecords } from './reportTypes';

export interface DietReport {
  days: IntakeDay[];
  primary: IntakeTrend;
  /** `primary` is first. Amino acids are in milligrams, whatever the profile counts in. */
  trends: IntakeTrend[];
  /** The standing prescription of today, which may be after the span. */
  currentTargets: ActiveTarget[];
}

/** Null when no food was logged in the span. */
export function createDietReport(
  { food_log: logs, targetSchedule }: ReportRecords,
  { profile, span, today }: ReportOptions,
): DietReport | null {
  const days = getIntakeDays(logs, targetSchedule, span.from, span.to);
  const currentTargets = getStandingTargets(targetSchedule, today);
  const nutrients = new Set([
    ...listTrendNutrients(days, profile.disorder),
    ...currentTargets.map((target) => target.nutrient),
    'kcal' as const,
  ]);
  const [primaryNutrient] = nutrients;
  if (!primaryNutrient || days.every((day) => day.logs.length === 0)) return null;

  const trendOptions = { span, today, exchangeUnits: [] };
  const primary = getIntakeTrend(days, primaryNutrient, trendOptions);
  const others = TARGET_NUTRIENTS.filter(
    (nutrient) => nutrient !== primaryNutrient && nutrients.has(nutrient),
  ).map((nutrient) => getIntakeTrend(days, nutrient, trendOptions));
  return { days, primary, trends: [primary, ...others], currentTargets };
}
