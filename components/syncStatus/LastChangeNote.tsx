import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLastChange } from '@/hooks/useLastChange';
import type { RecordMetadata } from '@/types/records';

/** Who last changed a record and when, also if that was its author. */
export function LastChangeNote({ record }: { record: RecordMetadata }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatInstant } = useFormat();
  const change = useLastChange()({ ...record, enteredBy: null });
  if (!change || !record.lastChange) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {t('lastChange', { change, time: formatInstant(record.lastChange.madeAt) })}
    </Text>
  );
}
