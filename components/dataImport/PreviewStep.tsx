import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { AminoteFile } from '@/domain/dataImport/aminoteFile';
import type { ImportPlan } from '@/domain/dataImport/importPlan';
import { detectSource } from '@/domain/dataImport/tableSettings';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { createImportEdits } from '@/storage/importEdits';
import { API_LIMITS } from '@/types/apiLimits';
import { toInstant } from '@/utils/dates';
import { yieldToInterface } from '@/utils/yieldToInterface';

import { AdditionsCard } from './AdditionsCard';
import { ExampleList } from './ExampleList';
import { PreviewNotices } from './PreviewNotices';
import { ProblemList } from './ProblemList';
import { StepFrame } from './StepFrame';
import type { MatchedTable } from './useImportFlow';
import { useImportFormat } from './useImportFormat';

interface PreviewStepProps {
  fileName: string;
  plan: ImportPlan;
  source: MatchedTable | AminoteFile;
  onChangeColumns(source: MatchedTable): void;
  onClose(): void;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { fileName, plan, source, onChangeColumns, onClose } = props;
  const { t } = useTranslation(['dataImport', 'common']);
  const { createUuid, getTime } = useServices();
  const { getCountValues } = useImportFormat();
  const { saveRecords } = useRecordWriter();
  const toast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const countValues = getCountValues(plan.additions.length);
  const isTable = 'table' in source;

  async function saveImport(): Promise<void> {
    setIsSaving(true);
    await yieldToInterface();
    const saved = await saveRecords(
      createImportEdits(plan.additions, {
        importId: createUuid(),
        fileName: fileName.trim().slice(0, API_LIMITS.maxNameLength) || t('title'),
        importedAt: toInstant(getTime()),
      }),
    );
    setIsSaving(false);
    if (!saved) return;
    toast.showSuccess(t('preview.saved', countValues));
    onClose();
  }

  const footer =
    plan.additions.length > 0 ? (
      <Button label={t('preview.save', countValues)} isLoading={isSaving} onPress={saveImport} />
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
      <AdditionsCard
        fileName={fileName}
        sourceName={t(`sources.${isTable ? detectSource(source.table) : 'aminote'}`)}
        plan={plan}
      />
      <PreviewNotices plan={plan} fileProfile={isTable ? null : source.profile} isTable={isTable} />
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
