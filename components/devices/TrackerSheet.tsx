import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow, Sheet, Text } from '@/components/ui';
import type { Tracker } from '@/types/deviceSource';

import { useStoreName } from './useStoreName';

interface TrackerSheetProps {
  message: string;
  trackers: readonly Tracker[];
  onSelect(tracker: Tracker): void;
  onClose(): void;
}

export function TrackerSheet({
  message,
  trackers,
  onSelect,
  onClose,
}: TrackerSheetProps): ReactElement {
  const { t } = useTranslation('devices');
  const store = useStoreName();
  return (
    <Sheet title={t('confirm.trackerTitle')} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Card isFlush>
        {trackers.map((tracker, index) => (
          <ListRow
            key={tracker.id}
            title={tracker.name}
            leading={<IconCircle icon="watch-outline" size={36} />}
            hasDivider={index > 0}
            hasChevron
            onPress={() => onSelect(tracker)}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('confirm.trackerHint', { store })}
      </Text>
    </Sheet>
  );
}
