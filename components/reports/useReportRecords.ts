import type { ReportRecords } from '@/domain/reports/reportTypes';
import { useRecords } from '@/hooks/useRecords';

export function useReportRecords(): ReportRecords {
  return {
    logs: useRecords('food_log'),
    targets: useRecords('target'),
    labResults: useRecords('lab_result'),
    medications: useRecords('medication'),
    prescriptions: useRecords('prescription'),
    doses: useRecords('med_dose'),
    moods: useRecords('mood_entry'),
    symptoms: useRecords('symptom_entry'),
    deviceSamples: useRecords('device_sample'),
  };
}
