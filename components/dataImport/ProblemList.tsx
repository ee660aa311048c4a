import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, SectionHeader } from '@/components/ui';
import type { ImportProblem } from '@/domain/dataImport/importTypes';

import { useImportFormat } from './useImportFormat';

const PAGE_SIZE = 50;

interface ProblemListProps {
  problems: readonly ImportProblem[];
  isTable: boolean;
}

export function ProblemList({ problems, isTable }: ProblemListProps): ReactElement | null {
  const { t } = useTranslation('dataImport', { keyPrefix: 'preview' });
  const { formatProblem, getCountValues } = useImportFormat();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('problems', getCountValues(problems.length))} />
      <Card isFlush>
        {problems.slice(0, shownCount).map((problem, index) => (
          <ListRow
            key={problem.row}
            title={t(isTable ? 'row' : 'record', { row: problem.row })}
            subtitle={formatProblem(problem)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
      {problems.length > shownCount && (
        <Button
          label={t('showMore')}
          variant="secondary"
          onPress={() => setShownCount(2 * shownCount)}
        />
      )}
    </>
  );
}
