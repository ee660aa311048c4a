import type { IconName } from '@/components/ui';
import type { ReportSection } from '@/domain/reports/reportTypes';

/** Research's categories are among them. */
export const SECTION_ICONS: Record<ReportSection, IconName> = {
  diet: 'restaurant-outline',
  labs: 'flask-outline',
  growth: 'scale-outline',
  sickDays: 'thermometer-outline',
  medications: 'medical-outline',
  wellbeing: 'happy-outline',
  activity: 'footsteps-outline',
};
