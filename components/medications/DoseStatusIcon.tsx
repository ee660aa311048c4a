import type { ReactElement } from 'react';

import { CheckMark, Icon } from '@/components/ui';
import type { MedDose } from '@/types/records';

const ICON_SIZE = 34;

interface DoseStatusIconProps {
  record: Pick<MedDose, 'status' | 'needsUpdate'>;
  /** Marks a possible double dose. */
  isFlagged: boolean;
}

export function DoseStatusIcon({ record, isFlagged }: DoseStatusIconProps): ReactElement {
  if (isFlagged) return <Icon name="alert-circle" size={ICON_SIZE} color="danger" />;
  if (record.needsUpdate) return <Icon name="help-circle" size={ICON_SIZE} color="warning" />;
  if (record.status === 'skipped') return <Icon name="remove-circle-outline" size={ICON_SIZE} />;
  return <CheckMark isChecked />;
}
