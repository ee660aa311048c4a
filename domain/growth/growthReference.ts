import lmsTables from '@/assets/growth/lmsTables.json';
import type { LocalDate } from '@/types/dates';
import { getDaysBetween } from '@/utils/dates';

import type { GrowthData, GrowthKind, GrowthSubject, Sex } from './growthTypes';
import { getZScore, interpolateLms, type LmsRow, toPercentile } from './lms';

const GROWTH_SOURCES = ['who', 'cdc'] as const;
export type GrowthSource = (typeof GROWTH_SOURCES)[number];

type LmsTables = Record<Sex, Record<GrowthKind, Record<GrowthSource, readonly LmsRow[]>>>;

/** TypeScript infers `number[]` for a JSON row, not a tuple. */
const TABLES = lmsTables as unknown as LmsTables;

export interface GrowthReference {
  source: GrowthSource;
  lms: LmsRow;
}

export interface GrowthRank {
  source: GrowthSource;
  zScore: number;
  percentile: number;
}

/** Null without a sex, and outside the tables: after 20 years, or 5 for the head. */
export function findGrowthReference(
  kind: GrowthKind,
  date: LocalDate,
  { birthDate, sex }: GrowthSubject,
): GrowthReference | null {
  if (sex === null) return null;
  const ageDays = getDaysBetween(birthDate, date);
  for (const source of GROWTH_SOURCES) {
    const lms = interpolateLms(TABLES[sex][kind][source], ageDays);
    if (lms) return { source, lms };
  }
  return null;
}

export function getGrowthRank(measurement: GrowthData, subject: GrowthSubject): GrowthRank | null {
  const reference = findGrowthReference(measurement.kind, measurement.measuredOn, subject);
  if (!reference) return null;
  const zScore = getZScore(reference.lms, measurement.value);
  return { source: reference.source, zScore, percentile: toPercentile(zScore) };
}
