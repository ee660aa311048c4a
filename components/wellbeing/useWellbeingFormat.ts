import {
  createWellbeingFormatter,
  type WellbeingFormatter,
} from '@/domain/wellbeing/wellbeingFormatter';
import { i18n } from '@/locales/i18n';

let formatter: WellbeingFormatter | undefined;

/** All rows share one formatter, because it compiles the urgent phrases. */
function getFormatter(): WellbeingFormatter {
  return (formatter ??= createWellbeingFormatter(i18n.getFixedT(null, 'wellbeing')));
}

export function useWellbeingFormat(): WellbeingFormatter {
  return getFormatter();
}
