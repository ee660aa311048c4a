import type { LocalDate } from '@/types/dates';

import type { AnomalyCheck } from './anomaly';

/** A misplaced decimal point gives a ratio of 10, less whatever really changed. */
const DEFAULT_MIN_RATIO = 5;

interface Quantity {
  /** The translated name of what was typed, such as "Phenylalanine limit". */
  subject: string;
  value: number;
  unit: string;
}

export interface PlausibleRange {
  min: number;
  max: number;
}

interface RangeRule extends Quantity {
  /** In `unit`, inclusive. */
  range: PlausibleRange;
  /** Units that the number may have been meant in. `factor` converts one of them to `unit`. */
  otherUnits?: readonly { unit: string; factor: number }[];
}

/** Questions a value outside `range`, and names the first unit that would bring it inside. */
export function checkRange({ range, otherUnits = [], ...quantity }: RangeRule): AnomalyCheck {
  const isInRange = (value: number): boolean => value >= range.min && value <= range.max;
  if (isInRange(quantity.value)) return null;

  const direction = quantity.value > range.max ? 'tooHigh' : 'tooLow';
  const likelyUnit = otherUnits.find(({ factor }) => isInRange(quantity.value * factor))?.unit;
  return likelyUnit
    ? { messageKey: `plausibility:wrongUnit.${direction}`, values: { ...quantity, likelyUnit } }
    : { messageKey: `plausibility:outOfRange.${direction}`, values: { ...quantity } };
}

interface JumpRule extends Quantity {
  /** The last value, in `unit`. */
  previous: number | null | undefined;
  minRatio?: number;
}

/** Questions a value that is about ten times, or a tenth of, the last one. Zero has no ratio. */
export function checkJump({
  previous,
  minRatio = DEFAULT_MIN_RATIO,
  ...quantity
}: JumpRule): AnomalyCheck {
  if (!previous || quantity.value === 0) return null;
  const ratio = Math.max(quantity.value / previous, previous / quantity.value);
  if (ratio < minRatio) return null;
  return {
    messageKey: quantity.value > previous ? 'plausibility:jump.up' : 'plausibility:jump.down',
    values: { ...quantity, previous, ratio: Math.round(ratio) },
  };
}

export function checkBeforeBirth(date: LocalDate | null, birthDate: LocalDate): AnomalyCheck {
  if (date === null || date >= birthDate) return null;
  return {
    messageKey: 'plausibility:beforeBirth',
    values: { date: { date }, birthDate: { date: birthDate } },
  };
}

/** `subject` names the record that already exists; null or undefined means that none does. */
export function checkDuplicate(subject: string | null | undefined): AnomalyCheck {
  return subject ? { messageKey: 'plausibility:duplicate', values: { subject } } : null;
}
