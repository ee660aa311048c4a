import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { Button, Column, IconCircle, Text, TextField } from '@/components/ui';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { SPACING } from '@/constants/theme';
import { codeFormSchema } from '@/domain/profiles/signInForm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';
import { API_LIMITS } from '@/types/apiLimits';

import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  challengeId: string;
  onResend(): Promise<void>;
  onChangeEmail(): void;
}

export function CodeStep({
  email,
  challengeId,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { signIn } = useSession();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  useHardwareBack(onChangeEmail);

  const submitCode = handleSubmit(({ code }) =>
    signIn(challengeId, code).catch((error: unknown) =>
      setError('code', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <ScreenFrame
      contentStyle={styles.content}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={formState.isSubmitting}
          onPress={submitCode}
          style={styles.submit}
        />
      }
    >
      <Column align="center">
        <IconCircle icon="mail-unread-outline" size={72} />
        <Text role="heading" variant="largeTitle" align="center">
          {t('signIn.codeTitle')}
        </Text>
        <Text color="muted" align="center" style={styles.message}>
          {t('signIn.codeMessage', { email, minutes: API_LIMITS.signInCodeMinutes })}
        </Text>
      </Column>
      <TextField
        control={control}
        name="code"
        label={t('signIn.code')}
        errorValues={{ length: API_LIMITS.signInCodeLength }}
        variant="figure"
        inputStyle={styles.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
      <Column gap="none">
        <ResendButton onResend={onResend} />
        <Button variant="text" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xl, paddingHorizontal: SPACING.lg },
  message: { alignSelf: 'stretch' },
  code: { minHeight: 60, textAlign: 'center', letterSpacing: 6 },
  submit: { margin: SPACING.sm },
});
