import { router } from 'expo-router';

import type { LocalDate } from '@/types/dates';

/** `id` edits a breastfeed, and `date` starts a new one. */
export function openBreastfeed(params: { id: string } | { date: LocalDate }): void {
  router.navigate({ pathname: '/food/breastfeed', params });
}
