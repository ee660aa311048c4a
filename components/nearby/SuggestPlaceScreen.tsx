import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Banner, Button, ChoiceField, Text, TextField, useDiscardGuard } from '@/components/ui';
import { PLACE_TYPES } from '@/domain/places/places';
import { type SuggestionForm, suggestionSchema } from '@/domain/places/suggestionForm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';

import { useSendSuggestion } from './useSuggestions';

export function SuggestPlaceScreen(): ReactElement {
  const { t } = useTranslation('nearby');
  const { city = '' } = useLocalSearchParams<{ city?: string }>();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const submission = useSendSuggestion();
  const { control, formState, handleSubmit } = useForm<SuggestionForm>({
    resolver: zodResolver(suggestionSchema),
    defaultValues: { name: '', type: 'store', address: '', city, notes: '' },
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);

  function showSuggestion(): void {
    toast.showSuccess(t('form.sent'));
    allowLeaving();
    router.dismissTo({ pathname: '/discover', params: { section: 'nearby' } });
  }

  return (
    <SubScreen
      title={t('suggest')}
      footer={
        <>
          {submission.isError && (
            <Banner tone="warning" message={getErrorMessage(submission.error)} />
          )}
          <Button
            label={t('form.submit')}
            isLoading={submission.isPending}
            onPress={handleSubmit((form) => submission.mutate(form, { onSuccess: showSuggestion }))}
          />
        </>
      }
    >
      <Text color="muted">{t('form.intro')}</Text>
      <TextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="type"
        label={t('form.type')}
        variant="segments"
        options={PLACE_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <TextField
        control={control}
        name="address"
        label={t('form.address')}
        autoCapitalize="words"
      />
      <TextField control={control} name="city" label={t('form.city')} autoCapitalize="words" />
      <TextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        hint={t('form.notesHint')}
        multiline
      />
      {discardDialog}
    </SubScreen>
  );
}
