import { readAminoteFile } from '@/domain/dataImport/aminoteFile';
import { runSteps } from '@/domain/dataImport/importTypes';
import {
  analyzeTable,
  answerQuestion,
  getAnswer,
  listChoices,
} from '@/domain/dataImport/questions';
import { readTable } from '@/domain/dataImport/readTable';
import { parseSourceFile } from '@/domain/dataImport/sourceFile';
import { suggestSettings } from '@/domain/dataImport/tableSettings';

const CONTEXT = {
  today: '2027-01-11',
  birthDate: '2019-06-01',
  entryNames: { dailyTotal: 'Daily total', notLogged: 'Not logged' },
};

export const CRONOMETER_FILE = `Day,Time,Group,Food Name,Amount,Energy (kcal),Iron (mg),Protein (g),Phenylalanine (g)
2025-03-04,7:30 AM,Breakfast,"Bananas, Raw",118.00 g,105.02,0.31,1.29,0.06
2025-03-04,,Uncategorized,Rice crackers,2.00 cracker,70.00,,1.20,
2025-03-05,19:05,Dinner,Carrot soup,1.00 cup,95.00,0.5,2.00,0.00
`;

export const PKU_TOOLS_LEVELS_FILE = `\uFEFF"Date","Phe","Tyr","Note"
"2025-03-04","6.2","1.1","After a cold"
"2025-03-18","4","",""
`;

/** Reads `text` as the app does. Each question takes the first of `answers` that it offers. */
export function readImportFile(text, { answers = [], ...overrides } = {}) {
  const file = parseSourceFile(text);
  if (file.format === 'aminote') return { ...runSteps(readAminoteFile(file)), openQuestions: [] };
  let settings = { ...suggestSettings(file.table, overrides.kind), ...overrides };
  const analysis = analyzeTable(file.table, settings);
  for (const question of analysis.questions) {
    const answer = answers.find((candidate) => listChoices(question).includes(candidate));
    if (answer) settings = answerQuestion(settings, question, answer);
  }
  return {
    ...runSteps(readTable(file.table, analysis, settings, CONTEXT)),
    openQuestions: analysis.questions.filter((question) => getAnswer(settings, question) === null),
  };
}

export function readImportData(text, options) {
  return readImportFile(text, options).records.map(({ data }) => data);
}

export function readProblems(text, options) {
  return readImportFile(text, options).problems.map(({ row, code }) => [row, code]);
}
