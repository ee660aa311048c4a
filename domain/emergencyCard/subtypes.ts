import { type Subtype, SUBTYPES } from '@/constants/subtypes';
import type { Disorder, Profile } from '@/types/records';

export type Disease = Pick<Profile, 'disorder' | 'subtype'>;

const SUBTYPES_BY_DISORDER: Partial<Record<Disorder, readonly Subtype[]>> = SUBTYPES;
const ALL_SUBTYPES: readonly string[] = Object.values(SUBTYPES).flat();

/** Empty for a disorder that is one disease. */
export function listSubtypes(disorder: Disorder): readonly Subtype[] {
  return SUBTYPES_BY_DISORDER[disorder] ?? [];
}

/** Undefined for a typed name, and for a code of another disorder that an older app left behind. */
export function getSubtype({ disorder, subtype }: Disease): Subtype | undefined {
  return listSubtypes(disorder).find((code) => code === subtype);
}

/** The name that the family typed for a disease that has no code. */
export function getTypedSubtype({ disorder, subtype }: Disease): string | undefined {
  const isTyped = subtype && !ALL_SUBTYPES.includes(subtype) && listSubtypes(disorder).length > 0;
  return isTyped ? subtype : undefined;
}
