import { router } from 'expo-router';

export function openFormulaPlan(id: string): void {
  router.push({ pathname: '/formula/[id]', params: { id } });
}

/**
 * `id` edits that plan, and `change` one of its planned changes. `medicationId` starts a plan from
 * a formula that was entered as a medication.
 */
export function openFormulaPlanForm(
  params: { id?: string; change?: string; medicationId?: string } = {},
): void {
  router.push({ pathname: '/formula/edit', params });
}
