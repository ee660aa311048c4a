import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { EntityData } from '@/types/records';

import { parseDiagnosisCode } from './diagnosisCode';

export type DiagnosisData = EntityData['diagnosis'];
export type DiagnosisChoice = Pick<DiagnosisData, 'code' | 'label'>;

export function createDiagnosisSchema(today: LocalDate): z.ZodType<DiagnosisData, DiagnosisData> {
  return z.object({
    label: z
      .string()
      .trim()
      .min(1, 'errors:required')
      .max(API_LIMITS.maxDescriptionLength, 'errors:tooLong'),
    code: z
      .string()
      .trim()
      .min(1, 'errors:required')
      .transform(parseDiagnosisCode)
      .pipe(z.string('diagnoses:errors.invalidCode')),
    diagnosedOn: z
      .string()
      .refine((date) => date <= today, 'errors:futureDate')
      .nullable(),
  });
}

/** Carries the search text into the field that it belongs to, so that it is not typed twice. */
export function convertQueryToChoice(query: string): DiagnosisChoice {
  const code = parseDiagnosisCode(query);
  return code ? { code, label: '' } : { code: '', label: query.trim() };
}
