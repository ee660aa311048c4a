import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CardRow } from '@/components/foodSearch/CardRow';
import { FoodResultRow } from '@/components/foodSearch/FoodResultRow';
import { ResultsHeader } from '@/components/foodSearch/ResultsHeader';
import { Banner, SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { convertCustomFood } from '@/domain/foodLibrary/customFood';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails, toNonBreaking } from '@/utils/text';

import { ProductSheet } from './ProductSheet';
import type { ProductResult, ProductResults } from './useProductResults';

interface ProductSectionProps {
  search: ProductResults;
  slot: MealSlot;
  /** Receives the ID of the profile's copy of the product. */
  onSelect(foodId: string): void;
}

export function ProductSection({
  search,
  slot,
  onSelect,
}: ProductSectionProps): ReactElement | null {
  const { t } = useTranslation(['products', 'common']);
  const { formatDate } = useFormat();
  const [openResult, setOpenResult] = useState<ProductResult | null>(null);
  const { status, results, retry } = search;

  function selectResult(result: ProductResult): void {
    if (result.record && !result.isChanged) return onSelect(result.foodId);
    Keyboard.dismiss();
    setOpenResult(result);
  }

  if (status === 'loading') {
    const spinner = <ActivityIndicator size={14} aria-label={t('loading')} />;
    return <SectionHeader placement="list" title={t('title')} trailing={spinner} />;
  }
  if (status === 'offline') {
    return (
      <>
        <SectionHeader placement="list" title={t('title')} />
        <View style={styles.notice}>
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message={t('common:offline.title')}
            action={{ label: t('common:retry'), onPress: retry }}
          />
        </View>
      </>
    );
  }
  if (results.length === 0) return null;

  return (
    <>
      <ResultsHeader title={t('title')} date={slot.localDate} />
      {results.map((result, index) => (
        <CardRow key={result.foodId} isFirst={index === 0} isLast={index === results.length - 1}>
          <FoodResultRow
            // Under the catalog's ID, the row shows the catalog's values and not the profile's copy.
            food={convertCustomFood({ ...result.data, id: result.product.id })}
            slot={slot}
            showsSource={false}
            note={joinDetails([
              result.product.source,
              toNonBreaking(formatDate(result.product.sourceDate)),
            ])}
            onSelect={() => selectResult(result)}
          />
        </CardRow>
      ))}
      {openResult && (
        <ProductSheet
          result={openResult}
          onSaved={() => {
            setOpenResult(null);
            onSelect(openResult.foodId);
          }}
          onClose={() => setOpenResult(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.md } });
