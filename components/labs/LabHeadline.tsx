import type { ReactElement } from 'react';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { Column, Figure } from '@/components/ui';
import type { LabReading } from '@/domain/labs/labSeries';

import { LabStatusBadge } from './LabStatusBadge';
import { useLabFormat } from './useLabFormat';
import { useDateFormat } from '@/hooks/useDateFormat';

export function LabHeadline({ reading }: { reading: LabReading }): ReactElement {
  const { formatAnalyte, formatValue } = useLabFormat();
  const formatSampleDate = useDateFormat();
  return (
    <Column gap="none">
      <ChartHeader
        title={formatAnalyte(reading.result.analyte)}
        trailing={<LabStatusBadge status={reading.status} />}
      />
      <Figure
        variant="display"
        value={formatValue(reading)}
        unit={`${reading.unit} · ${formatSampleDate(reading.date)}`}
      />
    </Column>
  );
}
