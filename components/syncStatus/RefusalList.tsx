import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Row } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';
import type { Refusal } from '@/types/sync';

import { RefusalRow } from './RefusalRow';

const PAGE_ROW_COUNT = 20;

export function RefusalList(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { refusals, retryRefusals, discardRefusals } = useSyncState();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const [unconfirmedDiscards, setUnconfirmedDiscards] = useState<readonly Refusal[]>([]);

  function confirmDiscard(): Promise<unknown> {
    setUnconfirmedDiscards([]);
    return discardRefusals(unconfirmedDiscards);
  }

  return (
    <>
      {refusals.length > 1 && (
        <Row canWrap gap="sm">
          <Button
            size="small"
            label={t('refusals.retryAll')}
            onPress={() => retryRefusals(refusals)}
          />
          <Button
            variant="secondary"
            size="small"
            tone="danger"
            label={t('refusals.discardAll')}
            onPress={() => setUnconfirmedDiscards(refusals)}
          />
        </Row>
      )}
      {refusals.slice(0, rowCount).map((refusal) => (
        <RefusalRow
          key={refusal.id}
          refusal={refusal}
          onRetry={() => retryRefusals([refusal])}
          onDiscard={() => setUnconfirmedDiscards([refusal])}
        />
      ))}
      {refusals.length > rowCount && (
        <Button
          variant="secondary"
          label={t('refusals.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      <ConfirmDialog
        isVisible={unconfirmedDiscards.length > 0}
        title={t('refusals.discardTitle', { count: unconfirmedDiscards.length })}
        message={t('refusals.discardMessage')}
        confirmLabel={t('refusals.discard')}
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setUnconfirmedDiscards([])}
      />
    </>
  );
}
