import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/domain/duration';

export function useDurationFormat(): (minuteCount: number) => string {
  const { t } = useTranslation();
  return (minuteCount) => formatDuration(minuteCount, t);
}
