import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createLabFormatter, type LabFormatter } from '@/domain/labs/labFormatter';
import { useFormat } from '@/hooks/useFormat';

export function useLabFormat(): LabFormatter {
  const { t } = useTranslation('labs');
  const format = useFormat();
  return useMemo(() => createLabFormatter(format, t), [format, t]);
}
