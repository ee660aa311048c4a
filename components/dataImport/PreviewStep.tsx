import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { AminoteFile } from '@/domain/dataImport/aminoteFile';
import type { ImportPlan } from '@/domain/dataImport/importPlan';
import { detectSource } from '@/domain/dataImport/tableSettings';
import { useToast } from '@/hooks/useToast';
import { createImportBatches } from '@/storage/importEdits';
import { API_LIMITS } from '@/types/apiLimits';
import { toInstant } from '@/utils/dates';

import { AdditionsCard } from './AdditionsCard';
import { ExampleList } from './ExampleList';
import { FileHeading } from './FileHeading';
import { ImportProgress } from './ImportProgress';
import { PreviewNotices } from './PreviewNotices';
import { ProblemList } from './ProblemList';
import { StepFrame } from './StepFrame';
import { useBatchWriter } from './useBatchWriter';
import type { MatchedTable } from './useImportFlow';
import { useImportFormat } from './useImportFormat';

interface PreviewStepProps {
  fileName: string;
  plan: ImportPlan;
  source: MatchedTable | AminoteFile;
  onChangeColumns(source: MatchedTable): void;
  /** Only some of the records were stored, so `plan` no longer holds. */
  onInterrupted(): void;
  onClose(): void;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { fileName, plan, source, onChangeColumns, onInterrupted, onClose } = props;
  const { t } = useTranslation(['dataImport', 'common']);
  const { createUuid, getTime } = useServices();
  const { getCountValues } = useImportFormat();
  const { savedFraction, saveBatches } = useBatchWriter();
  const toast = useToast();
  const countValues = getCountValues(plan.additions.length);
  const isTable = 'table' in source;

  async function saveImport(): Promise<void> {
    const batches = createImportBatches(plan.additions, {
      importId: createUuid(),
      fileName: fileName.trim().slice(0, API_LIMITS.maxNameLength) || t('title'),
      importedAt: toInstant(getTime()),
    });
    const savedCount = await saveBatches(batches);
    if (savedCount === 0) return;
    if (savedCount < batches.length) return onInterrupted();
    toast.showSuccess(t('preview.saved', countValues));
    onClose();
  }

  if (savedFraction !== null) {
    return (
      <StepFrame title={t('title')} onBack={() => toast.showInfo(t('preview.stillSaving'))}>
        <Card>
          <FileHeading fileName={fileName} />
          <ImportProgress label={t('preview.saving')} fraction={savedFraction} />
        </Card>
      </StepFrame>
    );
  }

  const footer =
    plan.additions.length > 0 ? (
      <Button label={t('preview.save', countValues)} onPress={saveImport} />
    ) : (
      <Button label={t('common:done')} variant="secondary" onPress={onClose} />
    );

  return (
    <StepFrame
      title={t('preview.title')}
      footer={footer}
      onBack={
        isTable && detectSource(source.table) === 'spreadsheet'
          ? () => onChangeColumns(source)
          : onClose
      }
    >
      <PreviewNotices plan={plan} fileProfile={isTable ? null : source.profile} isTable={isTable} />
      <AdditionsCard
        fileName={fileName}
        sourceName={t(`sources.${isTable ? detectSource(source.table) : 'aminote'}`)}
        plan={plan}
      />
      {isTable && <ExampleList additions={plan.additions} />}
      {isTable && (
        <Button
          label={t('preview.changeColumns')}
          variant="text"
          onPress={() => onChangeColumns(source)}
        />
      )}
      <ProblemList problems={plan.problems} isTable={isTable} />
    </StepFrame>
  );
}
