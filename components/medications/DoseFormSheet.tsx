import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createDoseSchema, type DoseFormValues } from '@/domain/medications/doseForm';
import type { DoseData } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { MedDose } from '@/types/records';

import { AmountFields } from './AmountFields';
import { TakenAtFields } from './TakenAtFields';
import type { DoseWriter } from './useDoseWriter';
import { useMedicationFormat } from './useMedicationFormat';

interface DoseFormSheetProps {
  /** The initial values. */
  dose: DoseData;
  /** The record that saving replaces. */
  record?: MedDose;
  /** The medication's note. */
  note?: string;
  writer: DoseWriter;
  onClose(): void;
}

export function DoseFormSheet({
  dose,
  record,
  note,
  writer,
  onClose,
}: DoseFormSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { decimalSeparator, formatInput } = useFormat();
  const { formatMoment } = useMedicationFormat();
  const { displayName: name } = useActiveProfile();
  const form = useForm<DoseFormValues, unknown, DoseData>({
    resolver: (values, ...rest) =>
      zodResolver(createDoseSchema(dose, values.unit, decimalSeparator, getTime))(values, ...rest),
    defaultValues: {
      amount: formatInput(dose.amount),
      unit: dose.unit,
      date: dose.localDate,
      time: dose.localTime,
    },
  });
  const { control, formState, handleSubmit } = form;
  const occurrence = dose.scheduledOccurrence;

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) onClose();
  }

  const footer = (
    <>
      <Button
        label={t(record?.status === 'taken' ? 'dose.saveCorrection' : 'dose.markTaken')}
        icon="checkmark"
        onPress={handleSubmit((data) => closeAfterWrite(writer.saveDose(data, record)))}
      />
      {record && (
        <Button
          label={t('dose.remove')}
          variant="text"
          tone="danger"
          onPress={() => closeAfterWrite(writer.deleteDose(record))}
        />
      )}
      {!record && occurrence && (
        <Button
          label={t('dose.skip')}
          variant="secondary"
          onPress={() => closeAfterWrite(writer.saveDose({ ...dose, status: 'skipped' }))}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={dose.medicationName}
      subtitle={
        occurrence
          ? t('dose.scheduledFor', { name, moment: formatMoment(occurrence) })
          : t('dose.unscheduledFor', { name })
      }
      hasUnsavedChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      {note ? <Text color="muted">{note}</Text> : null}
      <FormProvider {...form}>
        <AmountFields amountLabel={t('dose.amount')} saved={dose} />
      </FormProvider>
      <TakenAtFields control={control} dateName="date" timeName="time" />
    </Sheet>
  );
}
