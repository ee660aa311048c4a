import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, SectionHeader, Text } from '@/components/ui';
import { NUTRIENT_UNITS, NUTRIENTS } from '@/constants/nutrients';
import { useFormat } from '@/hooks/useFormat';
import type { Nutrient, Schemas } from '@/types/records';
import { joinDetails } from '@/utils/text';

interface LabelFactsProps {
  label: Schemas['ProductLabelInput']['label'];
  servingLabel?: string;
}

/** The values as the package prints them, to compare with it. */
export function LabelFacts({ label, servingLabel = '' }: LabelFactsProps): ReactElement {
  const { t } = useTranslation(['products', 'nutrition']);
  const { formatNumber } = useFormat();
  const amount = `${formatNumber(label.basisGrams, 1)} ${label.basisUnit}`;

  function formatValue(nutrient: Nutrient, value: number): string {
    const isBound = label.boundedNutrients.some((bounded) => bounded === nutrient);
    const digits = formatNumber(isBound ? 2 * value : value, value < 10 ? 2 : 0);
    return `${isBound ? '<' : ''}${digits} ${t(`nutrition:units.${NUTRIENT_UNITS[nutrient]}`)}`;
  }

  return (
    <Card>
      <SectionHeader
        placement="card"
        title={t('labelTitle')}
        trailing={joinDetails([servingLabel, amount])}
      />
      {NUTRIENTS.map((nutrient) => {
        const value = label.values[nutrient];
        return (
          value !== null && (
            <Row key={nutrient} justify="space-between" canWrap>
              <Text>{t(`nutrition:nutrients.${nutrient}`)}</Text>
              <Text variant="bodyStrong">{formatValue(nutrient, value)}</Text>
            </Row>
          )
        );
      })}
    </Card>
  );
}
