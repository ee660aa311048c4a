import { REPORT_SECTIONS, type ReportSection } from '@/domain/reports/reportTypes';
import { useRecords } from '@/hooks/useRecords';

/** Growth and sick days are offered only to a profile that has any. */
export function useAvailableSections(): ReportSection[] {
  const hasGrowth = useRecords('growth_measurement').length > 0;
  const hasSickDays = useRecords('sick_day_event').length + useRecords('check_in').length > 0;
  return REPORT_SECTIONS.filter(
    (section) => (section !== 'growth' || hasGrowth) && (section !== 'sickDays' || hasSickDays),
  );
}
