import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Button, FormSheet } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createPendingSampleSchema, type SampleData } from '@/domain/labs/sampleFields';
import { checkBeforeBirth, checkDuplicate } from '@/domain/plausibility/rules';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { PendingSample } from '@/types/records';
import { toLocalDate, toLocalTime } from '@/utils/dates';

import { SampleFields } from './SampleFields';

interface PendingSampleSheetProps {
  /** As it was when the sheet opened. Without it, a sample taken now is added. */
  sample?: PendingSample;
  onClose(): void;
}

export function PendingSampleSheet({ sample, onClose }: PendingSampleSheetProps): ReactElement {
  const { t } = useTranslation('labs');
  const { getTime } = useServices();
  const { birthDate, displayName } = useActiveProfile();
  const { saveRecord } = useRecordWriter();
  const deleteSample = useDeleteWithUndo('pending_sample', t('pending.deleted'));
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const formatDate = useDateFormat();
  const toast = useToast();
  const id = useRecordId(sample?.id);
  const otherSamples = useRecords('pending_sample').filter((other) => other.id !== id);
  const { control, formState, handleSubmit } = useForm<SampleData>({
    resolver: zodResolver(createPendingSampleSchema(getTime)),
    defaultValues: sample ?? {
      collectedAt: toLocalDate(getTime()),
      collectedTime: toLocalTime(getTime()),
      note: '',
    },
  });

  const submitForm = handleSubmit(async (data) => {
    const date = formatDate(data.collectedAt);
    const isRepeat =
      !sample && otherSamples.some((other) => other.collectedAt === data.collectedAt);
    const isPlausible = await confirmPlausible([
      checkBeforeBirth(data.collectedAt, birthDate),
      checkDuplicate(isRepeat ? t('pending.named', { date }) : null),
    ]);
    const saved = isPlausible && (await saveRecord('pending_sample', data, { id, base: sample }));
    if (!saved) return;
    onClose();
    toast.showSuccess(t('pending.saved', { date }), { onUndo: saved.undo });
  });

  return (
    <FormSheet
      title={t('pending.sheetTitle')}
      subtitle={t('pending.sheetSubtitle', { name: displayName })}
      formState={formState}
      submitLabel={t('pending.save')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SampleFields control={control} />
      {sample && (
        <Button
          variant="text"
          tone="danger"
          icon="trash-outline"
          label={t('pending.delete')}
          onPress={async () => (await deleteSample(sample)) && onClose()}
        />
      )}
      {plausibilityDialog}
    </FormSheet>
  );
}
