import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddLabel } from '@/components/portion/useAddLabel';
import { Button, Card, Column, IconTile, Row, Text } from '@/components/ui';
import { ScrollToViewContext } from '@/components/ui/FormScrollView';
import { SPACING } from '@/constants/theme';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useSelectedDate } from '@/hooks/useToday';
import { API_LIMITS } from '@/types/apiLimits';
import type { Portion } from '@/types/records';

import { TotalFields } from './TotalFields';
import { useQuickAddForm } from './useQuickAddForm';

interface QuickAddCardProps {
  /** The name that the entry gets: what was searched for. */
  name: string;
  slot: MealSlot;
}

/** Logs a total without leaving the search that found nothing. */
export function QuickAddCard({ name, slot }: QuickAddCardProps): ReactElement {
  const { t } = useTranslation('feeds');
  const { logPortions } = useFoodLogger();
  const [, selectDate] = useSelectedDate();
  const scrollToView = use(ScrollToViewContext);
  const fieldsRef = useRef<View>(null);
  const addLabel = useAddLabel(slot);
  const quickAdd = useQuickAddForm('', useLoggedDay(slot.localDate).primaryNutrient);

  async function logPortion(portion: Portion): Promise<void> {
    if (!(await logPortions([portion], slot))) return;
    selectDate(slot.localDate);
    router.dismissTo('/');
  }

  /** The keyboard would otherwise cover the button. */
  function revealFields(): void {
    if (fieldsRef.current) scrollToView?.(fieldsRef.current);
  }

  function submitForm(): Promise<void> {
    quickAdd.form.setValue('name', name.slice(0, API_LIMITS.maxNameLength));
    return quickAdd.submitPortion(logPortion);
  }

  return (
    <Card contentStyle={{ gap: SPACING.ms }}>
      <Row gap="ms">
        <IconTile icon={Zap} hue="purple" />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="heading">
            {t('quickAdd.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('quickAdd.hint')}
          </Text>
        </Column>
      </Row>
      <View ref={fieldsRef} collapsable={false}>
        <TotalFields quickAdd={quickAdd} onFocus={revealFields} />
      </View>
      <Button variant="secondary" label={addLabel} onPress={submitForm} />
    </Card>
  );
}
