import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { ChartData, ChartPoint, ChartTone, TargetSpan } from '@/domain/charts/chartTypes';
import { getExchangeSize } from '@/domain/nutrition/exchanges';
import {
  findLatestTarget,
  getIntakeSeries,
  hasFormulaIntake,
  type IntakeDay,
  type IntakePoint,
} from '@/domain/nutrition/intakeSeries';
import { type IntakeSummary, summarizeIntake } from '@/domain/nutrition/intakeSummary';
import { type ActiveTarget, getPrimaryNutrient } from '@/domain/nutrition/targets';
import type { Band } from '@/domain/nutrition/targetStatus';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { Disorder, EntityData, TargetNutrient } from '@/types/records';

const BAND_TONES: Record<Band, ChartTone> = {
  within: 'within',
  near: 'near',
  over: 'above',
  toGo: 'neutral',
  reached: 'neutral',
};

export interface IntakeTrend {
  nutrient: TargetNutrient;
  /** One for each date of the span, gaps included. */
  points: IntakePoint[];
  summary: IntakeSummary;
  /** The last prescription in the span. It decides whether protein's average includes formula. */
  latestTarget: ActiveTarget | null;
  /** In exchanges when the profile counts the nutrient in them, else in its own unit. */
  chart: ChartData;
}

interface IntakeTrendOptions {
  span: DateSpan;
  today: LocalDate;
  exchangeUnits: readonly EntityData['exchange_unit'][];
}

function getTargetSpans(points: readonly IntakePoint[], unitSize: number): TargetSpan[] {
  const spans: TargetSpan[] = [];
  points.forEach(({ date, target }, index) => {
    if (target === null) return;
    const span = spans.at(-1);
    if (span && points[index - 1]?.target?.dailyLimit === target.dailyLimit) span.to = date;
    else spans.push({ from: date, to: date, value: target.dailyLimit / unitSize });
  });
  return spans;
}

function listChartPoints(
  points: readonly IntakePoint[],
  unitSize: number,
  today: LocalDate,
): ChartPoint[] {
  const chartPoints: ChartPoint[] = [];
  for (const { date, amount, band, isIncomplete, isBelowRange } of points) {
    if (amount === null) continue;
    const isUnfinished = date === today;
    const bandTone = band === null ? 'neutral' : BAND_TONES[band];
    chartPoints.push({
      date,
      value: amount.value / unitSize,
      tone: isBelowRange && !isUnfinished ? 'short' : bandTone,
      isPartial: isIncomplete || isUnfinished,
    });
  }
  return chartPoints;
}

/** The primary nutrient, then protein, formula if any was taken, and whatever has a target. */
export function listTrendNutrients(
  days: readonly IntakeDay[],
  disorder: Disorder,
): [TargetNutrient, ...TargetNutrient[]] {
  const primaryNutrient = getPrimaryNutrient(days.at(-1)?.targets ?? [], disorder);
  const nutrients = new Set<TargetNutrient>(['protein']);
  for (const day of days) for (const target of day.targets) nutrients.add(target.nutrient);
  if (hasFormulaIntake(days)) nutrients.add('formula_protein');
  const otherNutrients = TARGET_NUTRIENTS.filter(
    (nutrient) => nutrient !== primaryNutrient && nutrients.has(nutrient),
  );
  return [primaryNutrient, ...otherNutrients];
}

/** `days` cover `span`. The total of `today` is drawn as partial and left out of the summary. */
export function getIntakeTrend(
  days: readonly IntakeDay[],
  nutrient: TargetNutrient,
  { span, today, exchangeUnits }: IntakeTrendOptions,
): IntakeTrend {
  const unitSize = getExchangeSize(exchangeUnits, nutrient) ?? 1;
  const points = getIntakeSeries(days, nutrient);
  return {
    nutrient,
    points,
    summary: summarizeIntake(points, nutrient, today),
    latestTarget: findLatestTarget(days, nutrient),
    chart: {
      ...span,
      kind: 'dailyBars',
      targets: getTargetSpans(points, unitSize),
      points: listChartPoints(points, unitSize, today),
    },
  };
}
