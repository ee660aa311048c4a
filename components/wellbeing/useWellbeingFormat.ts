import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createWellbeingFormatter,
  type WellbeingFormatter,
} from '@/domain/wellbeing/wellbeingFormatter';

export function useWellbeingFormat(): WellbeingFormatter {
  const { t } = useTranslation('wellbeing');
  return useMemo(() => createWellbeingFormatter(t), [t]);
}
