import { router } from 'expo-router';

export function openLabSeries(key: string): void {
  router.push({ pathname: '/labs/series', params: { key } });
}

export function openLabResult(id: string): void {
  router.push({ pathname: '/labs/result', params: { id } });
}

/** `id` edits that result; otherwise the form adds one, starting with `analyte`, or answers the pending sample `sampleId`. */
export function openLabForm(
  params: { id?: string; analyte?: string; sampleId?: string } = {},
): void {
  router.push({ pathname: '/labs/edit', params });
}
