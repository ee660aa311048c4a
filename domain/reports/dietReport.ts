import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import { getIntakeDays, type IntakeDay } from '@/domain/nutrition/intakeSeries';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { listSickPeriods, type SickPeriod } from '@/domain/sickDays/periods';
import { getIntakeTrend, type IntakeTrend, listTrendNutrients } from '@/domain/trends/intakeTrend';
import type { LocalDate } from '@/types/dates';
import type { EntityData } from '@/types/records';
import { isInSpan } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';

import { createFormulaReport, type FormulaReport } from './formulaReport';
import type { ReportOptions, ReportRecords } from './reportTypes';

export interface DietReport {
  days: IntakeDay[];
  primary: IntakeTrend;
  /** `primary` is first. Amino acids are in milligrams, whatever the profile counts in. */
  trends: IntakeTrend[];
  /** In force today, which may be after the span. */
  currentTargets: ActiveTarget[];
  formula: FormulaReport;
  /** They have no amount, so they are in no total. */
  breastfeedsByDate: ReadonlyMap<LocalDate, readonly EntityData['breastfeed'][]>;
  sickPeriods: SickPeriod[];
}

/** Null when nothing was eaten in the span. A planned entry is not a log, so it is never read. */
export function createDietReport(
  records: ReportRecords,
  options: ReportOptions,
): DietReport | null {
  const { profile, span, today } = options;
  const days = getIntakeDays(records.food_log, records.targetSchedule, span.from, span.to);
  const breastfeeds = records.breastfeed.filter((feed) => isInSpan(feed.localDate, span));
  if (breastfeeds.length === 0 && days.every((day) => day.logs.length === 0)) return null;

  const currentTargets = getStandingTargets(records.targetSchedule, today);
  const [primaryNutrient, ...otherNutrients] = listTrendNutrients(days, profile.disorder);
  const nutrients = new Set([
    ...otherNutrients,
    ...currentTargets.map((target) => target.nutrient),
    'kcal',
  ]);
  const trendOptions = { span, today, exchangeUnits: [] };
  const primary = getIntakeTrend(days, primaryNutrient, trendOptions);
  const others = TARGET_NUTRIENTS.filter(
    (nutrient) => nutrient !== primaryNutrient && nutrients.has(nutrient),
  ).map((nutrient) => getIntakeTrend(days, nutrient, trendOptions));
  return {
    days,
    primary,
    currentTargets,
    trends: [primary, ...others],
    formula: createFormulaReport(records, options),
    breastfeedsByDate: groupBy(breastfeeds, (feed) => feed.localDate),
    sickPeriods: listSickPeriods(records.sick_day_event),
  };
}
