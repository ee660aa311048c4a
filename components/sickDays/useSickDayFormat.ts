import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createSickDayFormatter, type SickDayFormatter } from '@/domain/sickDays/sickDayFormatter';
import { useFormat } from '@/hooks/useFormat';

export function useSickDayFormat(): SickDayFormatter {
  const { t } = useTranslation('sickDays');
  const format = useFormat();
  return useMemo(() => createSickDayFormatter(format, t), [format, t]);
}
