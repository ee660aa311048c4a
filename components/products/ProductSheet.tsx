import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Sheet, Text } from '@/components/ui';
import { listCautions } from '@/domain/products/productFood';
import { useFormat } from '@/hooks/useFormat';
import { useRecordWriter } from '@/hooks/useRecordWriter';

import { LabelFacts } from './LabelFacts';
import type { ProductResult } from './useProductResults';

interface ProductSheetProps {
  result: ProductResult;
  onSaved(): void;
  onClose(): void;
}

/** Shows a product's label before it becomes one of the profile's foods, which work offline. */
export function ProductSheet({ result, onSaved, onClose }: ProductSheetProps): ReactElement {
  const { t } = useTranslation('products');
  const { formatDate } = useFormat();
  const { saveRecord } = useRecordWriter();
  const { product, data, foodId, record } = result;
  const labelServing = data.servings.find(({ grams }) => grams === product.label.basisGrams);

  async function keepProduct(): Promise<void> {
    const { name, group, servings, servingRenames } = record ?? data;
    const otherServings = servings.filter(({ label }) => label !== data.servings[0]?.label);
    const food = {
      ...data,
      name,
      group,
      servingRenames,
      servings: [...data.servings, ...otherServings],
    };
    if (await saveRecord('custom_food', food, { id: foodId, base: record })) onSaved();
  }

  return (
    <Sheet
      title={data.name}
      subtitle={data.brand ?? undefined}
      onClose={onClose}
      footer={<Button label={t(record ? 'replace' : 'keep')} onPress={keepProduct} />}
    >
      {record && <Banner tone="warning" message={t('changed')} />}
      <LabelFacts label={product.label} servingLabel={labelServing?.label} />
      {data.containsAspartame && <Banner tone="warning" message={t('aspartame')} />}
      {data.isFormula && <Banner message={t('formula')} />}
      {listCautions(product, data).map((caution) => (
        <Banner key={caution} tone="neutral" message={t(`cautions.${caution}`)} />
      ))}
      <Text variant="caption" color="muted">
        {t('sourceNote', { source: product.source, date: formatDate(product.sourceDate) })}
      </Text>
    </Sheet>
  );
}
