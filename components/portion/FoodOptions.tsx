import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow, SwitchRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MealSlot } from '@/domain/nutrition/portions';
import type { Food } from '@/types/food';

import { useFoodMarker } from './useFoodMarker';
import type { SnapshotDraft } from './useSnapshotDraft';

interface FoodOptionsProps {
  foodId: string;
  source: Food['source'] | undefined;
  draft: SnapshotDraft;
  slot: MealSlot;
}

export function FoodOptions({ foodId, source, draft, slot }: FoodOptionsProps): ReactElement {
  const { t } = useTranslation('food');
  const [, setIsUncounted] = useFoodMarker('uncounted_food', foodId);
  const isCustom = source === 'custom';

  async function changeCounting(isUncounted: boolean): Promise<void> {
    if (await setIsUncounted(isUncounted)) draft.setIsCounted(!isUncounted);
  }

  function openFoodForm(): void {
    const params = isCustom
      ? { id: foodId }
      : { copyFrom: foodId, meal: slot.meal, date: slot.localDate };
    router.push({ pathname: '/food/custom', params });
  }

  return (
    <Card isFlush>
      <View style={styles.switch}>
        <SwitchRow
          label={t('options.uncounted')}
          description={t('options.uncountedHint')}
          value={!draft.snapshot.isCounted}
          onChange={changeCounting}
        />
      </View>
      {source && (
        <ListRow
          title={t(isCustom ? 'options.edit' : 'options.copy')}
          subtitle={isCustom ? t('options.editHint') : undefined}
          leading={<Icon name={isCustom ? 'create-outline' : 'copy-outline'} color="accent" />}
          hasChevron
          hasDivider
          isTransparent
          onPress={openFoodForm}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switch: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
});
