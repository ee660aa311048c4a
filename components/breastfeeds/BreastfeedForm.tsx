import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HeaderIconButton, SubScreen } from '@/components/navigation';
import { EntryTimeRow } from '@/components/portion/EntryTimeRow';
import { Button, Card, Chip, ChipRow, ChoiceField, NumberField, Text } from '@/components/ui';
import {
  BREAST_SIDES,
  createBreastfeedSchema,
  MINUTES_SYNTAX,
} from '@/domain/nutrition/breastfeedForm';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { Breastfeed } from '@/types/records';

import { useBreastfeedEditor } from './useBreastfeedEditor';

const USUAL_MINUTES = [5, 10, 15, 20, 30];

interface BreastfeedFormProps {
  /** Undefined for a new breastfeed on `date`. */
  feed: Breastfeed | undefined;
  date: LocalDate;
}

export function BreastfeedForm({ feed, date }: BreastfeedFormProps): ReactElement {
  const { t } = useTranslation(['feeds', 'nutrition', 'common']);
  const { decimalSeparator, formatInput } = useFormat();
  const { displayName } = useActiveProfile();
  const { canEdit, canWrite } = usePermissions();
  const today = useToday();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createBreastfeedSchema(decimalSeparator)),
    defaultValues: { minutes: formatInput(feed?.minutes ?? null), side: feed?.side ?? null },
  });
  const editor = useBreastfeedEditor(feed, date, formState.isDirty);
  const canSave = feed ? canEdit('breastfeed', feed) : canWrite('breastfeed');

  return (
    <SubScreen
      title={t('breastfeed.title')}
      profileName={displayName}
      headerRight={
        feed &&
        canSave && (
          <HeaderIconButton
            icon="trash-outline"
            color="danger"
            label={t('breastfeed.delete')}
            onPress={() => editor.deleteFeed(feed)}
          />
        )
      }
      footer={
        canSave && <Button label={t('breastfeed.save')} onPress={handleSubmit(editor.saveFeed)} />
      }
    >
      <Card>
        <NumberField
          control={control}
          name="minutes"
          label={t('breastfeed.minutes')}
          unit={t('breastfeed.minutesUnit')}
          syntax={MINUTES_SYNTAX}
          keyboardType="number-pad"
          errorValues={{ max: API_LIMITS.maxBreastfeedMinutes }}
        />
        <ChipRow>
          {USUAL_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={formatInput(minutes)}
              aria-label={t('common:duration.minutes', { minutes })}
              onPress={() =>
                setValue('minutes', formatInput(minutes), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
        <ChoiceField
          control={control}
          name="side"
          variant="segments"
          label={t('breastfeed.side')}
          options={BREAST_SIDES.map((value) => ({ value, label: t(`nutrition:sides.${value}`) }))}
        />
      </Card>
      <Card isFlush>
        <EntryTimeRow value={editor.time} maximumDate={today} onChange={editor.changeTime} />
      </Card>
      <Text variant="caption" color="muted">
        {t('breastfeed.note')}
      </Text>
      {editor.discardDialog}
    </SubScreen>
  );
}
