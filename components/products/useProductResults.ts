import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomFoodData } from '@/domain/customFoods/labelForm';
import { type FoodFilters, matchesFilters } from '@/domain/foodSearch/foodFilters';
import {
  createProductFood,
  getProductFoodId,
  isMisleadingMatch,
  type Product,
} from '@/domain/products/productFood';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import type { CustomFood } from '@/types/records';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { type ProductSearch, useProductSearch } from './useProductSearch';

export interface ProductResult {
  product: Product;
  /** The custom food that keeping the product saves, and its ID. */
  data: CustomFoodData;
  foodId: string;
  /** The profile's copy, if it has kept the product before. */
  record: CustomFood | undefined;
  /** The copy has other values than the catalog has now. */
  isChanged: boolean;
}

export interface ProductResults extends Omit<ProductSearch, 'products'> {
  results: ProductResult[];
}

export function useProductResults(query: string, filters: FoodFilters): ProductResults {
  const { t } = useTranslation('products');
  const profileId = useActiveProfile().id;
  const records = useRecords('custom_food');
  // A product has no food group.
  const { products, ...search } = useProductSearch(filters.group === null ? query : '');

  const results = useMemo(
    () =>
      products
        .map((product) => {
          const data = createProductFood(product, t('defaultServing'));
          const foodId = getProductFoodId(product, profileId);
          const record = records.find(({ id }) => id === foodId);
          const isChanged =
            record !== undefined &&
            !(isJsonEqual(record.per100g, data.per100g) && record.isFormula === data.isFormula);
          return { product, data, foodId, record, isChanged };
        })
        .filter(({ data }) => matchesFilters(filters, null, data.per100g.protein))
        .filter(({ product, data }) => !isMisleadingMatch(query, product, data)),
    [products, query, profileId, records, filters, t],
  );
  return { ...search, results };
}
