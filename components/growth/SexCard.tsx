import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, SegmentedControl, Text } from '@/components/ui';
import { type Sex, SEXES } from '@/domain/growth/growthTypes';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';

/** The only place that asks for the sex, which only the percentile curves use. */
export function SexCard(): ReactElement {
  const { t } = useTranslation('growth');
  const [reference] = useRecords('growth_reference');
  const { saveRecord, deleteRecord } = useRecordWriter();

  function saveSex(sex: Sex | 'none'): void {
    if (sex !== 'none') void saveRecord('growth_reference', { sex }, { base: reference });
    else if (reference) void deleteRecord('growth_reference', reference.id);
  }

  return (
    <Card>
      <SectionHeader placement="card" title={t('sex.title')} />
      <SegmentedControl
        label={t('sex.label')}
        options={[...SEXES, 'none' as const].map((value) => ({ value, label: t(`sex.${value}`) }))}
        value={reference?.sex ?? 'none'}
        onChange={saveSex}
      />
      <Text variant="caption" color="muted">
        {t('sex.hint')}
      </Text>
    </Card>
  );
}
