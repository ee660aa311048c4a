import {
  GROWTH_KINDS,
  type GrowthData,
  type GrowthKind,
  type GrowthSubject,
} from '@/domain/growth/growthTypes';
import { listIntakePerKg, type NutrientPerKg } from '@/domain/growth/intakePerKg';
import { listMeasurements } from '@/domain/growth/measurements';

import type { DietReport } from './dietReport';
import type { ReportOptions, ReportRecords } from './reportTypes';

export interface GrowthSeries {
  kind: GrowthKind;
  /** Oldest first, up to the end of the span: a curve means little without its past. */
  measurements: GrowthData[];
  latest: GrowthData;
}

export interface GrowthReport {
  subject: GrowthSubject;
  series: GrowthSeries[];
  /** Empty unless the diet section is chosen too. */
  perKg: NutrientPerKg[];
  /** They have no amount, so `perKg` is short of them. */
  hasBreastfeeds: boolean;
}

export function listWeights({ series }: Pick<GrowthReport, 'series'>): GrowthData[] {
  return series.find(({ kind }) => kind === 'weight')?.measurements ?? [];
}

/** Null when nothing was measured by the end of the span. */
export function createGrowthReport(
  records: ReportRecords,
  { profile, span, today }: ReportOptions,
  diet: DietReport | null,
): GrowthReport | null {
  const pastMeasurements = records.growth_measurement.filter(
    ({ measuredOn }) => measuredOn <= span.to,
  );
  const series = GROWTH_KINDS.flatMap((kind) => {
    const measurements = listMeasurements(pastMeasurements, kind);
    const latest = measurements.at(-1);
    return latest ? { kind, measurements, latest } : [];
  });
  if (series.length === 0) return null;
  return {
    series,
    hasBreastfeeds: diet !== null && diet.breastfeedsByDate.size > 0,
    subject: { birthDate: profile.birthDate, sex: records.growth_reference[0]?.sex ?? null },
    perKg: diet
      ? listIntakePerKg(diet.days, diet.primary.nutrient, listWeights({ series }), today)
      : [],
  };
}
