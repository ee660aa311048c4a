import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { IconButton, ListRow, Row, Text } from '@/components/ui';
import { getPrimaryAmount } from '@/domain/nutrition/portionPreview';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';
import type { Portion } from '@/types/records';
import { joinDetails } from '@/utils/text';

interface IngredientRowProps {
  ingredient: Portion;
  hasDivider: boolean;
  onEdit(): void;
  onRemove(): void;
}

export function IngredientRow({
  ingredient,
  hasDivider,
  onEdit,
  onRemove,
}: IngredientRowProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { formatPortion } = useNutrientFormat();
  const day = useLoggedDay(useToday());
  const { snapshot } = ingredient;
  const amount = getPrimaryAmount(ingredient, day);

  return (
    <ListRow
      title={snapshot.name}
      subtitle={
        <Row gap="xs" canWrap>
          <Text variant="caption" color="muted" style={styles.details}>
            {joinDetails([snapshot.description, formatPortion(ingredient)])}
          </Text>
          <FoodBadges snapshot={snapshot} isEstimated={false} />
        </Row>
      }
      trailing={<AmountText nutrient={day.primaryNutrient} amount={amount} />}
      action={
        <IconButton
          icon="close-circle-outline"
          label={t('ingredients.remove', { name: snapshot.name })}
          onPress={onRemove}
        />
      }
      hasDivider={hasDivider}
      onPress={onEdit}
    />
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
