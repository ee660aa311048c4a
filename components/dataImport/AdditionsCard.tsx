import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Figure, Row, Text } from '@/components/ui';
import type { ImportPlan } from '@/domain/dataImport/importPlan';
import { useFormat } from '@/hooks/useFormat';
import { getRecordDate } from '@/storage/entities';
import { groupBy } from '@/utils/groupBy';

import { FileHeading } from './FileHeading';
import { useImportFormat } from './useImportFormat';

interface AdditionsCardProps {
  fileName: string;
  sourceName: string;
  plan: ImportPlan;
}

function summarizeAdditions({ additions }: ImportPlan) {
  const dates = additions.map(({ entity, data }) =>
    entity === 'growth_measurement' ? data.measuredOn : getRecordDate(entity, data),
  );
  return {
    dates: [...new Set(dates)].filter((date) => date !== undefined).sort(),
    counts: [...groupBy(additions, ({ entity }) => entity)]
      .map(([entity, records]) => ({ entity, count: records.length }))
      .sort((left, right) => right.count - left.count),
  };
}

export function AdditionsCard({ fileName, sourceName, plan }: AdditionsCardProps): ReactElement {
  const { t } = useTranslation(['dataImport', 'settings']);
  const { formatDate, formatNumber } = useFormat();
  const { getCountValues } = useImportFormat();
  const { dates, counts } = useMemo(() => summarizeAdditions(plan), [plan]);
  const [from, to] = [dates[0], dates.at(-1)].map((date) => date && formatDate(date));
  const { additions, duplicateCount, problems } = plan;

  return (
    <Card>
      <FileHeading fileName={fileName} details={sourceName} />
      <Divider />
      {additions.length === 0 ? (
        <Text variant="heading">{t('preview.nothingTitle')}</Text>
      ) : (
        <Column accessible gap="none">
          <Text variant="overline">{t('preview.toAdd')}</Text>
          <Figure
            variant="display"
            value={formatNumber(additions.length)}
            unit={t('preview.recordCount', { count: additions.length })}
          />
          {from !== undefined && (
            <Text variant="label" color="muted">
              {from === to ? from : t('preview.dateRange', { from, to })}
            </Text>
          )}
        </Column>
      )}
      {counts.map(({ entity, count }) => (
        <Row key={entity} accessible justify="space-between">
          <Text style={{ flexShrink: 1 }}>{t(`settings:export.tables.${entity}`)}</Text>
          <Text variant="bodyStrong">{formatNumber(count)}</Text>
        </Row>
      ))}
      {duplicateCount > 0 && (
        <Text variant="label" color="muted">
          {t('preview.duplicates', getCountValues(duplicateCount))}
        </Text>
      )}
      {problems.length > 0 && (
        <Text variant="label" color="warning">
          {t('preview.problemsBelow', getCountValues(problems.length))}
        </Text>
      )}
    </Card>
  );
}
