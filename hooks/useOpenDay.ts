import { router } from 'expo-router';

import type { LocalDate } from '@/types/dates';

import { useSelectedDate } from './useToday';

/** Returns a function that shows `date` on the Today tab. */
export function useOpenDay(): (date: LocalDate) => void {
  const [, setSelectedDate] = useSelectedDate();
  return (date) => {
    setSelectedDate(date);
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  };
}
