import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroup,
  Field,
  FieldError,
  SectionHeader,
  SwitchRow,
} from '@/components/ui';
import { TABLE_KINDS } from '@/domain/dataImport/columnFields';
import { analyzeTable, answerQuestion, getAnswer } from '@/domain/dataImport/questions';
import { listColumnCells } from '@/domain/dataImport/table';
import {
  assignField,
  detectSource,
  findMissingField,
  suggestSettings,
} from '@/domain/dataImport/tableSettings';
import { joinDetails } from '@/utils/text';

import { ColumnList } from './ColumnList';
import { FileHeading } from './FileHeading';
import { QuestionField } from './QuestionField';
import { StepFrame } from './StepFrame';
import type { MatchedTable } from './useImportFlow';
import { useImportFormat } from './useImportFormat';

interface ColumnsStepProps {
  fileName: string;
  source: MatchedTable;
  onPreview(source: MatchedTable): Promise<void>;
  onBack(): void;
}

export function ColumnsStep({
  fileName,
  source,
  onPreview,
  onBack,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const { formatField, getCountValues } = useImportFormat();
  const { table } = source;
  const [settings, setSettings] = useState(source.settings);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { kind, fields } = settings;
  const { questions, hasBlankDates } = useMemo(
    () => ({
      ...analyzeTable(table, { kind, fields }),
      hasBlankDates:
        fields.includes('date') && listColumnCells(table, fields.indexOf('date')).includes(''),
    }),
    [table, kind, fields],
  );
  const missingField = findMissingField(settings);
  const isAnswered = questions.every((question) => getAnswer(settings, question) !== null);

  function getError(): string | undefined {
    if (missingField) return t('columns.missing', { field: formatField(missingField) });
    return isAnswered ? undefined : t('columns.answerFirst');
  }

  async function submitSettings(): Promise<void> {
    setIsSubmitted(true);
    if (getError() === undefined) await onPreview({ table, settings });
  }

  const footer = (
    <>
      {isSubmitted && <FieldError message={getError()} />}
      <Button label={t('columns.preview')} onPress={submitSettings} />
    </>
  );

  return (
    <StepFrame title={t('columns.title')} onBack={onBack} footer={footer}>
      <Card>
        <FileHeading
          fileName={fileName}
          details={joinDetails([
            t(`sources.${detectSource(table)}`),
            t('rowCount', getCountValues(table.rows.length)),
          ])}
        />
        <Field label={t('columns.kind')}>
          <ChipGroup
            label={t('columns.kind')}
            options={TABLE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kind}
            onChange={(nextKind) =>
              nextKind !== kind && setSettings(suggestSettings(table, nextKind))
            }
          />
        </Field>
      </Card>
      {(questions.length > 0 || hasBlankDates) && (
        <>
          <SectionHeader title={t('questions.heading')} />
          <Card>
            {questions.map((question) => (
              <QuestionField
                key={'column' in question ? question.column : question.topic}
                table={table}
                question={question}
                answer={getAnswer(settings, question)}
                isSubmitted={isSubmitted}
                onAnswer={(answer) => setSettings(answerQuestion(settings, question, answer))}
              />
            ))}
            {hasBlankDates && (
              <SwitchRow
                label={t('columns.repeatsDates')}
                value={settings.repeatsDates}
                onChange={(repeatsDates) => setSettings({ ...settings, repeatsDates })}
              />
            )}
          </Card>
        </>
      )}
      <SectionHeader title={t('columns.heading')} />
      <ColumnList
        table={table}
        settings={settings}
        onAssign={(column, field) => setSettings(assignField(settings, column, field))}
      />
    </StepFrame>
  );
}
