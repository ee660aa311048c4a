import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, SegmentedControl } from '@/components/ui';
import { convertExchanges } from '@/domain/profiles/targetRules';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import { useFormat } from '@/hooks/useFormat';
import { parseNumber } from '@/utils/parseNumber';

import { KindField } from './TargetOptionFields';
import type { TargetForm } from './useTargetForm';
import { useTargetFormat } from './useTargetFormat';

export function TargetAmountFields({
  form: { control },
  unit: { nutrient, exchangeSize: typedExchangeSize, decimalSeparator },
  selectExchangeSize,
}: TargetForm): ReactElement {
  const { t } = useTranslation(['account', 'targets', 'nutrition']);
  const { formatNumber } = useFormat();
  const { getUnit, formatAmount } = useTargetFormat();
  const exchangeSize = useExchangeSize(nutrient);
  const [amountText, kind] = useWatch({ control, name: ['amount', 'kind'] });
  const isInExchanges = typedExchangeSize !== null;
  const unitProps = isInExchanges
    ? { unit: t('nutrition:units.exchange'), syntax: { allowsFraction: true } }
    : { unit: getUnit(nutrient) };

  /** A family that counts in exchanges could type 6 for a limit of 300 mg. */
  function getAmountHint(): string | undefined {
    if (nutrient === 'formula_protein') return t('targets.formulaHint');
    if (nutrient === 'fluid') return t('targets:fluidHint');
    if (exchangeSize === null) return undefined;
    const amount = parseNumber(amountText, { decimalSeparator, allowsFraction: true }) ?? 0;
    return isInExchanges
      ? t('targets:exchanges.asAmount', {
          amount: formatAmount(nutrient, convertExchanges(amount, exchangeSize)),
        })
      : t('targets:exchanges.asExchanges', {
          exchanges: formatNumber(amount / exchangeSize, 2),
          size: formatAmount(nutrient, exchangeSize),
        });
  }

  return (
    <>
      {exchangeSize !== null && (
        <SegmentedControl
          label={t('targets:exchanges.unit')}
          options={[
            { value: 'own', label: getUnit(nutrient) },
            { value: 'exchanges', label: t('exchanges.title') },
          ]}
          value={isInExchanges ? 'exchanges' : 'own'}
          onChange={(value) => selectExchangeSize(value === 'own' ? null : exchangeSize)}
        />
      )}
      <NumberField
        {...unitProps}
        control={control}
        name="amount"
        label={t('targets.amount')}
        hint={getAmountHint()}
        variant="heading"
      />
      {nutrient !== 'formula_protein' && nutrient !== 'fluid' && (
        <KindField control={control} name="kind" label={t('targets.kind')} />
      )}
      {kind === 'limit' && (
        <NumberField
          {...unitProps}
          control={control}
          name="minimum"
          label={t('targets:minimum.label')}
          placeholder={t('setup.optional')}
          hint={t('targets:minimum.hint')}
        />
      )}
    </>
  );
}
