import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { Button, Column, ConfirmDialog } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createActivationEdits, createDeletionEdits } from '@/domain/medications/medicationEdits';
import type { MedicationHistory } from '@/domain/medications/types';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { Prescription } from '@/types/records';

import { useMedicationFormat } from './useMedicationFormat';

type Command = 'stop' | 'resume' | 'delete';

interface MedicationControlsProps {
  history: MedicationHistory;
  /** Absent while the first prescription has not synced. */
  current: Prescription | undefined;
}

/** Stop or resume, and delete. Each asks first. */
export function MedicationControls({ history, current }: MedicationControlsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { formatPrescription } = useMedicationFormat();
  const { saveRecords } = useRecordWriter();
  const toast = useToast();
  const [pendingCommand, setPendingCommand] = useState<Command | null>(null);
  const { name } = history.medication;
  const toggleCommand = current?.isActive ? 'stop' : 'resume';

  async function runCommand(command: Command): Promise<void> {
    setPendingCommand(null);
    const edits =
      command === 'delete'
        ? createDeletionEdits(history)
        : current &&
          createActivationEdits(history.prescriptions, current, command === 'resume', getTime());
    if (!edits || (await saveRecords(edits)) === null) return;
    toast.showSuccess(t(`commands.${command}.done`, { name }));
    if (command === 'delete') goBack();
  }

  return (
    <Column>
      {current && (
        <Button
          label={t(`commands.${toggleCommand}.label`)}
          icon={current.isActive ? 'pause-outline' : 'play-outline'}
          variant={current.isActive ? 'secondary' : 'primary'}
          onPress={() => setPendingCommand(toggleCommand)}
        />
      )}
      <Button
        label={t('commands.delete.label')}
        icon="trash-outline"
        variant="secondary"
        tone="danger"
        onPress={() => setPendingCommand('delete')}
      />
      {pendingCommand && (
        <ConfirmDialog
          title={t(`commands.${pendingCommand}.title`, { name })}
          message={t(`commands.${pendingCommand}.message`, {
            prescription: current ? formatPrescription(current) : '',
          })}
          confirmLabel={t(`commands.${pendingCommand}.confirm`)}
          isDestructive={pendingCommand === 'delete'}
          onConfirm={() => runCommand(pendingCommand)}
          onCancel={() => setPendingCommand(null)}
        />
      )}
    </Column>
  );
}
