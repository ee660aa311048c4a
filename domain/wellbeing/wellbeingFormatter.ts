import type { TFunction } from 'i18next';

import { type Disease, getSubtype, getTypedSubtype } from '@/domain/emergencyCard/subtypes';
import type { SymptomEntry } from '@/types/records';

import { getNearestRating } from './ratings';
import { findSymptom } from './symptoms';
import { createUrgencyCheck, type UrgencyCheck } from './urgency';

type EntrySymptoms = Pick<SymptomEntry, 'symptoms' | 'otherSymptom'>;

export interface WellbeingFormatter {
  /** "Good". `score` may be a mean. */
  formatMood(score: number): string;
  /** "Moderate". */
  formatSeverity(severity: number): string;
  /** A code from a newer version of the app is shown as it is stored. */
  formatSymptom(code: string): string;
  /** "Headache, Nausea", followed by the typed symptom. */
  formatSymptoms(entry: EntrySymptoms): string;
  listUrgentNames: UrgencyCheck;
  /** "Glutaric aciduria type I (GA1)", or undefined without a subtype. */
  formatSubtype(disease: Disease): string | undefined;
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
    formatSubtype(disease) {
      const code = getSubtype(disease);
      return code ? t(`subtypes.${code}`) : getTypedSubtype(disease);
    },
    listUrgentNames: createUrgencyCheck(t, formatSymptom),
    formatSymptoms: ({ symptoms, otherSymptom }) =>
      [...symptoms.map(formatSymptom), otherSymptom].filter(Boolean).join(', '),
  };
}
