import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ProgressBar, Row, Text } from '@/components/ui';

import { FileHeading } from './FileHeading';
import { StepFrame } from './StepFrame';

interface ReadingStepProps {
  fileName: string;
  fraction: number;
  onCancel(): void;
}

export function ReadingStep({ fileName, fraction, onCancel }: ReadingStepProps): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const percent = Math.round(fraction * 100);
  const footer = <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />;

  return (
    <StepFrame title={t('title')} onBack={onCancel} footer={footer}>
      <Card>
        <FileHeading fileName={fileName} />
        <View
          accessible
          role="progressbar"
          aria-label={t('reading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressBar fraction={fraction} tone="accent" />
        </View>
        <Row justify="space-between">
          <Text variant="label" color="muted">
            {t('reading')}
          </Text>
          <Text variant="label">{percent}%</Text>
        </Row>
      </Card>
    </StepFrame>
  );
}
