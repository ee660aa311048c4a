import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/careTeam/DisplayNameField';
import { Button, Sheet } from '@/components/ui';
import { joinFormSchema } from '@/domain/careTeam/forms';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

const nameFormSchema = joinFormSchema.pick({ displayName: true });

export function DisplayNameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { user, updateDisplayName } = useSession();
  const getErrorMessage = useErrorMessage();
  const toast = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });

  const saveName = handleSubmit(async ({ displayName }) => {
    try {
      await updateDisplayName(displayName);
      toast.showSuccess(t('name.saved'));
      onClose();
    } catch (error) {
      setError('displayName', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      title={t('name.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} isLoading={formState.isSubmitting} onPress={saveName} />
      }
    >
      <DisplayNameField
        control={control}
        name="displayName"
        autoFocus
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}
