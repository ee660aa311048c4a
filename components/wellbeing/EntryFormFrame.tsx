import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HeaderIconButton, SubScreen } from '@/components/navigation';
import { Button, Column, DateField, FieldError, Row, TextField, TimeField } from '@/components/ui';
import type { EntryDetails } from '@/domain/wellbeing/entryForms';
import type { Observation } from '@/domain/wellbeing/urgency';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';

import { UrgentSymptomSheet } from './UrgentSymptomSheet';
import type { EntryEditor, EntryKind } from './useEntryEditor';
import { useWellbeingFormat } from './useWellbeingFormat';

/** At the default text size. The two fields stack when they do not fit side by side. */
const MIN_DATE_WIDTH = 152;
const MIN_TIME_WIDTH = 124;

interface EntryFormFrameProps {
  kind: EntryKind;
  editor: EntryEditor;
  onSubmit(): unknown;
  /** The form's own fields as they stand, for the hint that something is urgent. */
  observation?: Observation;
  /** Pinned above the Save button. */
  error?: string;
  children: ReactNode;
}

/** The screen around an entry's own fields. It needs a `FormProvider`. */
export function EntryFormFrame({
  kind,
  editor: { deleteEntry, dialogs },
  onSubmit,
  observation,
  error,
  children,
}: EntryFormFrameProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { displayName, disorder } = useActiveProfile();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { control } = useFormContext<EntryDetails>();
  const { isSubmitting } = useFormState({ control });
  const note = useWatch({ control, name: 'note' });
  const urgentNames = useWellbeingFormat().listUrgentNames({ ...observation, note }, disorder);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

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
          <FieldError message={error} />
          {urgentNames.length > 0 && (
            <Button
              variant="tinted"
              tone="warning"
              size="small"
              icon="call"
              label={t('urgent.hint')}
              onPress={() => setIsPromptVisible(true)}
            />
          )}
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
      {dialogs}
      {isPromptVisible && (
        <UrgentSymptomSheet symptomNames={urgentNames} onClose={() => setIsPromptVisible(false)} />
      )}
    </SubScreen>
  );
}
