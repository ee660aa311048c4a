import type { TFunction } from 'i18next';

import { SYMPTOMS } from '@/constants/symptoms';
import type { Disorder, SymptomEntry } from '@/types/records';

import { containsPhrase } from './phrases';
import { getNearestRating } from './ratings';
import { findSymptom, listUrgentSymptoms } from './symptoms';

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
  /** The names of the urgent symptoms, and the typed symptom if it describes one. */
  listUrgentNames(entry: EntrySymptoms, disorder: Disorder): string[];
}

export function createWellbeingFormatter(t: TFunction<'wellbeing'>): WellbeingFormatter {
  function formatSymptom(code: string): string {
    const symptom = findSymptom(code);
    return symptom ? t(`symptoms.${symptom}`) : code;
  }

  function listUrgentNames(
    { symptoms, otherSymptom }: EntrySymptoms,
    disorder: Disorder,
  ): string[] {
    const names = listUrgentSymptoms(symptoms, disorder).map(formatSymptom);
    if (otherSymptom === '') return names;
    const phrasesByCode: Partial<Record<string, string>> = t('urgentPhrases', {
      returnObjects: true,
    });
    const isTypedSymptomUrgent = ['anyDisorder', ...listUrgentSymptoms(SYMPTOMS, disorder)].some(
      (code) => containsPhrase(otherSymptom, phrasesByCode[code] ?? ''),
    );
    return isTypedSymptomUrgent ? [...names, otherSymptom] : names;
  }

  return {
    formatMood: (score) => t(`moods.${getNearestRating(score)}`),
    formatSeverity: (severity) => t(`severities.${getNearestRating(severity)}`),
    formatSymptom,
    listUrgentNames,
    formatSymptoms: ({ symptoms, otherSymptom }) =>
      [...symptoms.map(formatSymptom), otherSymptom].filter(Boolean).join(', '),
  };
}
