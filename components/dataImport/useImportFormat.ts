import { useTranslation } from 'react-i18next';

import { NUTRIENTS } from '@/constants/nutrients';
import type { ColumnField } from '@/domain/dataImport/columnFields';
import type { ImportProblem } from '@/domain/dataImport/importTypes';
import { useFormat } from '@/hooks/useFormat';
import type { Nutrient } from '@/types/records';

interface ImportFormat {
  formatProblem(problem: ImportProblem): string;
  formatField(field: ColumnField | null): string;
  /** The interpolation values of a plural message. */
  getCountValues(count: number): { count: number; formattedCount: string };
}

function isNutrient(field: ColumnField): field is Nutrient {
  return NUTRIENTS.some((nutrient) => nutrient === field);
}

export function useImportFormat(): ImportFormat {
  const { t } = useTranslation(['dataImport', 'nutrition']);
  const { formatNumber } = useFormat();
  return {
    formatProblem: ({ code, values }) =>
      t(`problems.${code}`, {
        replace: { ...values, max: formatNumber(Number(values?.max ?? 0)) },
      }),
    formatField(field) {
      if (field === null) return t('columns.skip');
      return isNutrient(field) ? t(`nutrition:nutrients.${field}`) : t(`fields.${field}`);
    },
    getCountValues: (count) => ({ count, formattedCount: formatNumber(count) }),
  };
}
