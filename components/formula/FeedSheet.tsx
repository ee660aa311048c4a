import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TakenAtFields } from '@/components/medications/TakenAtFields';
import { useMedicationFormat } from '@/components/medications/useMedicationFormat';
import { Button, Chip, ChipRow, Field, NumberField, Sheet } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createFeedSchema } from '@/domain/formula/feedForm';
import type { FeedSlot } from '@/domain/formula/types';
import { getRecordingTime } from '@/domain/medications/doseRecords';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getMeasureSymbol, scalePortion } from '@/domain/nutrition/portionUnits';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';

import { useFeedFormat } from './useFeedFormat';
import type { FeedWriter } from './useFeedWriter';

const PARTS = { quarter: 0.25, half: 0.5, threeQuarters: 0.75 } as const;
const PART_NAMES = Object.keys(PARTS) as (keyof typeof PARTS)[];

interface FeedSheetProps {
  slot: FeedSlot;
  writer: FeedWriter;
  onClose(): void;
}

/** Logs part of a feed with one more tap, any other amount or time, or a skip. */
export function FeedSheet({ slot, writer, onClose }: FeedSheetProps): ReactElement {
  const { t } = useTranslation(['formula', 'medications']);
  const { getTime } = useServices();
  const { decimalSeparator, formatInput } = useFormat();
  const { formatMoment } = useMedicationFormat();
  const { formatAmount } = useFeedFormat();
  const { displayName: name } = useActiveProfile();
  const planned = useFoodLookup().refreshPortion(slot.prescription.portion);
  const formatQuantity = ({ serving, grams }: typeof planned): string =>
    formatInput(serving?.quantity ?? grams);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createFeedSchema(planned, slot, decimalSeparator, getTime)),
    defaultValues: {
      quantity: formatQuantity(planned),
      ...toOccurrence(getRecordingTime(slot, getTime())),
    },
  });
  const unit = getMeasureSymbol(planned.serving);

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) onClose();
  }

  const submitForm = handleSubmit((input) => closeAfterWrite(writer.logFeed(slot, input)));

  function logPart(factor: number): Promise<void> {
    setValue('quantity', formatQuantity(scalePortion(planned, factor)));
    return submitForm();
  }

  return (
    <Sheet
      title={planned.snapshot.name}
      subtitle={t('medications:dose.scheduledFor', { name, moment: formatMoment(slot) })}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <Button label={t('feed.log')} icon="checkmark" onPress={submitForm} />
          <Button
            label={t('feed.skip')}
            variant="secondary"
            onPress={() => closeAfterWrite(writer.skipFeed(slot))}
          />
        </>
      }
      onClose={onClose}
    >
      <Field label={t('feed.parts', { amount: formatAmount(planned) })}>
        <ChipRow>
          {PART_NAMES.map((part) => (
            <Chip
              key={part}
              label={t(`feed.${part}`, {
                amount: formatAmount(scalePortion(planned, PARTS[part])),
              })}
              onPress={() => logPart(PARTS[part])}
            />
          ))}
        </ChipRow>
      </Field>
      <NumberField
        control={control}
        name="quantity"
        label={t('feed.amount')}
        unit={unit ?? `× ${planned.serving?.label}`}
        syntax={{ allowsFraction: true, unit }}
      />
      <TakenAtFields control={control} dateName="date" timeName="time" />
    </Sheet>
  );
}
