import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { ChartData, ChartTone, TargetSpan } from '@/domain/charts/chartTypes';
import {
  getIntakeSeries,
  type IntakeDay,
  type IntakePoint,
  type IntakeSummary,
  summarizeIntake,
} from '@/domain/nutrition/intakeSeries';
import { type ActiveTarget, getPrimaryNutrient } from '@/domain/nutrition/targets';
import type { Band } from '@/domain/nutrition/targetStatus';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { Disorder, EntityData, TargetNutrient } from '@/types/records';
import { getExchangeSize } from '@/domain/nutrition/exchanges';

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
  /** The last target in the span. */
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

/** The primary nutrient, then protein and every other nutrient with a target on any of `days`. */
export function listTrendNutrients(
  days: readonly IntakeDay[],
  disorder: Disorder,
): TargetNutrient[] {
  const primaryNutrient = getPrimaryNutrient(days.at(-1)?.targets ?? [], disorder);
  const targeted = new Set(days.flatMap((day) => day.targets.map((target) => target.nutrient)));
  const otherNutrients = TARGET_NUTRIENTS.filter(
    (nutrient) =>
      nutrient !== primaryNutrient && (nutrient === 'protein' || targeted.has(nutrient)),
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
    latestTarget: points.flatMap((point) => point.target ?? []).at(-1) ?? null,
    chart: {
      ...span,
      kind: 'dailyBars',
      targets: getTargetSpans(points, unitSize),
      points: points.flatMap(({ date, amount, band, isIncomplete }) =>
        amount === null
          ? []
          : {
              date,
              value: amount.value / unitSize,
              tone: band === null ? 'neutral' : BAND_TONES[band],
              isPartial: isIncomplete || date === today,
            },
      ),
    },
  };
}
