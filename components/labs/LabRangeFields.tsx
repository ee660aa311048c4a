import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Divider, NumberField, Row, SectionHeader, Text } from '@/components/ui';
import { getPreviewStatus } from '@/domain/labs/labForm';
import { suggestGuidelines } from '@/domain/labs/labSuggestions';
import { getUnitSymbol } from '@/domain/labs/units';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';

import { LabStatusBadge } from './LabStatusBadge';
import { useLabFormat } from './useLabFormat';
import { BOUND_NAMES, type ResultRow } from './useResultRow';

export function LabRangeFields({ row }: { row: ResultRow }): ReactElement {
  const { t } = useTranslation('labs');
  const { decimalSeparator } = useFormat();
  const { formatRange } = useLabFormat();
  const profile = useActiveProfile();
  const { control, values, applyRange, changeBound } = row;
  const collectedAt = useWatch({ control, name: 'collectedAt' });
  const unit = getUnitSymbol(values.unit);
  const status = getPreviewStatus(values, decimalSeparator);
  const guidelines = suggestGuidelines({ ...values, collectedAt }, profile);

  return (
    <>
      <SectionHeader
        placement="card"
        title={t('form.range')}
        trailing={status && <LabStatusBadge status={status} />}
      />
      <Row align="flex-start" gap="ms">
        {BOUND_NAMES.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={row.getFieldName(name)}
            label={t(`form.${name}`)}
            syntax={{ unit }}
            onChangeText={(text) => changeBound(name, text)}
            style={styles.half}
          />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {unit ? t('form.rangeHintWithUnit', { unit }) : t('form.rangeHint')}
      </Text>
      {guidelines.length > 0 && <Divider />}
      {guidelines.map(({ source, range, publishedRange }) => {
        const rangeText = `${formatRange(range)} ${unit}`;
        const sourceText = t(`guidelines.${source}`);
        return (
          <Row key={source}>
            <Column gap="none" isFlexible>
              <Text variant="label" weight="bold">
                {rangeText}
              </Text>
              <Text variant="caption" color="muted">
                {sourceText}
              </Text>
            </Column>
            <Button
              variant="tinted"
              size="small"
              label={t('form.useGuideline')}
              aria-label={t('form.useGuidelineNamed', { range: rangeText, source: sourceText })}
              onPress={() => applyRange(publishedRange)}
            />
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
