import { z } from 'zod';

import { noteSchema, shortTextSchema } from '@/domain/textSchemas';
import type { EntityData } from '@/types/records';
import { toLocalDate, toWallClockInstant } from '@/utils/dates';

import type { EntryTime } from './entryTime';
import { MAX_RATING, MIN_RATING } from './ratings';

export type MoodData = EntityData['mood_entry'];
export type SymptomData = EntityData['symptom_entry'];
export type MoodFormValues = Omit<MoodData, 'at'>;
export type SymptomFormValues = Omit<SymptomData, 'at'>;
/** The fields that every entry's form has. */
export type EntryDetails = Pick<MoodData, 'localDate' | 'localTime' | 'note'>;

const ratingSchema = z.number().int().min(MIN_RATING).max(MAX_RATING);

export const detailsSchema = z.object({
  localDate: z.string(),
  localTime: z.string(),
  note: noteSchema,
});

/** Returns a transform that adds `at`, and rejects an edited time after `getTime()`. */
export function createInstantTransform(initialTime: EntryTime, getTime: () => number) {
  return <Values extends Omit<EntryTime, 'at'>>(
    values: Values,
    context: z.RefinementCtx,
  ): Values & EntryTime => {
    const { localDate, localTime } = values;
    // An unedited time keeps its instant, which may be from another time zone or a repeated hour.
    if (localDate === initialTime.localDate && localTime === initialTime.localTime) {
      return { ...values, at: initialTime.at };
    }
    const at = toWallClockInstant(localDate, localTime);
    const now = getTime();
    if (localDate > toLocalDate(now)) {
      context.addIssue({ code: 'custom', path: ['localDate'], message: 'errors:futureDate' });
    } else if (Date.parse(at) > now) {
      context.addIssue({
        code: 'custom',
        path: ['localTime'],
        message: 'wellbeing:errors.futureTime',
      });
    }
    return { ...values, at };
  };
}

export function createMoodSchema(
  initialTime: EntryTime,
  getTime: () => number,
): z.ZodType<MoodData, MoodFormValues> {
  return detailsSchema
    .extend({ score: ratingSchema })
    .transform(createInstantTransform(initialTime, getTime));
}

export function createSymptomSchema(
  initialTime: EntryTime,
  getTime: () => number,
): z.ZodType<SymptomData, SymptomFormValues> {
  return detailsSchema
    .extend({
      symptoms: z.array(z.string()),
      otherSymptom: shortTextSchema,
      severity: ratingSchema,
    })
    .refine(({ symptoms, otherSymptom }) => symptoms.length > 0 || otherSymptom !== '', {
      path: ['symptoms'],
      message: 'wellbeing:errors.noSymptom',
    })
    .transform(createInstantTransform(initialTime, getTime));
}
