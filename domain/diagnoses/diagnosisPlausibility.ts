import { checkBeforeBirth, checkDuplicate } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import type { LocalDate } from '@/types/dates';

import type { DiagnosisData } from './diagnosisForm';

interface DiagnosisContext {
  birthDate: LocalDate;
  /** Every diagnosis except the edited one. */
  otherDiagnoses: readonly DiagnosisData[];
  /** The edited diagnosis as the form opened it. What is unchanged is not asked about again. */
  base?: DiagnosisData;
}

function isSameDiagnosis(left: DiagnosisData, right: DiagnosisData): boolean {
  return left.code === right.code || left.label.toLowerCase() === right.label.toLowerCase();
}

export function checkDiagnosis(
  diagnosis: DiagnosisData,
  { birthDate, otherDiagnoses, base }: DiagnosisContext,
): AnomalyCheck[] {
  const isUnchanged = base?.code === diagnosis.code && base.label === diagnosis.label;
  const existing = otherDiagnoses.find((other) => isSameDiagnosis(other, diagnosis));
  return [
    checkDuplicate(existing && !isUnchanged ? `${existing.label} (${existing.code})` : null),
    base?.diagnosedOn === diagnosis.diagnosedOn
      ? null
      : checkBeforeBirth(diagnosis.diagnosedOn, birthDate),
  ];
}
