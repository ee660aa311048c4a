import type { IconName } from '@/components/ui';
import type { DeviceKind } from '@/domain/trends/deviceTrend';

export const DEVICE_ICONS: Record<DeviceKind, IconName> = {
  sleep_min: 'moon-outline',
  rest_hr: 'heart-outline',
  steps: 'footsteps-outline',
};
