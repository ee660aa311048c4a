import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow, SectionHeader } from '@/components/ui';
import { AMINO_ACIDS } from '@/constants/nutrients';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useRecords } from '@/hooks/useRecords';
import type { AminoAcid } from '@/types/records';

import { ExchangeSheet } from './ExchangeSheet';
import { useTargetFormat } from './useTargetFormat';

/** Lists each amino acid that has a target or an exchange size. */
export function ExchangeSection({
  targets,
}: {
  targets: readonly ActiveTarget[];
}): ReactElement | null {
  const { t } = useTranslation('account');
  const hasLargeText = useHasLargeText();
  const { getName, formatAmount } = useTargetFormat();
  const exchangeUnits = useRecords('exchange_unit');
  const [editedNutrient, setEditedNutrient] = useState<AminoAcid | null>(null);
  const aminoAcids = AMINO_ACIDS.filter((aminoAcid) =>
    [...targets, ...exchangeUnits].some(({ nutrient }) => nutrient === aminoAcid),
  );
  if (aminoAcids.length === 0) return null;

  function describeExchange(aminoAcid: AminoAcid): string {
    const unit = exchangeUnits.find(({ nutrient }) => nutrient === aminoAcid);
    if (!unit) return t('exchanges.off');
    return t('exchanges.on', { amount: formatAmount(aminoAcid, unit.milligrams) });
  }

  return (
    <>
      <SectionHeader title={t('exchanges.title')} />
      <Card isFlush>
        {aminoAcids.map((aminoAcid, index) => (
          <ListRow
            key={aminoAcid}
            leading={
              !hasLargeText && <IconCircle icon="swap-horizontal" tone="neutral" size={36} />
            }
            title={t('exchanges.name', { nutrient: getName(aminoAcid) })}
            subtitle={describeExchange(aminoAcid)}
            hasDivider={index > 0}
            hasChevron
            isTransparent
            onPress={() => setEditedNutrient(aminoAcid)}
          />
        ))}
      </Card>
      {editedNutrient && (
        <ExchangeSheet nutrient={editedNutrient} onClose={() => setEditedNutrient(null)} />
      )}
    </>
  );
}
