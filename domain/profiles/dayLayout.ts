import type { LocalDate } from '@/types/dates';
import type { Schemas } from '@/types/records';
import { getAgeInYears } from '@/utils/dates';

export type DayLayout = Schemas['DayLayout'];

export const DAY_LAYOUTS = ['meals', 'timeline'] as const satisfies readonly DayLayout[];

export function isInfant(birthDate: LocalDate, today: LocalDate): boolean {
  return getAgeInYears(birthDate, today) < 1;
}

export function getDayLayout(
  chosenLayout: DayLayout | null,
  birthDate: LocalDate,
  today: LocalDate,
): DayLayout {
  return chosenLayout ?? (isInfant(birthDate, today) ? 'timeline' : 'meals');
}
