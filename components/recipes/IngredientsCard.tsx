import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { Badge, Card, ListRow, SectionHeader } from '@/components/ui';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { getContribution } from '@/domain/nutrition/contribution';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Recipe } from '@/types/recipes';
import type { TargetNutrient } from '@/types/records';

interface IngredientsCardProps {
  recipe: Recipe;
  /** Each row shows how much of it the ingredient adds to the whole recipe. */
  nutrient: TargetNutrient;
}

export function IngredientsCard({ recipe, nutrient }: IngredientsCardProps): ReactElement {
  const { t } = useTranslation(['recipes', 'nutrition']);
  const { formatGrams } = useNutrientFormat();

  return (
    <Card isFlush>
      <SectionHeader
        placement="list"
        title={t('detail.ingredients')}
        trailing={t('detail.wholeRecipe', { nutrient: t(`nutrition:nutrientsShort.${nutrient}`) })}
      />
      {recipe.ingredients.map(({ foodId, grams, text }, index) => {
        const food = getLibraryFood(foodId);
        return (
          <ListRow
            key={index}
            title={text}
            titleVariant="body"
            subtitle={formatGrams(grams)}
            hasDivider
            trailing={
              food ? (
                <AmountText nutrient={nutrient} amount={getContribution(food, grams, nutrient)} />
              ) : (
                <Badge tone="warning" label={t('nutrition:labels.unknown')} />
              )
            }
          />
        );
      })}
    </Card>
  );
}
