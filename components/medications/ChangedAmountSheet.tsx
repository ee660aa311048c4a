import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Sheet, Text } from '@/components/ui';
import { getStart } from '@/domain/medications/prescriptions';
import { useActiveProfile } from '@/hooks/useProfiles';

import type { SlotView } from './slotView';
import { useMedicationFormat } from './useMedicationFormat';

interface ChangedAmountSheetProps {
  view: SlotView;
  onSelect(choice: 'onTime' | 'now'): unknown;
  onClose(): void;
}

/** For an overdue slot whose amount has changed since its time. Either amount can be the true one. */
export function ChangedAmountSheet({
  view,
  onSelect,
  onClose,
}: ChangedAmountSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatMoment } = useMedicationFormat();
  const { displayName: name } = useActiveProfile();
  const moment = formatMoment(view.slot);

  return (
    <Sheet title={view.name} subtitle={t('dose.scheduledFor', { name, moment })} onClose={onClose}>
      <Text color="muted">
        {t('changedAmount.message', { moment: formatMoment(getStart(view.slot.prescription)) })}
      </Text>
      <Card isFlush>
        <ListRow
          title={t('changedAmount.onTime', { moment })}
          subtitle={view.scheduledAmount}
          hasChevron
          onPress={() => onSelect('onTime')}
        />
        <ListRow
          title={t('changedAmount.now')}
          subtitle={view.amount}
          hasChevron
          hasDivider
          onPress={() => onSelect('now')}
        />
      </Card>
    </Sheet>
  );
}
