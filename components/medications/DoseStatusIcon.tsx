import type { ReactElement } from 'react';

import { Icon } from '@/components/ui';
import type { MedDose } from '@/types/records';

interface DoseStatusIconProps {
  status: MedDose['status'];
  /** Marks a possible double dose. */
  isFlagged: boolean;
}

export function DoseStatusIcon({ status, isFlagged }: DoseStatusIconProps): ReactElement {
  if (isFlagged) return <Icon name="alert-circle" size={28} color="danger" />;
  if (status === 'skipped') return <Icon name="remove-circle-outline" size={28} />;
  return <Icon name="checkmark-circle" size={28} color="success" />;
}
