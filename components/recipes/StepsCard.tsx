import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Row, SectionHeader, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

const MARKER_SIZE = 28;

export function StepsCard({ steps }: { steps: readonly string[] }): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Card>
      <SectionHeader placement="card" title={t('detail.steps')} trailing={t('detail.stepsHint')} />
      {steps.map((text, index) => (
        <StepRow key={index} stepNumber={index + 1} text={text} />
      ))}
    </Card>
  );
}

function StepRow({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  const styles = useStyles();
  const [isDone, setIsDone] = useState(false);
  return (
    <Touchable role="checkbox" aria-checked={isDone} onPress={() => setIsDone(!isDone)}>
      <Row gap="ms" align="flex-start">
        <View style={[styles.marker, isDone && styles.doneMarker]}>
          {isDone ? (
            <Icon name="checkmark" size={18} color="onFill" />
          ) : (
            <Text variant="captionStrong" color="accent">
              {stepNumber}
            </Text>
          )}
        </View>
        <Text color={isDone ? 'muted' : 'text'} style={styles.text}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent.tint,
  },
  doneMarker: { backgroundColor: colors.accent.fill },
  text: { flex: 1, paddingVertical: SPACING.xs },
}));
