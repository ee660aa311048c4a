import { router } from 'expo-router';

/** `id` edits that diagnosis; without it, the screen adds one. */
export function openDiagnosisForm(params: { id?: string } = {}): void {
  router.push({ pathname: '/diagnoses/edit', params });
}

export function openDiagnosisArticle(code: string): void {
  router.push({ pathname: '/diagnoses/article', params: { code } });
}
