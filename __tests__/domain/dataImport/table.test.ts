import { parseDate, parseTime, splitDateCell } from '@/domain/dataImport/dateCells';
import { checkFile, parseSourceFile } from '@/domain/dataImport/sourceFile';

import { readImportData, readImportFile } from '../../support/importFiles';

const CLEAN_FILE =
  'Date,Food,Amount (g),Protein (g),Phe (mg)\n2025-03-24,Crème,80.5,0.4,19\n2025-03-25,Rice,1200,32.4,1730';

function getErrorCode(operation) {
  try {
    operation();
  } catch (error) {
    return error.code;
  }
}

function listOpenTopics(text) {
  return readImportFile(text).openQuestions.map(({ topic }) => topic);
}

test.each([
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  ['scientific notation', CLEAN_FILE.replace('80.5', '8.05E+01')],
  ['a row of units', CLEAN_FILE.replace(/.*/, 'Date,Food,Amount,Protein,Phe\n,,g,g,(mg)')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['Windows line endings', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['headers in upper case', CLEAN_FILE.replace(/.*/, (header) => header.toUpperCase())],
  ['a title with commas', `Mia, food diary, 2025\n,,,,\n${CLEAN_FILE}`],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n,,,,\n\n')],
  ['empty columns', CLEAN_FILE.replace(/^|$/gm, ',')],
  ['spaces around cells', CLEAN_FILE.replaceAll(',', ' , ')],
  ['grouped digits', CLEAN_FILE.replace('1200', '"1,200"').replace('1730', '1 730')],
  [
    'units in the cells',
    'Date,Food,Amount,Protein,Phe\n2025-03-24,Crème,80.5g,0.4 g,19mg\n2025-03-25,Rice,1.2 kg,32.4 g,1.73 g',
  ],
  ['dates that prove their order', CLEAN_FILE.replace(/2025-03-(\d\d)/g, '$1/3/25')],
  [
    'a repeated header',
    CLEAN_FILE.replace('\n2025-03-25', `\n${CLEAN_FILE.split('\n')[0]}\n2025-03-25`),
  ],
])('a file with %s gives the clean result', (_, text) => {
  expect(readImportFile(text)).toMatchObject({ problems: [], openQuestions: [] });
  expect(readImportData(text)).toEqual(readImportData(CLEAN_FILE));
});

test.each([
  ['dateOrder', 'Date,Weight (kg)\n3/4/25,12'],
  ['dateOrder', 'Date,Weight (kg)\n3/4/25,12\n13/4/25,12\n4/14/25,12'],
  ['decimalSeparator', 'Date;Phe (mg);Kcal\n2025-03-04;250;1,200'],
  ['units', 'Date,Weight\n2025-03-04,12'],
  ['units', 'Date,Food,Phe\n2025-03-04,Apple,9'],
  ['basis', 'Food,Protein\nCrackers,1'],
])('the %s of %j is asked for', (topic, text) => {
  expect(listOpenTopics(text)).toEqual([topic]);
});

test.each([
  ['dayFirst', '2025-04-03'],
  ['monthFirst', '2025-03-04'],
])('3/4/25 with the answer %s is %s', (answer, expectedDate) => {
  const [{ measuredOn }] = readImportData('Date,Weight (kg)\n3/4/25,12', { answers: [answer] });
  expect(measuredOn).toBe(expectedDate);
});

test.each([
  '2025/3/4',
  '20250304',
  '4 Mar 2025',
  '04-Mar-25',
  'March 4th, 2025',
  'Tue, 4.3.2025',
  '2025-03-04T23:30:00Z',
])('the date %s is 4 March 2025', (cell) => {
  expect(parseDate(splitDateCell(cell).dateText, 'dayFirst', '2027-01-11')).toBe('2025-03-04');
});

test.each([
  ['12:05 AM', '00:05'],
  ['12:05 pm', '12:05'],
  ['7pm', '19:00'],
  ['19.30', '19:30'],
  ['07:30:15', '07:30'],
  ['7', null],
  ['25:00', null],
])('the time %s is %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each([
  ['emptyFile', ' \n'],
  ['noHeader', '2025-03-04,12\n2025-03-05,13'],
  ['noRows', 'Date,Weight (kg)\n'],
  ['notUtf8', 'Date,Phe (\ufffdmol/L)\n2025-03-04,300'],
  ['damagedJson', '{"format": "aminote-profile", "rec'],
  ['otherJson', '{"entries": []}'],
  ['newerFile', '{"format": "aminote-profile", "formatVersion": 99, "records": {}}'],
])('a file is refused as %s', (code, text) => {
  expect(getErrorCode(() => parseSourceFile(text))).toBe(code);
});

test.each([
  [200_000, undefined],
  [200_001, 'tooManyRows'],
])('a table of %i rows gives the error %s', (rowCount, code) => {
  const text = `Date,Weight\n${'2025-03-04,9\n'.repeat(rowCount)}`;
  expect(getErrorCode(() => parseSourceFile(text))).toBe(code);
});

test.each([
  ['diary.csv', 50_000_001, 'tooLarge'],
  ['diary.XLSX', 100, 'workbook'],
])('%s of %i bytes is refused unread', (name, byteCount, code) => {
  expect(getErrorCode(() => checkFile(name, byteCount))).toBe(code);
});
