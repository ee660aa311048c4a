import { router } from 'expo-router';

import type { LocalDate, LocalTime } from '@/types/dates';

export function openMedication(id: string): void {
  router.push({ pathname: '/medications/[id]', params: { id } });
}

/** `id` edits that medication; without it, the form adds one. `change` selects a planned change. */
export function openMedicationForm(params: { id?: string; change?: string } = {}): void {
  router.push({ pathname: '/medications/edit', params });
}

export function openDoseHistory(id: string): void {
  router.push({ pathname: '/medications/history', params: { id } });
}

/** With `time`, a single dose scheduled for that time opens too. */
export function openDoses(params: { date: LocalDate; time?: LocalTime }): void {
  router.push({ pathname: '/medications/doses', params });
}
