import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, ChoiceField, Column, NumberField, Row, TextField } from '@/components/ui';
import { getAnalyteKey } from '@/domain/labs/analyteNames';
import { suggestAnalytes, suggestUnits } from '@/domain/labs/labSuggestions';
import { getUnitSymbol } from '@/domain/labs/units';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';

import { useLabFormat } from './useLabFormat';
import type { ResultRow } from './useResultRow';

export function LabMeasurementFields({ row }: { row: ResultRow }): ReactElement {
  const { t } = useTranslation('labs');
  const { formatAnalyte } = useLabFormat();
  const { disorder } = useActiveProfile();
  const results = useRecords('lab_result');
  const { control, getFieldName, changeAnalyte, changeValue, changeUnit } = row;
  const { analyte, unit } = row.values;
  const analytes = suggestAnalytes(analyte, disorder, results);

  return (
    <>
      <Column gap="xs">
        <TextField
          control={control}
          name={getFieldName('analyte')}
          label={t('form.analyte')}
          placeholder={t('form.analytePlaceholder')}
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={changeAnalyte}
        />
        {analytes.length > 0 && (
          <ChipGroup
            label={t('form.analyteSuggestions')}
            options={analytes.map((value) => ({ value, label: formatAnalyte(value) }))}
            value={analytes.find((value) => getAnalyteKey(value) === getAnalyteKey(analyte))}
            onChange={(value) => changeAnalyte(formatAnalyte(value))}
          />
        )}
      </Column>
      <Column gap="xs">
        <Row align="flex-start" gap="ms">
          <NumberField
            control={control}
            name={getFieldName('value')}
            label={t('form.value')}
            syntax={{ unit }}
            onChangeText={changeValue}
            style={styles.half}
          />
          <TextField
            control={control}
            name={getFieldName('unit')}
            label={t('form.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={changeUnit}
            style={styles.half}
          />
        </Row>
        <Column align="flex-end">
          <ChipGroup
            label={t('form.unitSuggestions')}
            options={suggestUnits(analyte, results).map((value) => ({ value, label: value }))}
            value={getUnitSymbol(unit)}
            onChange={changeUnit}
          />
        </Column>
      </Column>
      <ChoiceField
        control={control}
        name={getFieldName('comparator')}
        variant="segments"
        label={t('form.comparator')}
        options={[
          { value: 'exact', label: t('form.comparators.exact') },
          { value: '<', label: t('form.comparators.less') },
          { value: '>', label: t('form.comparators.greater') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
