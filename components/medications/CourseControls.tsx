import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { Button, Column, ConfirmDialog } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { toRecordEdits } from '@/domain/medications/medicationEdits';
import { createActivationEdits } from '@/domain/medications/revisionEdits';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';

import type { CourseEntity, CourseRevision, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

type Command = 'stop' | 'resume' | 'delete';

interface CourseControlsProps<E extends CourseEntity> {
  view: CourseView<E>;
  /** Absent while the first prescription has not synced. */
  current: CourseRevision<E> | undefined;
}

/** Stop or resume, and delete. Each asks first. */
export function CourseControls<E extends CourseEntity>({
  view,
  current,
}: CourseControlsProps<E>): ReactElement | null {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { formatTerms } = useMedicationFormat();
  const { saveRecords } = useRecordWriter();
  const { canWrite } = usePermissions();
  const toast = useToast();
  const [pendingCommand, setPendingCommand] = useState<Command | null>(null);
  const { name, kind, prescriptions } = view;
  const entity: CourseEntity = view.entity;
  const toggleCommand = current?.isActive ? 'stop' : 'resume';
  if (!canWrite(entity)) return null;

  async function runCommand(command: Command): Promise<void> {
    setPendingCommand(null);
    const edits =
      command === 'delete'
        ? view.createDeletionEdits()
        : toRecordEdits(
            view.entity,
            createActivationEdits(kind, prescriptions, command === 'resume', getTime()),
          );
    const saved = await saveRecords(edits);
    if (!saved) return;
    toast.showSuccess(t(`commands.${command}.done`, { name }), { onUndo: saved.undo });
    if (command === 'delete') goBack();
  }

  return (
    <Column>
      {current && (
        <Button
          label={t(`commands.${toggleCommand}.${entity}.label`)}
          icon={current.isActive ? 'pause-outline' : 'play-outline'}
          variant={current.isActive ? 'secondary' : 'primary'}
          onPress={() => setPendingCommand(toggleCommand)}
        />
      )}
      <Button
        label={t(`commands.delete.${entity}.label`)}
        icon="trash-outline"
        variant="secondary"
        tone="danger"
        onPress={() => setPendingCommand('delete')}
      />
      {pendingCommand && (
        <ConfirmDialog
          title={t(`commands.${pendingCommand}.title`, { name })}
          message={t(`commands.${pendingCommand}.${entity}.message`, {
            prescription: current ? formatTerms(view.formatAmount(current), current.schedule) : '',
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
