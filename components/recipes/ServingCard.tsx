import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { NutrientGrid } from '@/components/nutrition/NutrientGrid';
import { Card, Row, SectionHeader, Text } from '@/components/ui';
import { isAminoAcid } from '@/constants/nutrients';
import { getPrimaryAmount } from '@/domain/nutrition/portionPreview';
import type { Recipe } from '@/types/recipes';
import type { Portion } from '@/types/records';

import { FitBadge } from './FitBadge';
import type { RecipeServings } from './useRecipeServings';

interface ServingCardProps {
  recipe: Recipe;
  portion: Portion;
  servings: RecipeServings;
}

/** All eight values of one serving, led by the profile's primary nutrient. */
export function ServingCard({ recipe, portion, servings }: ServingCardProps): ReactElement {
  const { t } = useTranslation(['recipes', 'nutrition']);
  const nutrient = servings.day.primaryNutrient;
  const amount = getPrimaryAmount(portion, servings.day);

  return (
    <Card aria-label={t('detail.perServing')}>
      <SectionHeader
        placement="card"
        title={t('detail.perServing')}
        trailing={servings.hasLimits && <FitBadge fit={servings.getFit(recipe)} />}
      />
      <Row canWrap>
        <Row gap="xs" align="baseline" canWrap>
          <AmountText variant="figure" nutrient={nutrient} amount={amount} />
          <Text variant="label" color="muted">
            {t(`nutrition:nutrientsInSentence.${nutrient}`)}
          </Text>
        </Row>
        <FoodBadges snapshot={portion.snapshot} isEstimated={amount.isEstimated} />
      </Row>
      <NutrientGrid
        food={portion.snapshot}
        grams={portion.grams}
        omittedNutrient={isAminoAcid(nutrient) ? nutrient : undefined}
      />
      <Text variant="caption" color="muted">
        {t('detail.basis', { count: recipe.servings })}
      </Text>
    </Card>
  );
}
