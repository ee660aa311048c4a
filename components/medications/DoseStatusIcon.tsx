import type { ReactElement } from 'react';

import { CheckMark, Icon } from '@/components/ui';
import type { MedDose } from '@/types/records';

const ICON_SIZE = 34;

interface DoseStatusIconProps {
  status: MedDose['status'];
  /** Marks a possible double dose. */
  isFlagged: boolean;
}

export function DoseStatusIcon({ status, isFlagged }: DoseStatusIconProps): ReactElement {
  if (isFlagged) return <Icon name="alert-circle" size={ICON_SIZE} color="danger" />;
  if (status === 'skipped') return <Icon name="remove-circle-outline" size={ICON_SIZE} />;
  return <CheckMark isChecked />;
}
