import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { ConnectionProblem } from '@/domain/devices/connections';

import { useStoreName } from './useStoreName';

export function ProblemBanner({ problem }: { problem: ConnectionProblem }): ReactElement {
  const { t } = useTranslation('devices');
  const { healthStore } = useServices();
  const store = useStoreName();
  const hasSettingsLink = problem === 'denied' || problem === 'empty';
  return (
    <Banner
      tone="warning"
      title={t(`problems.${problem}.title`, { store })}
      message={
        problem === 'failed'
          ? t('problems.failed.message')
          : t(`problems.${problem}.${healthStore.platform}`)
      }
      action={
        hasSettingsLink
          ? { label: t('openSettings'), onPress: () => healthStore.openSettings() }
          : undefined
      }
    />
  );
}
