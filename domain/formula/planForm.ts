import { z } from 'zod';

import {
  createTimingSchema,
  type TimingOutput,
  type TimingValues,
} from '@/domain/medications/timingForm';
import type { Portion } from '@/types/records';
import type { DecimalSeparator } from '@/utils/parseNumber';

export interface PlanFormValues {
  portion: Portion | null;
  timing: TimingValues;
}

export interface PlanInput {
  portion: Portion;
  timing: TimingOutput;
}

export function createPlanSchema(
  values: PlanFormValues,
  isNew: boolean,
  decimalSeparator: DecimalSeparator,
): z.ZodType<PlanInput, PlanFormValues> {
  return z.object({
    portion: z
      .custom<Portion | null>()
      .pipe(z.custom<Portion>((portion) => portion !== null, 'formula:errors.noFood')),
    timing: createTimingSchema(values.timing, isNew, decimalSeparator),
  });
}

/** A plan stores a portion but logs its food as it is now, so a newer snapshot is no change. */
export function isSameFeed(left: Portion, right: Portion): boolean {
  return (
    left.foodId === right.foodId &&
    left.serving?.label === right.serving?.label &&
    (left.serving?.quantity ?? left.grams) === (right.serving?.quantity ?? right.grams)
  );
}
