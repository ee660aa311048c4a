import { type ReactElement, use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Column, FieldError, IconCircle, SectionHeader, Text } from '@/components/ui';
import { ScrollToViewContext } from '@/components/ui/FormScrollView';
import { MAX_INGREDIENT_COUNT } from '@/domain/customFoods/mixForm';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useToday } from '@/hooks/useToday';
import type { Portion } from '@/types/records';

import { IngredientRow } from './IngredientRow';
import { IngredientSheet } from './IngredientSheet';
import type { IngredientActions } from './useIngredientActions';

/** With more rows than this, the add button is below the fold of a small phone. */
const VISIBLE_ROW_COUNT = 3;

interface IngredientListProps {
  ingredients: readonly Portion[];
  actions: IngredientActions;
  error: string | undefined;
  /** The picker replaces the form, which therefore mounts again at the top. */
  scrollsToEnd: boolean;
  onAdd(): void;
}

export function IngredientList({
  ingredients,
  actions,
  error,
  scrollsToEnd,
  onAdd,
}: IngredientListProps): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { primaryNutrient } = useLoggedDay(useToday());
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedIngredient = editedIndex === null ? undefined : ingredients[editedIndex];
  const isEmpty = ingredients.length === 0;
  const scrollToView = use(ScrollToViewContext);
  const hasScrolled = useRef(false);
  const lastRowRef = useRef<View>(null);

  function scrollToLastRow(): void {
    if (hasScrolled.current || !lastRowRef.current) return;
    hasScrolled.current = true;
    if (scrollsToEnd && ingredients.length > VISIBLE_ROW_COUNT) scrollToView?.(lastRowRef.current);
  }

  return (
    <Column onLayout={scrollToLastRow}>
      <SectionHeader
        title={t('ingredients.title')}
        trailing={isEmpty ? undefined : t(`nutrition:nutrients.${primaryNutrient}`)}
      />
      {isEmpty ? (
        <Card>
          <Column gap="xs" align="center">
            <IconCircle icon="basket-outline" />
            <Text variant="bodyStrong" align="center">
              {t('ingredients.emptyTitle')}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {t('ingredients.emptyMessage')}
            </Text>
          </Column>
        </Card>
      ) : (
        <Card isFlush>
          {ingredients.map((ingredient, index) => (
            <View
              key={`${ingredient.foodId} ${index}`}
              ref={index === ingredients.length - 1 ? lastRowRef : undefined}
              collapsable={false}
            >
              <IngredientRow
                ingredient={ingredient}
                hasDivider={index > 0}
                onEdit={() => setEditedIndex(index)}
                onRemove={() => actions.removeIngredient(index)}
              />
            </View>
          ))}
        </Card>
      )}
      <FieldError message={error} />
      {ingredients.length < MAX_INGREDIENT_COUNT && (
        <Button variant="tinted" icon="add" label={t('ingredients.add')} onPress={onAdd} />
      )}
      {editedIndex !== null && editedIngredient && (
        <IngredientSheet
          ingredient={editedIngredient}
          submitLabel={t('ingredients.confirmEdit')}
          onClose={() => setEditedIndex(null)}
          onSubmit={(ingredient, foodEdits) => {
            actions.replaceIngredient(editedIndex, ingredient, foodEdits);
            setEditedIndex(null);
          }}
        />
      )}
    </Column>
  );
}
