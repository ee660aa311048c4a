import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';

import { FileHeading } from './FileHeading';
import { ImportProgress } from './ImportProgress';
import { StepFrame } from './StepFrame';

interface ReadingStepProps {
  fileName: string;
  fraction: number;
  onCancel(): void;
}

export function ReadingStep({ fileName, fraction, onCancel }: ReadingStepProps): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const footer = <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />;

  return (
    <StepFrame title={t('title')} onBack={onCancel} footer={footer}>
      <Card>
        <FileHeading fileName={fileName} />
        <ImportProgress label={t('reading')} fraction={fraction} />
      </Card>
    </StepFrame>
  );
}
