import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { NutrientSummary } from '@/components/portion/NutrientSummary';
import { Banner, Card, Row, SectionHeader, SegmentedControl } from '@/components/ui';
import type { CustomFoodData } from '@/domain/customFoods/labelForm';
import { getMixGrams } from '@/domain/customFoods/mixComposition';
import { getPrimaryAmount } from '@/domain/nutrition/portionPreview';
import { createSnapshot } from '@/domain/nutrition/portions';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import { useToday } from '@/hooks/useToday';

type PreviewAmount = 'serving' | 'per100g' | 'per100mL' | 'batch';

export function MixPreview({ mix }: { mix: CustomFoodData }): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { formatGrams, formatMilliliters } = useNutrientFormat();
  const day = useLoggedDay(useToday());
  const { primaryNutrient } = day;
  const unknownAminoAcids = useProfileAminoAcids().filter((key) => mix.per100g[key] === null);
  const [chosenAmount, setChosenAmount] = useState<PreviewAmount>('serving');

  const totalGrams = getMixGrams(mix);
  const share = mix.servings.find(({ grams }) => grams < totalGrams);
  const referenceAmount = mix.density ? 'per100mL' : 'per100g';
  const amounts: PreviewAmount[] = [
    ...(share ? ['serving' as const] : []),
    referenceAmount,
    'batch',
  ];
  const shownAmount = amounts.includes(chosenAmount) ? chosenAmount : referenceAmount;
  const grams = {
    serving: share?.grams ?? totalGrams,
    per100g: 100,
    per100mL: 100 * (mix.density ?? 1),
    batch: totalGrams,
  }[shownAmount];
  const snapshot = createSnapshot({ ...mix, description: '' }, true);
  const primaryAmount = getPrimaryAmount({ foodId: '', grams, serving: null, snapshot }, day);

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
        trailing={t('preview.weight', {
          amount: mix.density ? formatMilliliters(grams / mix.density) : formatGrams(grams),
        })}
      />
      <Row canWrap>
        <AmountText variant="figure" nutrient={primaryNutrient} amount={primaryAmount} />
        <FoodBadges snapshot={snapshot} isEstimated={primaryAmount.isEstimated} />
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
      <Card isFlush>
        <NutrientSummary food={mix} grams={grams} primaryNutrient={primaryNutrient} />
      </Card>
    </Card>
  );
}
