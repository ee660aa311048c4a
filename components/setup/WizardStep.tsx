import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

export const SETUP_STEPS = ['person', 'disorder', 'targets'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

interface WizardStepProps {
  step: SetupStep;
  onBack?(): void;
  headerRight?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function WizardStep({
  step,
  onBack,
  headerRight,
  footer,
  children,
}: WizardStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stepIndex = SETUP_STEPS.indexOf(step);

  const header = (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      <Row isFlexible>
        {onBack && (
          <IconButton
            icon="chevron-back"
            iconSize={26}
            color="text"
            label={t('common:back')}
            onPress={onBack}
          />
        )}
      </Row>
      <Row
        accessible
        role="img"
        aria-label={t('setup.progress', { step: stepIndex + 1, stepCount: SETUP_STEPS.length })}
      >
        {SETUP_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.dot,
              index <= stepIndex && styles.reachedDot,
              index === stepIndex && styles.currentDot,
            ]}
          />
        ))}
      </Row>
      <Row isFlexible justify="flex-end">
        {headerRight}
      </Row>
    </Row>
  );

  return (
    <ScreenFrame header={header} footer={footer} contentStyle={styles.content}>
      <Column gap="xs">
        <Text role="heading" variant="largeTitle">
          {t(`setup.${step}.title`)}
        </Text>
        <Text color="muted">{t(`setup.${step}.message`)}</Text>
      </Column>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { minHeight: MIN_TOUCH_SIZE + SPACING.ms, paddingHorizontal: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.line },
  reachedDot: { backgroundColor: colors.accent.fill },
  currentDot: { width: 28 },
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
}));
