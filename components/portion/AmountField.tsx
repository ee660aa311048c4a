import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { Column, FieldError, Row, Text, useFormField, useNumberReading } from '@/components/ui';
import { NumberKeys } from '@/components/ui/form/NumberKeys';
import type { DayStatus } from '@/domain/nutrition/dayStatus';
import { getUnitName } from '@/domain/nutrition/portionForm';
import { getPrimaryAmount } from '@/domain/nutrition/portionPreview';
import { EXCHANGE_LABEL, getMeasureSymbol } from '@/domain/nutrition/portionUnits';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { usePermissions } from '@/hooks/usePermissions';
import type { Portion } from '@/types/records';

import { AmountBox } from './AmountBox';
import { ServingSheet } from './ServingSheet';
import { UnitSheet } from './UnitSheet';
import type { AmountForm } from './useAmountForm';

/** At the default text size. With less room, the result moves below the box. */
const MIN_BOX_WIDTHS = { measure: 150, serving: 200 };

interface AmountFieldProps {
  amountForm: AmountForm;
  food: Pick<Portion, 'foodId' | 'snapshot'>;
  day: DayStatus;
  autoFocus: boolean;
}

/** The amount and its unit, beside what it holds of the day's main nutrient. */
export function AmountField({ amountForm, food, day, autoFocus }: AmountFieldProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatPortion, formatExchangeWeight } = useNutrientFormat();
  const { fontScale } = useWindowDimensions();
  const { canWrite } = usePermissions();
  const { form, input, units, unit, eatenAmount } = amountForm;
  const { error } = useFormField({ control: form.control, name: 'quantity' });
  const reading = useNumberReading(input.quantity, {
    allowsFraction: true,
    unit: getUnitName(unit),
  });
  const [openSheet, setOpenSheet] = useState<'unit' | 'serving' | null>(null);

  const { snapshot } = food;
  const portion = eatenAmount && { ...food, ...eatenAmount };
  const symbol = getMeasureSymbol(unit);
  const hasMeasure = units.some((other) => getMeasureSymbol(other) !== undefined);
  const exchange = units.find((other) => other?.label === EXCHANGE_LABEL);
  const isConverted = symbol !== 'g' && symbol !== 'mL' && input.leftovers === '';
  const caption = portion && isConverted && hasMeasure ? formatPortion(portion) : reading;
  const nutrient = day.primaryNutrient;
  const amount = portion && getPrimaryAmount(portion, day);
  const excludesFormula =
    nutrient === 'protein' &&
    snapshot.formulaProtein > 0 &&
    !day.primaryStatus?.target.includesFormula;

  return (
    <Column gap="xs">
      <Row gap="ms" justify="flex-end" canWrap>
        <View
          style={{
            flexGrow: 1,
            flexShrink: 1,
            flexBasis: MIN_BOX_WIDTHS[symbol ? 'measure' : 'serving'] * fontScale,
          }}
        >
          <AmountBox
            amountForm={amountForm}
            autoFocus={autoFocus}
            onChooseUnit={units.length > 1 ? () => setOpenSheet('unit') : undefined}
          />
        </View>
        <Column accessible gap="none" align="flex-end" style={styles.result}>
          {amount ? (
            <AmountText variant="figure" nutrient={nutrient} amount={amount} />
          ) : (
            <Text aria-hidden variant="figure" color="muted">
              –
            </Text>
          )}
          <Text variant="caption" color="muted">
            {excludesFormula ? t('naturalProtein') : t(`nutrition:nutrients.${nutrient}`)}
          </Text>
          {amount?.isEstimated && (
            <Text variant="caption" color="muted">
              {t('nutrition:labels.estimated')}
            </Text>
          )}
        </Column>
      </Row>
      <FieldError message={error} />
      {((caption && !error) || exchange) && (
        <Row justify="space-between" canWrap style={styles.captions}>
          <Text variant="label" color="muted">
            {error ? '' : caption}
          </Text>
          {exchange && (
            <Text variant="label" color="muted">
              {formatExchangeWeight(exchange, snapshot)}
            </Text>
          )}
        </Row>
      )}
      {symbol === undefined && (
        <NumberKeys
          text={input.quantity}
          syntax={{ allowsFraction: true }}
          onChange={amountForm.typeQuantity}
        />
      )}
      {openSheet === 'unit' && (
        <UnitSheet
          amountForm={amountForm}
          snapshot={snapshot}
          onAddServing={
            hasMeasure && canWrite('custom_serving') ? () => setOpenSheet('serving') : undefined
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'serving' && (
        <ServingSheet
          food={food}
          initialGrams={eatenAmount?.grams ?? null}
          onSaved={(serving) => amountForm.setAmount(1, serving)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  result: { minWidth: 92, maxWidth: '100%' },
  captions: { rowGap: 0 },
});
