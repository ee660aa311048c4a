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
  other: Symptom[];
}

export function findSymptom(code: string): Symptom | undefined {
  return SYMPTOMS.find((symptom) => symptom === code);
}

export function groupSymptoms(disorder: Disorder): SymptomGroups {
  const { typical, urgent } = DISORDER_SYMPTOMS[disorder];
  const ownSymptoms = [...typical, ...urgent];
  const common = COMMON_SYMPTOMS.filter((symptom) => !ownSymptoms.includes(symptom));
  const other = SYMPTOMS.filter(
    (symptom) => !ownSymptoms.includes(symptom) && !common.includes(symptom),
  );
  return { disorder: ownSymptoms, common, other };
}

/** Severity takes no part: a crisis can start with a mild symptom. */
export function listUrgentSymptoms(codes: readonly string[], disorder: Disorder): string[] {
  const urgentCodes = new Set<string>([
    ...DISORDER_SYMPTOMS[disorder].urgent,
    ...ALWAYS_URGENT_SYMPTOMS,
  ]);
  return codes.filter((code) => urgentCodes.has(code));
}
