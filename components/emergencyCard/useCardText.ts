import { type CardText, createCardText } from '@/domain/emergencyCard/cardText';
import { useFormat } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';
import type { Formatter } from '@/utils/format';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

const getCardText = memoizeByIdentity((format: Formatter) => createCardText(format, i18n));

export function useCardText(): CardText {
  return getCardText(useFormat());
}
