import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useServices } from '@/context/ServicesContext';
import { type AminoteFile, readAminoteFile } from '@/domain/dataImport/aminoteFile';
import { type ImportPlan, planImport } from '@/domain/dataImport/importPlan';
import {
  type ImportProblem,
  type ImportResult,
  type Steps,
  UnreadableError,
} from '@/domain/dataImport/importTypes';
import { analyzeTable, getAnswer } from '@/domain/dataImport/questions';
import { readTable } from '@/domain/dataImport/readTable';
import { checkFile, parseSourceFile } from '@/domain/dataImport/sourceFile';
import type { Table } from '@/domain/dataImport/table';
import {
  detectSource,
  suggestSettings,
  type TableSettings,
} from '@/domain/dataImport/tableSettings';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useUserSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { deriveRecordId } from '@/storage/entities';
import { recordError } from '@/storage/errorLog';
import type { EntityName } from '@/types/records';
import { yieldToInterface } from '@/utils/yieldToInterface';

export interface MatchedTable {
  table: Table;
  settings: TableSettings;
}

export type ImportStep =
  | { name: 'start'; failure?: ImportProblem }
  | { name: 'reading'; fraction: number }
  | ({ name: 'columns' } & MatchedTable)
  | { name: 'preview'; plan: ImportPlan; source: MatchedTable | AminoteFile };

interface ImportFlow {
  step: ImportStep;
  fileName: string;
  chooseFile(): Promise<void>;
  previewTable(source: MatchedTable): Promise<void>;
  /** Also abandons a file that is being read. */
  showStep(step: ImportStep): void;
}

/** The share of the progress bar for reading the rows; comparing them with the profile follows. */
const READING_SHARE = 0.6;
const FRAME_DURATION_MS = 50;

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation('dataImport');
  const services = useServices();
  const session = useUserSession();
  const { id: profileId, birthDate } = useActiveProfile();
  const today = useToday();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [fileName, setFileName] = useState('');
  const task = useRef(new AbortController());
  useEffect(() => () => task.current.abort(), []);

  function showStep(nextStep: ImportStep): void {
    task.current.abort();
    setStep(nextStep);
  }

  async function showProgress(fraction: number, signal: AbortSignal): Promise<void> {
    if (!signal.aborted) setStep({ name: 'reading', fraction });
    await yieldToInterface();
    if (signal.aborted) throw new Error('The import was abandoned.');
  }

  async function runWithProgress<Result>(
    steps: Steps<Result>,
    [from, to]: [number, number],
    signal: AbortSignal,
  ): Promise<Result> {
    let frameTime = 0;
    for (let next = steps.next(); ; next = steps.next()) {
      if (next.done) return next.value;
      if (Date.now() - frameTime < FRAME_DURATION_MS) continue;
      await showProgress(from + next.value * (to - from), signal);
      frameTime = Date.now();
    }
  }

  async function createPreview(
    source: MatchedTable | AminoteFile,
    steps: Steps<ImportResult>,
    signal: AbortSignal,
  ): Promise<ImportStep> {
    const result = await runWithProgress(steps, [0, READING_SHARE], signal);
    const entities = [...new Set<EntityName>(result.records.map(({ entity }) => entity))];
    const lists = await Promise.all(
      entities.map(async (entity) => [entity, await session.readRecords(profileId, entity)]),
    );
    const planning = planImport(result, {
      profileId,
      records: Object.fromEntries(lists),
      getNaturalId: ({ entity, data }) => deriveRecordId(profileId, entity, data),
    });
    const plan = await runWithProgress(planning, [READING_SHARE, 1], signal);
    return { name: 'preview', plan, source };
  }

  function readRows({ table, settings }: MatchedTable, analysis = analyzeTable(table, settings)) {
    const entryNames = t('entryNames', { returnObjects: true });
    return readTable(table, analysis, settings, { today, birthDate, entryNames });
  }

  /** Shows the step that `createStep` resolves to, unless the user has moved on meanwhile. */
  async function runTask(createStep: (signal: AbortSignal) => Promise<ImportStep>): Promise<void> {
    task.current = new AbortController();
    const { signal } = task.current;
    try {
      const nextStep = await createStep(signal);
      if (!signal.aborted) setStep(nextStep);
    } catch (error) {
      if (signal.aborted) return;
      if (hasErrorCode(error, 'download_incomplete')) {
        return setStep({ name: 'start', failure: { row: 0, code: 'downloadIncomplete' } });
      }
      const isExpected = error instanceof UnreadableError;
      if (!isExpected) void recordError(services, 'request', error);
      const { code, values } = isExpected ? error : new UnreadableError('unreadableFile');
      setStep({ name: 'start', failure: { row: 0, code, values } });
    }
  }

  async function openFile(signal: AbortSignal): Promise<ImportStep> {
    const pickedFile = await services.documents.pickFile();
    if (!pickedFile) return step;
    setFileName(pickedFile.name);
    checkFile(pickedFile.name, pickedFile.byteCount);
    await showProgress(0, signal);
    const file = parseSourceFile(await pickedFile.readText());
    if (file.format === 'aminote') return createPreview(file, readAminoteFile(file), signal);

    const source = { table: file.table, settings: suggestSettings(file.table) };
    if (detectSource(file.table) === 'spreadsheet') return { name: 'columns', ...source };
    const analysis = analyzeTable(source.table, source.settings);
    return analysis.questions.some((question) => getAnswer(source.settings, question) === null)
      ? { name: 'columns', ...source }
      : createPreview(source, readRows(source, analysis), signal);
  }

  return {
    step,
    fileName,
    showStep,
    chooseFile: () => runTask(openFile),
    previewTable: (source) => runTask((signal) => createPreview(source, readRows(source), signal)),
  };
}
