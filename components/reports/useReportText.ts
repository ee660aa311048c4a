import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createReportText, type ReportText } from '@/domain/reports/reportText';
import { useFormat } from '@/hooks/useFormat';

export function useReportText(): ReportText {
  const { i18n } = useTranslation();
  const format = useFormat();
  return useMemo(() => createReportText(format, i18n), [format, i18n]);
}
