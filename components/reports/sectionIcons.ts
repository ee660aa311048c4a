import type { IconName } from '@/components/ui';
import type { ReportSection } from '@/domain/reports/reportTypes';

/** Research's categories are the same five. */
export const SECTION_ICONS: Record<ReportSection, IconName> = {
  diet: 'restaurant-outline',
  labs: 'flask-outline',
  medications: 'medical-outline',
  wellbeing: 'happy-outline',
  activity: 'footsteps-outline',
};
