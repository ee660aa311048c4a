import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HeaderIconButton, SubScreen } from '@/components/navigation';
import { Button, Column, DateField, Row, TextField, TimeField } from '@/components/ui';
import type { EntryDetails } from '@/domain/wellbeing/entryForms';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';

import type { EntryEditor, EntryKind } from './useEntryEditor';

/** At the default text size. The two fields stack when they do not fit side by side. */
const MIN_DATE_WIDTH = 152;
const MIN_TIME_WIDTH = 124;

interface EntryFormFrameProps {
  kind: EntryKind;
  editor: EntryEditor;
  onSubmit(): unknown;
  /** Pinned above the Save button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** The screen around a mood's or a symptom's own fields. It needs a `FormProvider`. */
export function EntryFormFrame({
  kind,
  editor: { deleteEntry, discardDialog },
  onSubmit,
  notice,
  children,
}: EntryFormFrameProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { displayName } = useActiveProfile();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { control } = useFormContext<EntryDetails>();
  const { isSubmitting } = useFormState({ control });

  return (
    <SubScreen
      title={t(deleteEntry ? `${kind}.editTitle` : `${kind}.title`)}
      profileName={displayName}
      headerRight={
        deleteEntry && (
          <HeaderIconButton
            icon="trash-outline"
            color="danger"
            label={t(`${kind}.delete`)}
            onPress={deleteEntry}
          />
        )
      }
      footer={
        <Column gap="xs">
          {notice}
          <Button label={t(`${kind}.save`)} isLoading={isSubmitting} onPress={onSubmit} />
        </Column>
      }
    >
      {children}
      <Row align="flex-start" canWrap>
        <DateField
          control={control}
          name="localDate"
          label={t('entry.date')}
          maximumDate={today}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}
        />
        <TimeField
          control={control}
          name="localTime"
          label={t('entry.time')}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}
        />
      </Row>
      <TextField
        control={control}
        name="note"
        multiline
        label={t('entry.note')}
        placeholder={t(`${kind}.notePlaceholder`)}
      />
      {discardDialog}
    </SubScreen>
  );
}
