import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';

import type { PendingConfirmation } from './useDoseWriter';
import { useMedicationFormat } from './useMedicationFormat';

export function SecondDoseDialog({ conflict, respond }: PendingConfirmation): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDose, formatAuthor, formatMoment } = useMedicationFormat();
  const { dose, reason } = conflict;
  return (
    <ConfirmDialog
      isDestructive
      title={t(`secondDose.${reason}`)}
      message={t('secondDose.message', {
        name: dose.medicationName,
        dose: formatDose(dose.amount, dose.unit),
        author: formatAuthor(dose),
        moment: formatMoment({ date: dose.localDate, time: dose.localTime }),
      })}
      confirmLabel={t('secondDose.confirm')}
      onConfirm={() => respond(true)}
      onCancel={() => respond(false)}
    />
  );
}
