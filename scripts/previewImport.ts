/** Reads a file as the app's import does, and prints its records and problems as JSON. */
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { readAminoteFile } from '@/domain/dataImport/aminoteFile';
import { TABLE_KINDS } from '@/domain/dataImport/columnFields';
import { type ImportResult, runSteps, toProblem } from '@/domain/dataImport/importTypes';
import {
  analyzeTable,
  answerQuestion,
  getAnswer,
  listChoices,
} from '@/domain/dataImport/questions';
import { readTable } from '@/domain/dataImport/readTable';
import { checkFile, parseSourceFile } from '@/domain/dataImport/sourceFile';
import type { Table } from '@/domain/dataImport/table';
import { findMissingField, suggestSettings } from '@/domain/dataImport/tableSettings';
import { i18n } from '@/locales/i18n';
import { toLocalDate } from '@/utils/dates';

interface Preview {
  records: { entity: string; data: object }[];
  problems: { row: number; message: string }[];
}

const USAGE = `Usage: npm run -s import:preview -- FILE [--kind ${TABLE_KINDS.join('|')}] [--answer ANSWER]...`;

const t = i18n.getFixedT(null, 'dataImport');

function formatResult({ records, problems }: ImportResult): Preview {
  return {
    records: records.map(({ entity, data }) => ({ entity, data })),
    problems: problems.map(({ row, code, values }) => ({
      row,
      message: t(`problems.${code}`, { ...values }),
    })),
  };
}

/** Each question takes the first of `answers` that is one of its choices. */
function previewTable(table: Table, kindName: string | undefined, answers: string[]): Preview {
  let settings = suggestSettings(
    table,
    TABLE_KINDS.find((kind) => kind === kindName),
  );
  const analysis = analyzeTable(table, settings);
  const missingField = findMissingField(settings);
  const messages = missingField ? [`No column was recognized as "${missingField}".`] : [];

  for (const question of analysis.questions) {
    const choices = listChoices(question);
    const answer = answers.find((candidate) => choices.includes(candidate));
    if (answer && getAnswer(settings, question) === null)
      settings = answerQuestion(settings, question, answer);
    if (getAnswer(settings, question) !== null) continue;
    const column = 'column' in question ? table.headers[question.column]?.text : undefined;
    const text = t(`questions.${question.topic}`, { ...question, column });
    messages.push(`${text} Pass --answer with one of: ${choices.join(' | ')}`);
  }
  if (messages.length > 0) {
    return {
      records: [],
      problems: messages.map((message) => ({ row: table.headerRowNumber, message })),
    };
  }
  const context = {
    today: toLocalDate(Date.now()),
    entryNames: t('entryNames', { returnObjects: true }),
  };
  return formatResult(runSteps(readTable(table, analysis, settings, context)));
}

function previewFile(filePath: string, kindName: string | undefined, answers: string[]): Preview {
  try {
    checkFile(filePath, statSync(filePath).size);
    const file = parseSourceFile(readFileSync(filePath, 'utf8'));
    return file.format === 'table'
      ? previewTable(file.table, kindName, answers)
      : formatResult(runSteps(readAminoteFile(file)));
  } catch (error) {
    return formatResult({ records: [], problems: [toProblem(0, error)] });
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { kind: { type: 'string' }, answer: { type: 'string', multiple: true, default: [] } },
});
const [filePath] = positionals;
if (filePath === undefined || !statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
  console.error(filePath === undefined ? USAGE : `${filePath} is not a file.`);
  process.exitCode = 2;
} else {
  console.log(JSON.stringify(previewFile(filePath, values.kind, values.answer)));
}
