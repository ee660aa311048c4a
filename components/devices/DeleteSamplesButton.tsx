import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Divider } from '@/components/ui';
import type { ConnectionKind } from '@/domain/devices/connections';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded, useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';

interface DeleteSamplesButtonProps {
  source: ConnectionKind;
  title: string;
}

/** Undoes a connection to the wrong profile, such as a parent's steps saved for their child. */
export function DeleteSamplesButton({
  source,
  title,
}: DeleteSamplesButtonProps): ReactElement | null {
  const { t } = useTranslation(['devices', 'common']);
  const { displayName: name } = useActiveProfile();
  const isHistoryLoaded = useIsHistoryLoaded(['device_sample']);
  const samples = useRecords('device_sample').filter((sample) => sample.source === source);
  const { saveRecords } = useRecordWriter();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isHistoryLoaded || samples.length === 0) return null;
  const dayCount = new Set(samples.map((sample) => sample.localDate)).size;

  async function deleteSamples(): Promise<void> {
    setIsConfirming(false);
    const saved = await saveRecords(
      samples.map(({ id }) => ({ entity: 'device_sample', data: null, id })),
    );
    if (saved) toast.showInfo(t('deletion.done'));
  }

  return (
    <>
      <Divider />
      <Button
        variant="text"
        tone="danger"
        size="small"
        icon="trash-outline"
        label={t('deletion.action')}
        aria-label={t('deletion.actionLabel', { connection: title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deletion.title', { count: dayCount })}
        message={t('deletion.message', { name, connection: title })}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={deleteSamples}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
