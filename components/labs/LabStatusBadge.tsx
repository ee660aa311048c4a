import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { LabStatus } from '@/domain/labs/labStatus';

const APPEARANCES: Record<LabStatus, { tone: Tone; icon?: IconName }> = {
  in_range: { tone: 'success', icon: 'checkmark' },
  above: { tone: 'danger', icon: 'arrow-up' },
  below: { tone: 'danger', icon: 'arrow-down' },
  indeterminate: { tone: 'neutral', icon: 'help' },
  no_range: { tone: 'neutral' },
};

export function LabStatusBadge({ status }: { status: LabStatus }): ReactElement {
  const { t } = useTranslation('labs');
  return <Badge label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
