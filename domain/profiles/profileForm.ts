import { z } from 'zod';

import { DISORDERS } from '@/constants/disorders';
import { createRequiredTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { EntityData, Relationship } from '@/types/records';
import { getAgeInYears } from '@/utils/dates';

export const RELATIONSHIPS = ['self', 'dependent'] as const satisfies readonly Relationship[];
export const EARLIEST_BIRTH_DATE: LocalDate = '1900-01-01';

export type Person = Omit<EntityData['profile'], 'disorder' | 'subtype'>;

export interface PersonFormValues {
  relationship: Relationship | null;
  displayName: string;
  birthDate: LocalDate | null;
}

export const EMPTY_PERSON_FORM: PersonFormValues = {
  relationship: null,
  displayName: '',
  birthDate: null,
};

export function isSamePerson(left: Person, right: Person): boolean {
  const isSameName =
    left.displayName.localeCompare(right.displayName, undefined, { sensitivity: 'base' }) === 0;
  return isSameName && left.birthDate === right.birthDate;
}

function requiresGuardian(birthDate: LocalDate, today: LocalDate): boolean {
  return getAgeInYears(birthDate, today) < API_LIMITS.minSelfManagedAge;
}

export function createPersonSchema(today: LocalDate): z.ZodType<Person, PersonFormValues> {
  return z
    .object({
      relationship: z.enum(RELATIONSHIPS, 'errors:chooseOne'),
      displayName: createRequiredTextSchema('account:setup.nameRequired'),
      birthDate: z
        .string('account:setup.birthDateRequired')
        .refine((date) => date <= today, 'errors:futureDate')
        .refine((date) => date >= EARLIEST_BIRTH_DATE, 'account:setup.birthDateTooEarly'),
    })
    .refine(
      ({ relationship, birthDate }) =>
        relationship !== 'self' || !requiresGuardian(birthDate, today),
      {
        path: ['birthDate'],
        error: 'account:setup.guardianRequired',
      },
    );
}

export const disorderFormSchema = z.object({
  // A disorder that only a newer release knows is not offered, and stays unless another is chosen.
  disorder: z.enum([...DISORDERS, 'unknown'], 'errors:chooseOne'),
  subtype: z.string().nullable(),
});
