import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { NumberField, Row, Text } from '@/components/ui';
import { getContribution } from '@/domain/nutrition/contribution';
import { listTotalFields, TOTAL_SYNTAXES, type TotalField } from '@/domain/quickAdd/quickAddForm';
import { useFormat } from '@/hooks/useFormat';

import type { QuickAddForm } from './useQuickAddForm';

/** At the default text size, so that "Phenylalanine" does not break. */
const MIN_FIELD_WIDTH = 104;
/** Level with the inputs, below their labels. */
const SEPARATOR_OFFSET = 36;

interface TotalFieldsProps {
  quickAdd: QuickAddForm;
  autoFocus?: boolean;
  onFocus?(): void;
}

/** One number, in any of the profile's measures. The other fields show what follows from it. */
export function TotalFields({
  quickAdd,
  autoFocus = false,
  onFocus,
}: TotalFieldsProps): ReactElement {
  const { t } = useTranslation(['feeds', 'nutrition']);
  const { formatNumber } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { form, options, portion, plausibilityDialog } = quickAdd;
  const { primaryNutrient, exchangeSize } = options;
  const fields = listTotalFields(options);
  const texts = {
    exchanges: { label: t('quickAdd.exchanges') },
    aminoAcid: {
      label: t(`nutrition:nutrients.${primaryNutrient}`),
      unit: t('nutrition:units.mg'),
    },
    protein: { label: t('nutrition:nutrients.protein'), unit: t('nutrition:units.g') },
  };

  function formatDerivedValue(field: TotalField): string | undefined {
    if (!portion) return undefined;
    const nutrient = field === 'protein' ? 'protein' : primaryNutrient;
    const { value, isEstimated } = getContribution(portion.snapshot, portion.grams, nutrient);
    const divisor = (field === 'exchanges' && exchangeSize) || 1;
    return `${isEstimated ? '≈' : ''}${formatNumber(value / divisor, 2)}`;
  }

  function clearOtherFields(typedField: TotalField): void {
    for (const field of fields) {
      if (field !== typedField) form.setValue(field, '', { shouldDirty: true });
    }
  }

  return (
    <Row align="flex-start" canWrap>
      {fields.map((field, index) => (
        <Fragment key={field}>
          {index > 0 && fields.length === 2 && (
            <Text variant="caption" color="muted" style={{ marginTop: SEPARATOR_OFFSET }}>
              {t('quickAdd.or')}
            </Text>
          )}
          <NumberField
            {...texts[field]}
            control={form.control}
            name={field}
            syntax={TOTAL_SYNTAXES[field]}
            placeholder={formatDerivedValue(field)}
            autoFocus={autoFocus && index === 0}
            onFocus={onFocus}
            onChangeText={() => clearOtherFields(field)}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexBasis: fields.length > 2 && index === 0 ? '100%' : MIN_FIELD_WIDTH * fontScale,
            }}
          />
        </Fragment>
      ))}
      {plausibilityDialog}
    </Row>
  );
}
