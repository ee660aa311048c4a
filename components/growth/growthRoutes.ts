import { router } from 'expo-router';

import type { GrowthKind } from '@/domain/growth/growthTypes';

export function openGrowthSeries(kind: GrowthKind): void {
  router.push({ pathname: '/growth/series', params: { kind } });
}

/** `id` edits that measurement; otherwise the form adds those of one day. */
export function openGrowthForm(params: { id?: string } = {}): void {
  router.push({ pathname: '/growth/edit', params });
}
