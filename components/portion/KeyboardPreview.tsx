import { type ReactElement, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { RemainingBadge } from '@/components/nutrition/RemainingBadge';
import { Row } from '@/components/ui';
import { previewPortion } from '@/domain/nutrition/portionPreview';
import type { LoggedDay } from '@/hooks/useDayStatus';
import type { Portion } from '@/types/records';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

interface KeyboardPreviewProps {
  portion: Portion;
  day: LoggedDay;
}

/** The preview in one line, while the keyboard covers the full one. */
export function KeyboardPreview({ portion, day }: KeyboardPreviewProps): ReactElement | null {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (!isKeyboardVisible) return null;
  const { amount, statusAfter } = previewPortion(portion, day);
  return (
    <Row justify="space-between">
      <AmountText variant="heading" nutrient={day.primaryNutrient} amount={amount} />
      {statusAfter && <RemainingBadge status={statusAfter} isPreview />}
    </Row>
  );
}
