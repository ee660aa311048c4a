import type { RecordEdit } from '@/types/records';

import { getDateDaysAgo } from './sampleRecords';

export function createDiagnosisEdit(code: string, label: string, daysAgo?: number): RecordEdit {
  const diagnosedOn = daysAgo === undefined ? null : getDateDaysAgo(daysAgo);
  return { entity: 'diagnosis', data: { code, label, diagnosedOn } };
}

export function createSampleDiagnoses(): RecordEdit[] {
  return [
    createDiagnosisEdit('L30.9', 'Eczema', 900),
    createDiagnosisEdit('J45.909', 'Asthma', 240),
  ];
}
