import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { useToast } from '@/hooks/useToast';

const LABEL_URL = 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=';

export function LabelLink({ labelSetId }: { labelSetId: string }): ReactElement {
  const { t } = useTranslation('medications');
  const toast = useToast();
  return (
    <Row>
      <Button
        role="link"
        label={t('detail.label')}
        icon="open-outline"
        variant="secondary"
        size="small"
        onPress={() =>
          openBrowserAsync(LABEL_URL + encodeURIComponent(labelSetId)).catch(() =>
            toast.showError(t('detail.labelFailure')),
          )
        }
      />
    </Row>
  );
}
