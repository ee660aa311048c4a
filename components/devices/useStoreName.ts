import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

/** "Apple Health" or "Health Connect". */
export function useStoreName(): string {
  const { t } = useTranslation('devices');
  return t(`stores.${useServices().healthStore.platform}`);
}
