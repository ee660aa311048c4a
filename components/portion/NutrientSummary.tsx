import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { NutrientGrid } from '@/components/nutrition/NutrientGrid';
import { Column, Text } from '@/components/ui';
import { isAminoAcid, listAminoAcids } from '@/constants/nutrients';
import { SPACING } from '@/constants/theme';
import { getContribution, getCountedNutrient } from '@/domain/nutrition/contribution';
import { isWhollyUnknown } from '@/domain/nutrition/nutrientFormatter';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import type { Composition, TargetNutrient } from '@/types/records';

import { DetailRow } from './DetailRow';

interface NutrientSummaryProps {
  food: Composition;
  grams: number;
  /** The nutrient that the parent shows already. */
  primaryNutrient: TargetNutrient;
}

/** The profile's other nutrients in one line, which opens to all of them. */
export function NutrientSummary({
  food,
  grams,
  primaryNutrient,
}: NutrientSummaryProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatValue, getUnit } = useNutrientFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAminoAcids = listAminoAcids(primaryNutrient);
  const nutrients = [
    ...useProfileAminoAcids().filter((aminoAcid) => !shownAminoAcids.includes(aminoAcid)),
    ...(primaryNutrient === 'protein' || food.isFormula ? [] : ['protein' as const]),
    ...(food.formulaProtein > 0 ? ['formula_protein' as const] : []),
    'kcal' as const,
  ];

  function renderAmount(nutrient: (typeof nutrients)[number]): ReactElement {
    const amount = getContribution(food, grams, getCountedNutrient(nutrient));
    if (isWhollyUnknown(amount)) {
      return <>{t('summary.unknown', { nutrient: t(`nutrition:nutrientsShort.${nutrient}`) })}</>;
    }
    const name = isAminoAcid(nutrient)
      ? t(`nutrition:nutrientsShort.${nutrient}`)
      : t(`nutrition:nutrientsInSentence.${nutrient}`);
    return (
      <>
        <Text weight="bold">{formatValue(nutrient, amount)}</Text>
        {`\u00a0${getUnit(nutrient)}${nutrient === 'kcal' ? '' : ` ${name}`}`}
      </>
    );
  }

  return (
    <>
      <DetailRow
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => {
          Keyboard.dismiss();
          setIsExpanded(!isExpanded);
        }}
      >
        <Text style={styles.amounts}>
          {nutrients.map((nutrient, index) => (
            <Fragment key={nutrient}>
              {index > 0 && ' · '}
              {renderAmount(nutrient)}
            </Fragment>
          ))}
        </Text>
        <Text variant="caption" color="muted">
          {t('summary.all')}
        </Text>
      </DetailRow>
      {isExpanded && (
        <Column style={styles.details}>
          <NutrientGrid food={food} grams={grams} />
          {Object.values(food.provenance).includes('estimated') && (
            <Text variant="caption" color="muted">
              {t('summary.estimates')}
            </Text>
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { flexShrink: 1 },
  details: { paddingHorizontal: SPACING.ms, paddingBottom: SPACING.ms },
});
