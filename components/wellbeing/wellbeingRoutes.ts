import { router } from 'expo-router';

import type { LocalDate } from '@/types/dates';

/** `id` edits that entry. Otherwise the form adds one on `date`, which defaults to today. */
export type EntryParams = { id?: string; date?: LocalDate };

export function openMoodForm(params: EntryParams): void {
  router.navigate({ pathname: '/mood', params });
}

export function openSymptomForm(params: EntryParams): void {
  router.navigate({ pathname: '/symptom', params });
}
