import type { IconName } from '@/components/ui';
import type { DeviceKind } from '@/domain/trends/deviceTrend';

export const DEVICE_KIND_STYLES: Record<DeviceKind, { icon: IconName; decimalCount: number }> = {
  sleep_min: { icon: 'moon-outline', decimalCount: 1 },
  rest_hr: { icon: 'heart-outline', decimalCount: 0 },
  steps: { icon: 'footsteps-outline', decimalCount: 0 },
};
