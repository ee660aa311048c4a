import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openFoodCopy, openFoodEditor } from '@/components/foodSearch/foodRoutes';
import { Card, Icon, ListRow, SwitchRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useRecord } from '@/hooks/useRecords';

import { useFoodMarker } from './useFoodMarker';
import type { SnapshotDraft } from './useSnapshotDraft';

const LINK_ROW_PROPS = { hasChevron: true, hasDivider: true, isTransparent: true };

interface FoodOptionsProps {
  foodId: string;
  /** A copy leads to a new entry, so an entry being edited does not offer it. */
  canCopy: boolean;
  draft: SnapshotDraft;
  slot: MealSlot;
}

export function FoodOptions({ foodId, canCopy, draft, slot }: FoodOptionsProps): ReactElement {
  const { t } = useTranslation('food');
  const [, setIsUncounted] = useFoodMarker('uncounted_food', foodId);
  const customFood = useRecord('custom_food', foodId);

  async function changeCounting(isUncounted: boolean): Promise<void> {
    if (await setIsUncounted(isUncounted)) draft.setIsCounted(!isUncounted);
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
      {customFood && (
        <ListRow
          {...LINK_ROW_PROPS}
          title={t('options.edit')}
          subtitle={t('options.editHint')}
          leading={<Icon name="create-outline" color="accent" />}
          onPress={() => openFoodEditor(customFood)}
        />
      )}
      {canCopy && (
        <ListRow
          {...LINK_ROW_PROPS}
          title={t('options.copy')}
          leading={<Icon name="copy-outline" color="accent" />}
          onPress={() => openFoodCopy(foodId, slot)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switch: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
});
