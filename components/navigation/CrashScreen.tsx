import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FatalErrorScreen } from '@/components/ui/FatalErrorScreen';

/** Replaces the root layout, its providers included, after an error during rendering. */
export function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FatalErrorScreen
      icon="bandage-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      restartLabel={t('crash.restart')}
    />
  );
}
