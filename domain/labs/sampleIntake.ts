import {
  getIntakeDays,
  getIntakeSeries,
  type IntakeDay,
  type IntakePoint,
} from '@/domain/nutrition/intakeSeries';
import { type IntakeSummary, summarizeIntake } from '@/domain/nutrition/intakeSummary';
import { getPrimaryNutrient } from '@/domain/nutrition/targets';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { AminoAcid, Disorder, EntityData, LabResult, TargetNutrient } from '@/types/records';
import { addDays } from '@/utils/dates';
import type { TargetSchedule } from '@/domain/nutrition/targetSchedule';

import { findAnalyteCode } from './analyteNames';

const SAMPLE_INTAKE_DAY_COUNT = 3;

const DIETARY_SOURCES: Partial<Record<string, AminoAcid>> = {
  phenylalanine: 'phe',
  leucine: 'leu',
  isoleucine: 'ile',
  valine: 'val',
  methionine: 'met',
  homocysteine: 'met',
  lysine: 'lys',
  tyrosine: 'tyr',
};

export interface SampleIntake {
  nutrient: TargetNutrient;
  days: IntakeDay[];
  points: IntakePoint[];
  summary: IntakeSummary;
}

/** The sample's own date is left out: blood is usually taken before that day's meals. */
export function getSampleIntakeSpan(collectedAt: LocalDate): DateSpan {
  return { from: addDays(collectedAt, -SAMPLE_INTAKE_DAY_COUNT), to: addDays(collectedAt, -1) };
}

/** The intake of the analyte's own amino acid if that has a target, else of the primary nutrient. */
export function getSampleIntake(
  sample: Pick<LabResult, 'analyte' | 'collectedAt'>,
  records: { logs: readonly EntityData['food_log'][]; targetSchedule: TargetSchedule },
  disorder: Disorder,
): SampleIntake {
  const { from, to } = getSampleIntakeSpan(sample.collectedAt);
  const days = getIntakeDays(records.logs, records.targetSchedule, from, to);
  const targets = days.flatMap((day) => day.targets);
  const source = DIETARY_SOURCES[findAnalyteCode(sample.analyte) ?? ''];
  const nutrient =
    targets.find((target) => target.nutrient === source)?.nutrient ??
    getPrimaryNutrient(targets, disorder);
  const points = getIntakeSeries(days, nutrient);
  return { nutrient, days, points, summary: summarizeIntake(points, nutrient, null) };
}
