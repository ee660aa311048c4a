import type { LocalDate } from '@/types/dates';
import type { EntityData } from '@/types/records';

export type GrowthData = EntityData['growth_measurement'];
export type GrowthKind = GrowthData['kind'];
export type Sex = EntityData['growth_reference']['sex'];

export const GROWTH_KINDS = ['weight', 'length', 'head'] as const satisfies readonly GrowthKind[];
export const SEXES = ['female', 'male'] as const satisfies readonly Sex[];

export interface GrowthSubject {
  birthDate: LocalDate;
  /** Null until it is chosen; percentiles need it. */
  sex: Sex | null;
}
