import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, type IconName, ListRow, SectionHeader } from '@/components/ui';
import { getPrescriptionEvent, type PrescriptionEvent } from '@/domain/medications/prescriptions';
import { useFormat } from '@/hooks/useFormat';
import type { Prescription } from '@/types/records';

import { useMedicationFormat } from './useMedicationFormat';

const EVENT_ICONS = {
  started: 'flag-outline',
  changed: 'swap-horizontal-outline',
  stopped: 'pause-outline',
  resumed: 'play-outline',
} satisfies Record<PrescriptionEvent, IconName>;

/** `prescriptions` is in order of taking effect; the card shows the latest first. */
export function PrescriptionHistoryCard({
  prescriptions,
}: {
  prescriptions: readonly Prescription[];
}): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormat();
  const { formatPrescription } = useMedicationFormat();
  const rows = prescriptions.map((prescription, index) => {
    const event = getPrescriptionEvent(prescription, prescriptions[index - 1]);
    return (
      <ListRow
        key={prescription.id}
        title={t(`prescriptions.${event}`, { date: formatDate(prescription.effectiveFrom) })}
        subtitle={event === 'stopped' ? '' : formatPrescription(prescription)}
        leading={<Icon name={EVENT_ICONS[event]} size={24} />}
        hasDivider
      />
    );
  });

  return (
    <Card isFlush>
      <SectionHeader title={t('prescriptions.title')} placement="list" />
      {rows.reverse()}
    </Card>
  );
}
