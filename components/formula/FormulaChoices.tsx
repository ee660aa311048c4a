import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseIcon } from '@/components/medications/CourseIcon';
import { Card, Icon, type IconName, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useRecords } from '@/hooks/useRecords';
import type { Food } from '@/types/food';

interface FormulaChoicesProps {
  /** Prefills the name of a new formula. */
  suggestedName: string;
  onSelect(food: Food): void;
  onSearch(): void;
}

/** The profile's formulas and drinks, and the ways to add one. A new one then joins the list. */
export function FormulaChoices({
  suggestedName,
  onSelect,
  onSearch,
}: FormulaChoicesProps): ReactElement {
  const { t } = useTranslation('formula');
  const { createUuid } = useServices();
  const { getFood } = useFoodLookup();
  const formulas = useRecords('custom_food')
    .filter((food) => food.isFormula || food.formulaProtein > 0 || food.density !== null)
    .sort((left, right) => right.updatedAt - left.updatedAt);

  function openNewFood(pathname: '/food/custom' | '/food/mix', name: string): void {
    router.navigate({ pathname, params: { name, isFormula: '1', newId: createUuid() } });
  }

  const actions: { name: 'label' | 'mix' | 'search'; icon: IconName; onPress(): void }[] = [
    {
      name: 'label',
      icon: 'document-text-outline',
      onPress: () => openNewFood('/food/custom', suggestedName),
    },
    {
      name: 'mix',
      icon: 'flask-outline',
      onPress: () => openNewFood('/food/mix', ''),
    },
    { name: 'search', icon: 'search', onPress: onSearch },
  ];

  return (
    <Card isFlush>
      {formulas.map(({ id, name, brand, ingredients }, index) => (
        <ListRow
          key={id}
          title={name}
          subtitle={ingredients.map(({ snapshot }) => snapshot.name).join(' + ') || (brand ?? '')}
          leading={<CourseIcon entity="formula_plan" />}
          hasChevron
          hasDivider={index > 0}
          onPress={() => {
            const food = getFood(id);
            if (food) onSelect(food);
          }}
        />
      ))}
      {actions.map(({ name, icon, onPress }, index) => (
        <ListRow
          key={name}
          title={t(`choices.${name}.title`)}
          titleColor="accent"
          subtitle={t(`choices.${name}.hint`)}
          leading={<Icon name={icon} size={24} color="accent" />}
          hasDivider={index + formulas.length > 0}
          onPress={onPress}
        />
      ))}
    </Card>
  );
}
