import {
  ALWAYS_URGENT_SYMPTOMS,
  COMMON_SYMPTOMS,
  DISORDER_SYMPTOMS,
  type Symptom,
  SYMPTOMS,
} from '@/constants/symptoms';
import type { Disorder } from '@/types/records';

/** Each symptom is in exactly one group. */
export interface SymptomGroups {
  disorder: Symptom[];
  common: Symptom[];
  emergency: Symptom[];
  other: Symptom[];
}

export function findSymptom(code: string): Symptom | undefined {
  return SYMPTOMS.find((symptom) => symptom === code);
}

export function groupSymptoms(disorder: Disorder): SymptomGroups {
  const { typical, urgent } = DISORDER_SYMPTOMS[disorder];
  const ownSymptoms = [...typical, ...urgent];
  const common = COMMON_SYMPTOMS.filter((symptom) => !ownSymptoms.includes(symptom));
  const emergency = ALWAYS_URGENT_SYMPTOMS.filter((symptom) => !ownSymptoms.includes(symptom));
  const listedSymptoms = [...ownSymptoms, ...common, ...emergency];
  const other = SYMPTOMS.filter((symptom) => !listedSymptoms.includes(symptom));
  return { disorder: ownSymptoms, common, emergency, other };
}
