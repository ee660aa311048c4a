import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { type CountingRule, getContribution } from '@/domain/nutrition/contribution';
import { getPortionAmount } from '@/domain/nutrition/portionPreview';
import { useDurationFormat } from '@/hooks/useDurationFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Recipe } from '@/types/recipes';
import type { Portion, TargetNutrient } from '@/types/records';

import { FitBadge } from './FitBadge';
import { RecipeArt } from './RecipeArt';
import type { RecipeServings } from './useRecipeServings';

const ART_ASPECT_RATIO = 160 / 138;
const MAX_ART_HEIGHT = 160;

interface RecipeCardProps {
  recipe: Recipe;
  servings: RecipeServings;
  width: number;
}

interface PrimaryNutrient {
  nutrient: TargetNutrient;
  rule: CountingRule | undefined;
}

interface RecipeSummaryProps extends PrimaryNutrient, Pick<RecipeServings, 'getPortion'> {
  recipe: Recipe;
}

export const RecipeCard = memo(function RecipeCard({
  recipe,
  servings,
  width,
}: RecipeCardProps): ReactElement {
  const { day } = servings;

  return (
    <Card
      isFlush
      style={{ width }}
      onPress={() => router.navigate({ pathname: '/recipes/[id]', params: { id: recipe.id } })}
    >
      <RecipeArt
        recipe={recipe}
        hasBadge={servings.hasLimits}
        height={Math.min(MAX_ART_HEIGHT, width / ART_ASPECT_RATIO)}
      />
      <RecipeSummary
        recipe={recipe}
        getPortion={servings.getPortion}
        nutrient={day.primaryNutrient}
        rule={day.primaryStatus?.target}
      />
      {servings.hasLimits && (
        <Row style={styles.fit}>
          <FitBadge fit={servings.getFit(recipe)} />
        </Row>
      )}
    </Card>
  );
});

/** It takes no totals, so that logging a food renders only each card's badge again. */
const RecipeSummary = memo(function RecipeSummary({
  recipe,
  getPortion,
  ...primary
}: RecipeSummaryProps): ReactElement {
  const { t } = useTranslation(['recipes', 'nutrition']);
  const formatDuration = useDurationFormat();
  const portion = getPortion(recipe);

  return (
    <Column style={styles.body}>
      <Column gap="none">
        <Text variant="bodyStrong" numberOfLines={4}>
          {recipe.title}
        </Text>
        <Text variant="caption" color="muted">
          {t(`nutrition:meals.${recipe.meal}`)} · {formatDuration(recipe.minutes)}
        </Text>
      </Column>
      {portion ? (
        <ServingValues portion={portion} {...primary} />
      ) : (
        <Row>
          <Badge tone="warning" icon="help-circle" label={t('noValues.badge')} />
        </Row>
      )}
    </Column>
  );
});

function ServingValues({
  portion,
  nutrient,
  rule,
}: PrimaryNutrient & { portion: Portion }): ReactElement {
  const { t } = useTranslation(['recipes', 'nutrition']);
  const { formatAmount } = useNutrientFormat();
  const amount = getPortionAmount(portion, nutrient, rule);
  const secondNutrient = nutrient === 'protein' ? 'kcal' : 'protein';
  const secondAmount = getContribution(portion.snapshot, portion.grams, secondNutrient);
  const secondText = formatAmount(secondNutrient, secondAmount);

  return (
    <Column gap="none">
      <Row gap="xs" canWrap style={styles.badges}>
        <FoodBadges snapshot={portion.snapshot} isEstimated={amount.isEstimated} />
      </Row>
      <Row gap="xs" align="baseline" canWrap>
        <AmountText variant="heading" nutrient={nutrient} amount={amount} />
        <Text variant="caption" weight="semibold" color="muted">
          {t(`nutrition:nutrientsShort.${nutrient}`)}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {secondNutrient === 'protein' ? t('list.protein', { amount: secondText }) : secondText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The values sit at the bottom, so that they line up across a row of cards.
  body: { flexGrow: 1, justifyContent: 'space-between', padding: SPACING.ms },
  fit: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
  badges: { marginBottom: SPACING.xs },
});
