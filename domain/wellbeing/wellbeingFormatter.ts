import type { TFunction } from 'i18next';

import type { SymptomEntry } from '@/types/records';

import { getNearestRating } from './ratings';
import { findSymptom } from './symptoms';

export interface WellbeingFormatter {
  /** "Good". `score` may be a mean. */
  formatMood(score: number): string;
  /** "Moderate". */
  formatSeverity(severity: number): string;
  /** A code from a newer version of the app is shown as it is stored. */
  formatSymptom(code: string): string;
  /** "Headache, Nausea", followed by the typed symptom. */
  formatSymptoms(entry: Pick<SymptomEntry, 'symptoms' | 'otherSymptom'>): string;
}

export function createWellbeingFormatter(t: TFunction<'wellbeing'>): WellbeingFormatter {
  function formatSymptom(code: string): string {
    const symptom = findSymptom(code);
    return symptom ? t(`symptoms.${symptom}`) : code;
  }

  return {
    formatMood: (score) => t(`moods.${getNearestRating(score)}`),
    formatSeverity: (severity) => t(`severities.${getNearestRating(severity)}`),
    formatSymptom,
    formatSymptoms: ({ symptoms, otherSymptom }) =>
      [...symptoms.map(formatSymptom), otherSymptom].filter(Boolean).join(', '),
  };
}
