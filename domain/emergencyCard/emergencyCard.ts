import type { TFunction } from 'i18next';

import { sortDiagnoses } from '@/domain/diagnoses/diagnosisOrder';
import type { MedicationFormatter } from '@/domain/medications/medicationFormatter';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { MedicationHistory, Occurrence } from '@/domain/medications/types';
import type { Diagnosis, EntityData } from '@/types/records';
import type { Formatter } from '@/utils/format';

import { getAge } from './age';
import type { EmergencyPlanData } from './planForm';

export interface CardItem {
  id: string;
  title: string;
  detail: string;
}

/** The text of the card, which the screen and the PDF both show. */
export interface EmergencyCard extends EmergencyPlanData {
  name: string;
  age: string;
  disorder: string;
  medications: CardItem[];
  diagnoses: CardItem[];
  /** The formatted date on which the age and the medications hold. */
  date: string;
}

interface CardRecords {
  profile: EntityData['profile'];
  plan: EmergencyPlanData;
  histories: readonly MedicationHistory[];
  diagnoses: readonly Diagnosis[];
}

interface CardFormat {
  t: TFunction<['wellbeing', 'nutrition']>;
  formatDate: Formatter['formatDate'];
  formatPrescription: MedicationFormatter['formatPrescription'];
}

/** Lists the prescriptions in force at `moment`: none that is stopped or starts later. */
export function buildEmergencyCard(
  { profile, plan, histories, diagnoses }: CardRecords,
  moment: Occurrence,
  { t, formatDate, formatPrescription }: CardFormat,
): EmergencyCard {
  const { unit, count } = getAge(profile.birthDate, moment.date);
  return {
    name: profile.displayName,
    age: t('card.ageAndBirthDate', {
      age: t(`card.age.${unit}`, { count }),
      date: formatDate(profile.birthDate),
    }),
    disorder: t(`nutrition:disorders.${profile.disorder}`),
    contacts: plan.contacts,
    instructions: plan.instructions,
    allergies: plan.allergies,
    medications: histories.flatMap(({ medication: { id, name }, prescriptions }) => {
      const status = getPrescriptionStatus(prescriptions, moment);
      if (status?.phase !== 'active') return [];
      return [{ id, title: name, detail: formatPrescription(status.current) }];
    }),
    diagnoses: sortDiagnoses(diagnoses).map(({ id, label, code }) => ({
      id,
      title: label,
      detail: code,
    })),
    date: formatDate(moment.date),
  };
}
