import type { ComponentProps } from 'react';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import type { Ring } from '@/components/ui';
import { getTargetStatus, type TargetStatus } from '@/domain/nutrition/targetStatus';
import type { Portion } from '@/types/records';

/** The arc of `status`, and a faint one up to the total of `eatenAndPlanned`. */
export function getRingProps(
  status: TargetStatus | null,
  eatenAndPlanned: readonly Portion[],
): ComponentProps<typeof Ring> {
  if (!status) return { fraction: 0, tone: 'neutral' };
  const plannedStatus = getTargetStatus(eatenAndPlanned, status.target);
  return {
    fraction: status.fraction,
    tone: getStatusStyle(status).tone,
    faintArc: { fraction: plannedStatus.fraction, tone: getStatusStyle(plannedStatus).tone },
  };
}
