import { router } from 'expo-router';

import type { EntryParams } from '@/components/wellbeing/wellbeingRoutes';

export function openSickDay(): void {
  router.navigate('/sick-day');
}

/** Without `id`, the form adds a stage. */
export function openStageForm(id?: string): void {
  router.navigate({ pathname: '/sick-day/stage', params: id ? { id } : {} });
}

export function openCheckInForm(params: EntryParams = {}): void {
  router.navigate({ pathname: '/sick-day/check-in', params });
}
