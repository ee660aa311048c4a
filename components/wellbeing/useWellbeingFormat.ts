import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  createWellbeingFormatter,
  type WellbeingFormatter,
} from '@/domain/wellbeing/wellbeingFormatter';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

/** Shared by all rows, because a formatter compiles the urgent phrases. */
const getFormatter = memoizeByIdentity((i18n: I18n) =>
  createWellbeingFormatter(i18n.getFixedT(null, 'wellbeing')),
);

export function useWellbeingFormat(): WellbeingFormatter {
  return getFormatter(useTranslation().i18n);
}
