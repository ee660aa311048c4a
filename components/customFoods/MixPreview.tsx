import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { NutrientGrid } from '@/components/nutrition/NutrientGrid';
import { Banner, Card, Row, SectionHeader, SegmentedControl } from '@/components/ui';
import type { CustomFoodData } from '@/domain/customFoods/labelForm';
import { getMixGrams } from '@/domain/customFoods/mixComposition';
import { getContribution } from '@/domain/nutrition/contribution';
import { createSnapshot } from '@/domain/nutrition/portions';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';

import { useRestrictedAminoAcids } from './useRestrictedAminoAcids';

type PreviewAmount = 'serving' | 'per100g' | 'batch';

export function MixPreview({ mix }: { mix: CustomFoodData }): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { formatGrams } = useNutrientFormat();
  const { primaryNutrient } = useDayStatus(useToday());
  const unknownAminoAcids = useRestrictedAminoAcids().filter((key) => mix.per100g[key] === null);
  const [chosenAmount, setChosenAmount] = useState<PreviewAmount>('serving');

  const totalGrams = getMixGrams(mix);
  const share = mix.servings.find(({ grams }) => grams < totalGrams);
  const amounts: PreviewAmount[] = share ? ['serving', 'per100g', 'batch'] : ['per100g', 'batch'];
  const shownAmount = amounts.includes(chosenAmount) ? chosenAmount : 'per100g';
  const grams = { serving: share?.grams ?? 100, per100g: 100, batch: totalGrams }[shownAmount];
  const primaryAmount = getContribution(mix, grams, primaryNutrient);

  return (
    <Card>
      <SegmentedControl
        label={t('preview.amount')}
        options={amounts.map((value) => ({ value, label: t(`preview.${value}`) }))}
        value={shownAmount}
        onChange={(value) => setChosenAmount(value)}
      />
      <SectionHeader
        placement="card"
        title={t(`nutrition:nutrients.${primaryNutrient}`)}
        trailing={t('preview.weight', { amount: formatGrams(grams) })}
      />
      <Row canWrap>
        <AmountText variant="figure" nutrient={primaryNutrient} amount={primaryAmount} />
        <FoodBadges
          snapshot={createSnapshot({ ...mix, description: '' }, true)}
          isEstimated={primaryAmount.isEstimated}
        />
      </Row>
      {unknownAminoAcids.map((aminoAcid) => (
        <Banner
          key={aminoAcid}
          tone="warning"
          icon="help-circle"
          message={t('preview.unknown', {
            nutrient: t(`nutrition:nutrientsInSentence.${aminoAcid}`),
          })}
        />
      ))}
      <NutrientGrid food={mix} grams={grams} omittedNutrient={primaryNutrient} />
    </Card>
  );
}
