import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { Banner, Button, Column, IconCircle, Row, Text, TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { emailFormSchema } from '@/domain/profiles/signInForm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';

import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { Logo } from './Logo';

const FEATURES = [
  { key: 'food', icon: 'restaurant-outline' },
  { key: 'health', icon: 'medkit-outline' },
  { key: 'team', icon: 'people-outline' },
] as const;

/** A shorter window has no room for the feature list above the form. */
const MIN_HEIGHT_FOR_FEATURES = 700;

interface EmailStepProps {
  initialEmail: string;
  notice?: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailStep({ initialEmail, notice, onSubmit }: EmailStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { expiredUser, isRevoked } = useSession();
  const { height, fontScale } = useWindowDimensions();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const bannerMessage = isRevoked ? t('signIn.revoked') : notice;
  const hasNotice = expiredUser !== null || bannerMessage !== undefined;

  const submitEmail = handleSubmit(({ email }) =>
    onSubmit(email).catch((error: unknown) => {
      const isRejected = hasErrorCode(error, 'invalid_input');
      setError('email', {
        message: isRejected ? t('signIn.emailInvalid') : getErrorMessage(error),
      });
    }),
  );

  const footer = (
    <Column gap="md" style={styles.form}>
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button label={t('signIn.submit')} isLoading={formState.isSubmitting} onPress={submitEmail} />
    </Column>
  );

  return (
    <ScreenFrame footer={footer} contentStyle={styles.content}>
      <Column align="center">
        <Logo />
        <Text role="heading" variant="display" style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text color="muted" align="center">
          {t('signIn.tagline')}
        </Text>
      </Column>
      {bannerMessage !== undefined && <Banner message={bannerMessage} />}
      {expiredUser && <ExpiredSessionNotice />}
      {!hasNotice && height / fontScale >= MIN_HEIGHT_FOR_FEATURES && (
        <Column gap="ms" style={styles.features}>
          {FEATURES.map(({ key, icon }) => (
            <Row key={key} gap="ms">
              <IconCircle icon={icon} size={36} />
              <Text variant="label" style={styles.featureText}>
                {t(`signIn.features.${key}`)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  name: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  features: { alignSelf: 'center', maxWidth: '100%' },
  featureText: { flexShrink: 1 },
  form: { padding: SPACING.sm },
});
