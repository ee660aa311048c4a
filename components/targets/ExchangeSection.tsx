import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow, SectionHeader } from '@/components/ui';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useRecords } from '@/hooks/useRecords';
import type { ExchangeNutrient } from '@/types/records';
import { getExchangeSize, isExchangeNutrient } from '@/domain/nutrition/exchanges';
import { usePermissions } from '@/hooks/usePermissions';

import { ExchangeSheet } from './ExchangeSheet';
import { useTargetFormat } from './useTargetFormat';

/** Lists each restricted nutrient that has a target or an exchange size. */
export function ExchangeSection({
  targets,
}: {
  targets: readonly ActiveTarget[];
}): ReactElement | null {
  const { t } = useTranslation(['account', 'targets']);
  const hasLargeText = useHasLargeText();
  const { getName, getUnit, formatAmount } = useTargetFormat();
  const exchangeUnits = useRecords('exchange_unit');
  const [editedNutrient, setEditedNutrient] = useState<ExchangeNutrient | null>(null);
  const nutrients = TARGET_NUTRIENTS.filter(isExchangeNutrient).filter((nutrient) =>
    [...targets, ...exchangeUnits].some(({ nutrient: other }) => other === nutrient),
  );
  const canEdit = usePermissions().canWrite('exchange_unit');
  if (nutrients.length === 0 || !canEdit) return null;

  function describeExchange(nutrient: ExchangeNutrient): string {
    const size = getExchangeSize(exchangeUnits, nutrient);
    if (size === null) return t('targets:exchanges.off', { unit: getUnit(nutrient) });
    return t('exchanges.on', { amount: formatAmount(nutrient, size) });
  }

  return (
    <>
      <SectionHeader title={t('exchanges.title')} />
      <Card isFlush>
        {nutrients.map((nutrient, index) => (
          <ListRow
            key={nutrient}
            leading={
              !hasLargeText && <IconCircle icon="swap-horizontal" tone="neutral" size={36} />
            }
            title={t('exchanges.name', { nutrient: getName(nutrient) })}
            subtitle={describeExchange(nutrient)}
            hasDivider={index > 0}
            hasChevron
            isTransparent
            onPress={() => setEditedNutrient(nutrient)}
          />
        ))}
      </Card>
      {editedNutrient && (
        <ExchangeSheet nutrient={editedNutrient} onClose={() => setEditedNutrient(null)} />
      )}
    </>
  );
}
