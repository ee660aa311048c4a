import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Food } from '@/types/food';

import { CardRow } from './CardRow';
import { FoodResultRow, type FoodResultRowProps } from './FoodResultRow';
import { ResultsHeader } from './ResultsHeader';

const MAX_ROW_COUNT = 10;

interface OrdinaryFoodsProps extends Pick<FoodResultRowProps, 'slot' | 'onSelect'> {
  foods: readonly Food[];
}

/** The ordinary forms of a low-protein product, folded so that none is picked by mistake. */
export function OrdinaryFoods({ foods, slot, onSelect }: OrdinaryFoodsProps): ReactElement {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);
  const shownFoods = isOpen ? foods.slice(0, MAX_ROW_COUNT) : [];

  return (
    <View style={styles.section}>
      <CardRow isFirst isLast>
        <ListRow
          title={t(isOpen ? 'ordinary.hide' : 'ordinary.show')}
          titleVariant="body"
          titleColor="muted"
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </CardRow>
      {isOpen && <ResultsHeader title={t('ordinary.title')} date={slot?.localDate} />}
      {shownFoods.map((food, index) => (
        <CardRow key={food.id} isFirst={index === 0} isLast={index === shownFoods.length - 1}>
          <FoodResultRow food={food} slot={slot} onSelect={onSelect} />
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.ms } });
