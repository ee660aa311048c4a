import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, NumberField, Row, Text } from '@/components/ui';
import { getPreviewStatus } from '@/domain/labs/labForm';
import { useFormat } from '@/hooks/useFormat';
import { parseNumber } from '@/utils/parseNumber';

import { LabMeasurementFields } from './LabMeasurementFields';
import { LabRangeFields } from './LabRangeFields';
import { LabStatusBadge } from './LabStatusBadge';
import type { LabForm } from './useLabForm';
import { useLabFormat } from './useLabFormat';
import { useResultRow } from './useResultRow';

/** A further analyte of the same sample: one number, with its unit and range a tap away. */
export function OtherResultRow({
  labForm,
  index,
}: {
  labForm: LabForm;
  index: number;
}): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const { decimalSeparator } = useFormat();
  const { formatRange } = useLabFormat();
  const row = useResultRow(labForm, index);
  const { control, values } = row;
  const [isOpened, setIsOpened] = useState(values.unit === '');
  const errors = useFormState({ control }).errors.results?.[index] ?? {};
  const isExpanded =
    isOpened ||
    values.comparator !== 'exact' ||
    Object.keys(errors).some((name) => name !== 'value');

  if (isExpanded) {
    return (
      <Card aria-label={values.analyte || t('form.otherTest')}>
        <LabMeasurementFields row={row} />
        <LabRangeFields row={row} />
        <Button
          variant="text"
          size="small"
          tone="danger"
          label={t('form.removeTest')}
          onPress={() => labForm.removeRow(index)}
        />
      </Card>
    );
  }

  const status = getPreviewStatus(values, decimalSeparator);
  const range = formatRange({
    rangeLow: parseNumber(values.rangeLow, { decimalSeparator, unit: values.unit }),
    rangeHigh: parseNumber(values.rangeHigh, { decimalSeparator, unit: values.unit }),
  });
  return (
    <Card>
      <NumberField
        control={control}
        name={row.getFieldName('value')}
        label={values.analyte}
        unit={values.unit}
        onChangeText={row.changeValue}
      />
      <Row canWrap justify="space-between" gap="xs">
        <Text variant="caption" color="muted">
          {range ? t('range.target', { range }) : t('status.no_range')}
        </Text>
        {status && <LabStatusBadge status={status} />}
        <Button
          variant="text"
          size="small"
          label={t('form.details')}
          aria-label={t('form.detailsNamed', { analyte: values.analyte })}
          onPress={() => setIsOpened(true)}
        />
      </Row>
    </Card>
  );
}
