import { type ReactElement, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { RemainingBadge } from '@/components/nutrition/RemainingBadge';
import { Row } from '@/components/ui';
import { previewPortion } from '@/domain/nutrition/portionPreview';
import type { LoggedDay } from '@/hooks/useDayStatus';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Portion } from '@/types/records';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

interface CompactPreviewProps {
  portion: Portion;
  day: LoggedDay;
}

/** The preview in one line, while the keyboard or a small screen hides the full one. */
export function CompactPreview({ portion, day }: CompactPreviewProps): ReactElement | null {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isNarrow = useIsNarrowWindow();
  if (!isKeyboardVisible && !isNarrow) return null;
  const { amount, statusAfter } = previewPortion(portion, day);
  return (
    <Row justify="space-between" canWrap>
      <AmountText variant="heading" nutrient={day.primaryNutrient} amount={amount} />
      {statusAfter && <RemainingBadge status={statusAfter} isPreview />}
    </Row>
  );
}
