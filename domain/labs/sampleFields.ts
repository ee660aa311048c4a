import { z } from 'zod';

import { noteSchema } from '@/domain/textSchemas';
import type { EntityData } from '@/types/records';
import { toLocalDate, toLocalTime } from '@/utils/dates';

/** What a pending sample and its results have in common. */
export type SampleData = EntityData['pending_sample'];

export const SAMPLE_FIELDS = {
  collectedAt: z.string(),
  collectedTime: z.string().nullable(),
  note: noteSchema,
};

/** `now` is in epoch milliseconds. */
export function refuseFutureSample(
  { collectedAt, collectedTime }: SampleData,
  now: number,
  context: z.RefinementCtx,
): void {
  const today = toLocalDate(now);
  if (collectedAt > today) {
    context.addIssue({ code: 'custom', path: ['collectedAt'], message: 'labs:errors.futureDate' });
  } else if (collectedAt === today && (collectedTime ?? '') > toLocalTime(now)) {
    context.addIssue({
      code: 'custom',
      path: ['collectedTime'],
      message: 'labs:errors.futureTime',
    });
  }
}

export function createPendingSampleSchema(
  getTime: () => number,
): z.ZodType<SampleData, SampleData> {
  return z
    .object(SAMPLE_FIELDS)
    .superRefine((sample, context) => refuseFutureSample(sample, getTime(), context));
}
