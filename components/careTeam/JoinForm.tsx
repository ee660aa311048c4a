import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { SubScreen } from '@/components/navigation';
import { Button, Column, IconCircle, Text, TextField, useDiscardGuard } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { joinFormSchema } from '@/domain/careTeam/forms';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useApi } from '@/hooks/useSession';
import { API_LIMITS } from '@/types/apiLimits';
import type { Schemas } from '@/types/records';

import { DisplayNameField } from './DisplayNameField';
import { useDisplayNamePrompt } from './useDisplayNamePrompt';

interface JoinFormProps {
  initialCode: string;
  onAccepted(invite: Schemas['AcceptedInvite']): void;
  onBack(): void;
}

export function JoinForm({ initialCode, onAccepted, onBack }: JoinFormProps): ReactElement {
  const { t } = useTranslation('careTeam');
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const { defaultName, needsName, saveName } = useDisplayNamePrompt();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: initialCode, displayName: defaultName },
  });
  const { discardDialog } = useDiscardGuard(formState.isDirty);

  const acceptInvite = handleSubmit(async ({ code, displayName }) => {
    try {
      await saveName(displayName);
      onAccepted(await getData(api.POST('/invites/accept', { body: { code } })));
    } catch (error) {
      const isMember = hasErrorCode(error, 'already_member');
      setError('code', { message: isMember ? t('join.alreadyMember') : getErrorMessage(error) });
    }
  });

  return (
    <SubScreen
      title={t('join.title')}
      onBack={onBack}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('join.submit')}
          isLoading={formState.isSubmitting}
          onPress={acceptInvite}
        />
      }
    >
      <Column align="center" gap="ms">
        <IconCircle icon="people-outline" size={72} />
        <Text color="muted" align="center">
          {t('join.message')}
        </Text>
      </Column>
      <TextField
        control={control}
        name="code"
        label={t('join.code')}
        errorValues={{ length: API_LIMITS.inviteCodeLength }}
        variant="figure"
        inputStyle={styles.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={initialCode === ''}
        onSubmitEditing={() => acceptInvite()}
      />
      {needsName && (
        <DisplayNameField
          control={control}
          name="displayName"

          onSubmitEditing={() => acceptInvite()}
        />
      )}
      {discardDialog}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.lg },
  code: { minHeight: 60, textAlign: 'center', letterSpacing: 4 },
});
