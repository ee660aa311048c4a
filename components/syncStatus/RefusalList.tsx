import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

import { RefusalRow } from './RefusalRow';

export function RefusalList(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { refusals, dismissRefusals } = useSyncState();
  return (
    <>
      <Card isFlush>
        {refusals.map((refusal, index) => (
          <RefusalRow key={refusal.writeId} refusal={refusal} hasDivider={index > 0} />
        ))}
      </Card>
      <Button variant="secondary" label={t('refusals.clear')} onPress={dismissRefusals} />
    </>
  );
}
