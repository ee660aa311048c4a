import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { getDialUrl } from '@/domain/emergencyCard/phoneNumber';
import { useToast } from '@/hooks/useToast';

/** Returns a function that dials `phone`, or shows it if this device cannot. */
export function useStartCall(): (phone: string) => void {
  const { t } = useTranslation('wellbeing');
  const toast = useToast();
  return (phone) => {
    const showNumber = (): void => toast.showError(t('card.callFailed', { phone }));
    const dialUrl = getDialUrl(phone);
    if (dialUrl) openURL(dialUrl).catch(showNumber);
    else showNumber();
  };
}
