import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubScreen } from '@/components/navigation';
import { Badge, Banner, Button, Card, Column, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDurationFormat } from '@/hooks/useDurationFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { Recipe } from '@/types/recipes';

import { IngredientsCard } from './IngredientsCard';
import { RecipeArt } from './RecipeArt';
import { RecipeLoader } from './RecipeLoader';
import { ServingCard } from './ServingCard';
import { StepsCard } from './StepsCard';
import { useRecipeServings } from './useRecipeServings';

const ART_HEIGHT = 176;

export function RecipeScreen(): ReactElement {
  return <RecipeLoader>{(recipe) => <RecipeDetail recipe={recipe} />}</RecipeLoader>;
}

export function RecipeDetail({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation(['recipes', 'nutrition']);
  const { displayName } = useActiveProfile();
  const formatDuration = useDurationFormat();
  const today = useToday();
  const servings = useRecipeServings();
  const portion = servings.getPortion(recipe);

  function openLogForm(): void {
    router.navigate({ pathname: '/recipes/log', params: { id: recipe.id, date: today } });
  }

  return (
    <SubScreen
      title={t('detail.title')}
      profileName={displayName}
      footer={portion && <Button icon="add" label={t('detail.log')} onPress={openLogForm} />}
    >
      <Card isFlush>
        <RecipeArt recipe={recipe} height={ART_HEIGHT} />
        <Column style={styles.summary}>
          <Text role="heading" variant="title">
            {recipe.title}
          </Text>
          {recipe.description !== '' && <Text color="muted">{recipe.description}</Text>}
          <Row gap="xs" canWrap>
            <Badge icon="restaurant-outline" label={t(`nutrition:meals.${recipe.meal}`)} />
            <Badge icon="time-outline" label={formatDuration(recipe.minutes)} />
            <Badge icon="people-outline" label={t('detail.servings', { count: recipe.servings })} />
          </Row>
        </Column>
      </Card>
      {portion ? (
        <ServingCard recipe={recipe} portion={portion} servings={servings} />
      ) : (
        <Banner tone="warning" title={t('noValues.title')} message={t('noValues.message')} />
      )}
      <IngredientsCard recipe={recipe} nutrient={servings.day.primaryNutrient} />
      <StepsCard steps={recipe.steps} />
      <Text variant="caption" color="muted" align="center">
        {t('detail.credit', { credit: recipe.credit })}
      </Text>
    </SubScreen>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.md } });
