import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InstructionsField } from '@/components/emergencyCard/InstructionsField';
import { goBack, HeaderIconButton, MissingRecordScreen, SubScreen } from '@/components/navigation';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Button, SectionHeader, Text, TextField, useDiscardGuard } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { checkStageTargets } from '@/domain/sickDays/stageChecks';
import { createStageFormValues, createStageSchema } from '@/domain/sickDays/stageForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useStandingTargets } from '@/hooks/useTargetSchedule';
import { API_LIMITS } from '@/types/apiLimits';
import type { RecordEdit, SickDayStage } from '@/types/records';

import { FeedPicker } from './FeedPicker';
import { StageFeedFields } from './StageFeedFields';
import { StageTargetFields } from './StageTargetFields';
import { useStageSaver } from './useStageSaver';

function StageForm({ stage }: { stage: SickDayStage | undefined }): ReactElement {
  const { t } = useTranslation(['sickDays', 'common']);
  const { createUuid } = useServices();
  const { displayName, disorder } = useActiveProfile();
  const { decimalSeparator } = useFormat();
  const context = { stage, disorder, decimalSeparator, standingTargets: useStandingTargets() };
  const form = useForm({
    defaultValues: createStageFormValues(context),
    resolver: zodResolver(createStageSchema(context)),
  });
  const { control, formState } = form;
  const feeds = useFieldArray({ control, name: 'feeds', keyName: 'key' });
  const foodEdits = useRef<RecordEdit[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const { getName } = useTargetFormat();
  const saveStage = useStageSaver(stage);
  const deleteStage = useDeleteWithUndo('sick_day_stage', ({ name }) =>
    t('form.deleted', { name }),
  );
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);

  async function leaveAfterWrite(write: Promise<boolean>): Promise<void> {
    if (!(await write)) return;
    allowLeaving();
    goBack();
  }

  const submitForm = (): Promise<void> =>
    form.handleSubmit(async (terms) => {
      const checks = checkStageTargets(terms.targets, {
        ...context,
        getName,
        savedTargets: stage?.targets ?? [],
      });
      if (await confirmPlausible(checks))
        await leaveAfterWrite(saveStage(terms, foodEdits.current));
    })();

  if (isPicking) {
    return (
      <>
        <FeedPicker
          onPick={(portion, edits) => {
            feeds.append({ id: createUuid(), portion, times: [] });
            foodEdits.current.push(...edits);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
        {discardDialog}
      </>
    );
  }

  return (
    <FormProvider {...form}>
      <SubScreen
        title={t(stage ? 'form.editTitle' : 'plan.addStage')}
        profileName={displayName}
        headerRight={
          stage && (
            <HeaderIconButton
              icon="trash-outline"
              color="danger"
              label={t('form.delete')}
              onPress={() => leaveAfterWrite(deleteStage(stage))}
            />
          )
        }
        footer={
          <Button label={t('form.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
        }
      >
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          returnKeyType="done"
        />
        <StageTargetFields />
        <SectionHeader title={t('form.feeds')} />
        <Text variant="caption" color="muted">
          {t('form.feedsHint')}
        </Text>
        {feeds.fields.map(({ key }, index) => (
          <StageFeedFields
            key={key}
            index={index}
            onChangePortion={(portion, edits) => {
              form.setValue(`feeds.${index}.portion`, portion, { shouldDirty: true });
              foodEdits.current.push(...edits);
            }}
            onRemove={() => feeds.remove(index)}
          />
        ))}
        {feeds.fields.length < API_LIMITS.maxFeedsPerStage && (
          <Button
            variant="secondary"
            icon="add"
            label={t('form.addFeed')}
            onPress={() => setIsPicking(true)}
          />
        )}
        <InstructionsField
          control={control}
          name="instructions"
          hint={t('form.instructionsHint')}
        />
        {plausibilityDialog}
        {discardDialog}
      </SubScreen>
    </FormProvider>
  );
}

export function StageScreen(): ReactElement {
  const { t } = useTranslation('sickDays');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const stage = useEditedRecord('sick_day_stage', id);
  if (!id || stage) return <StageForm stage={stage} />;
  return (
    <MissingRecordScreen
      screenTitle={t('form.editTitle')}
      icon="trash-outline"
      title={t('form.missing')}
    />
  );
}
