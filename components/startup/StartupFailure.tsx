import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FatalErrorScreen } from '@/components/ui/FatalErrorScreen';

export function StartupFailure(): ReactElement {
  const { t } = useTranslation('startup');
  return (
    <FatalErrorScreen
      icon="file-tray-outline"
      title={t('title')}
      message={t('message')}
      restartLabel={t('restart')}
    />
  );
}
