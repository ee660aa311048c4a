import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, type IconName, ListRow, SectionHeader } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Prescription } from '@/types/records';

import { useMedicationFormat } from './useMedicationFormat';

const EVENT_ICONS = {
  started: 'flag-outline',
  changed: 'swap-horizontal-outline',
  stopped: 'pause-outline',
  resumed: 'play-outline',
} satisfies Record<string, IconName>;

function getEvent(
  prescription: Prescription,
  previous: Prescription | undefined,
): keyof typeof EVENT_ICONS {
  if (previous === undefined) return prescription.isActive ? 'started' : 'stopped';
  if (prescription.isActive === previous.isActive) return 'changed';
  return prescription.isActive ? 'resumed' : 'stopped';
}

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
    const event = getEvent(prescription, prescriptions[index - 1]);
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
