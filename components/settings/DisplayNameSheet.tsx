import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/careTeam/DisplayNameField';
import { FormSheet } from '@/components/ui';
import { displayNameFormSchema } from '@/domain/careTeam/forms';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

export function DisplayNameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { user, updateDisplayName } = useSession();
  const getErrorMessage = useErrorMessage();
  const toast = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(displayNameFormSchema),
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
    <FormSheet
      title={t('name.title')}
      formState={formState}
      submitLabel={t('common:save')}
      onSubmit={saveName}
      onClose={onClose}
    >
      <DisplayNameField
        control={control}
        name="displayName"
        autoFocus
        onSubmitEditing={() => saveName()}
      />
    </FormSheet>
  );
}
