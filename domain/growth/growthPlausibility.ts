import type { TFunction } from 'i18next';

import { checkRange, type PlausibleRange } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import type { BodyUnits } from '@/types/preferences';
import { getDaysBetween } from '@/utils/dates';
import { roundDecimal } from '@/utils/rounding';

import type { GrowthFormatter } from './growthFormatter';
import { findGrowthReference, getGrowthRank } from './growthReference';
import { type GrowthData, type GrowthSubject, SEXES } from './growthTypes';
import { getGrowthUnit } from './growthUnits';
import { getValueAtZScore } from './lms';
import { findMeasurementOn, listMeasurements } from './measurements';

/** Around the median for the age, as fractions of it. */
const MEDIAN_FRACTIONS = { weight: [0.55, 2], length: [0.8, 1.2], head: [0.8, 1.2] } as const;
/** Past the tables, in kilograms or centimeters. */
const MATURE_RANGES = { weight: [30, 200], length: [130, 215], head: [45, 65] } as const;
const MAX_Z_SCORE_CHANGE = 2;
const MAX_MATURE_CHANGE = { weight: 0.25, length: 0.05, head: 0.05 };
/** Measuring error, in centimeters. */
const MAX_SHRINKAGE = 2;

interface GrowthCheckContext {
  subject: GrowthSubject;
  /** Every measurement except the edited one. */
  otherMeasurements: readonly GrowthData[];
  bodyUnits: BodyUnits;
  growth: GrowthFormatter;
  t: TFunction<'growth'>;
}

/** Either sex's curves are close enough to find an anomaly. */
function assumeSex(subject: GrowthSubject): GrowthSubject {
  return { ...subject, sex: subject.sex ?? SEXES[0] };
}

function getUsualRange({ kind, measuredOn }: GrowthData, subject: GrowthSubject): PlausibleRange {
  const date = getDaysBetween(subject.birthDate, measuredOn) < 0 ? subject.birthDate : measuredOn;
  const reference = findGrowthReference(kind, date, assumeSex(subject));
  const median = reference ? getValueAtZScore(reference.lms, 0) : 1;
  const [min, max] = reference ? MEDIAN_FRACTIONS[kind] : MATURE_RANGES[kind];
  return { min: min * median, max: max * median };
}

function isAbruptChange(
  current: GrowthData,
  previous: GrowthData,
  subject: GrowthSubject,
): boolean {
  if (current.kind !== 'weight' && previous.value - current.value > MAX_SHRINKAGE) return true;
  const [rank, previousRank] = [current, previous].map((item) =>
    getGrowthRank(item, assumeSex(subject)),
  );
  if (rank && previousRank) return Math.abs(rank.zScore - previousRank.zScore) > MAX_Z_SCORE_CHANGE;
  return (
    !previousRank && Math.abs(current.value / previous.value - 1) > MAX_MATURE_CHANGE[current.kind]
  );
}

/** A value in line with the last one is never questioned, however far it is from the median. */
export function checkMeasurement(
  measurement: GrowthData,
  context: GrowthCheckContext,
): AnomalyCheck[] {
  const { subject, bodyUnits, growth, t } = context;
  const { kind, value, measuredOn } = measurement;
  const name = growth.formatKind(kind, subject.birthDate, measuredOn);
  const previous = findMeasurementOn(listMeasurements(context.otherMeasurements, kind), measuredOn);
  const values = previous && {
    subject: name,
    value: growth.formatMeasurement(measurement),
    previous: growth.formatMeasurement(previous),
    date: { date: previous.measuredOn },
  };
  const replacementAnomaly =
    values && previous.measuredOn === measuredOn && previous.value !== value
      ? { messageKey: 'growth:anomalies.replaces', values }
      : null;
  if (previous && !isAbruptChange(measurement, previous, subject)) return [replacementAnomaly];

  const { symbol, size } = getGrowthUnit(kind, bodyUnits);
  const otherUnit = getGrowthUnit(kind, bodyUnits === 'us' ? 'metric' : 'us');
  const { min, max } = getUsualRange(measurement, subject);
  const rangeAnomaly = checkRange({
    subject: name,
    value: roundDecimal(value / size, 2),
    unit: t(`units.${symbol}`),
    range: { min: min / size, max: max / size },
    otherUnits: [{ unit: t(`units.${otherUnit.symbol}`), factor: otherUnit.size / size }],
  });
  return [
    rangeAnomaly ?? (values && { messageKey: 'growth:anomalies.change', values }),
    replacementAnomaly,
  ];
}
