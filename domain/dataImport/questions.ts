import { ANALYTES } from '@/constants/analytes';
import { NUTRIENTS } from '@/constants/nutrients';
import { findAnalyteCode } from '@/domain/labs/analyteNames';

import type { ColumnField } from './columnFields';
import { DATE_ORDERS, inferDateOrder } from './dateCells';
import { isAminoAcidField } from './headers';
import { inferDecimalSeparator } from './numberCells';
import { listColumnCells, type Table } from './table';
import type { TableSettings } from './tableSettings';

/** Something that the file leaves open. The topic is the setting that answers it. */
export type Question =
  | { topic: 'dateOrder' | 'decimalSeparator'; example: string }
  | { topic: 'basis' }
  | { topic: 'units'; column: number; example: string; choices: readonly string[] };

type ColumnSettings = Pick<TableSettings, 'kind' | 'fields'>;

/** The sizes in mg of the exchanges that clinics use, by their name as a unit. */
export const EXCHANGE_UNITS: Record<string, number> = { '50 mg exch.': 50, '15 mg exch.': 15 };

const TOPIC_CHOICES = {
  dateOrder: DATE_ORDERS,
  decimalSeparator: ['.', ','],
  basis: ['per100g', 'perServing'],
};
const CONCENTRATION_UNITS = ['µmol/L', 'mg/dL'];
const FIELD_UNITS: Partial<Record<ColumnField, readonly string[]>> = {
  amount: ['g', 'oz', 'mL', 'fl oz', 'serving'],
  protein: ['g'],
  kcal: ['kcal', 'kJ'],
  weight: ['kg', 'lb', 'g'],
  length: ['cm', 'in'],
  head: ['cm', 'in'],
  level: CONCENTRATION_UNITS,
  result: CONCENTRATION_UNITS,
};
const NUMBER_WITHOUT_UNIT = /^([<>≤≥~≈]|about|approx\.?|ca\.?)?[\d\s.,/'’½¼¾]*[\d½¼¾]$/i;

/** Empty for a column without numbers. */
function listUnitChoices(field: ColumnField | null, headerName: string): readonly string[] {
  if (isAminoAcidField(field)) return ['mg', 'g', ...Object.keys(EXCHANGE_UNITS)];
  const analyteCode = field === 'level' ? findAnalyteCode(headerName) : null;
  if (analyteCode === null) return (field && FIELD_UNITS[field]) ?? [];
  const { canonicalUnit, alternativeUnit } = ANALYTES[analyteCode];
  return alternativeUnit ? [canonicalUnit, alternativeUnit] : [canonicalUnit];
}

/** The fields whose unit may stand in a column of its own. */
export function takesUnitColumn(field: ColumnField | null): boolean {
  return field === 'amount' || field === 'level' || field === 'result' || field === 'weight';
}

function listUnitQuestions(table: Table, { fields }: ColumnSettings): Question[] {
  const unitColumn = fields.indexOf('unit');
  return table.headers.flatMap(({ name, unit }, column): Question[] => {
    const field = fields[column] ?? null;
    const choices = listUnitChoices(field, name);
    if (choices.length === 0 || unit !== null || field === 'protein') return [];
    const example = table.rows
      .filter(({ cells }) => !(takesUnitColumn(field) && cells[unitColumn]?.trim()))
      .map(({ cells }) => cells[column]?.trim() ?? '')
      .find((cell) => NUMBER_WITHOUT_UNIT.test(cell));
    return example === undefined ? [] : [{ topic: 'units', column, example, choices }];
  });
}

function inferFormats(table: Table, { fields }: ColumnSettings) {
  const numberCells = new Set<string>();
  fields.forEach((field, column) => {
    if (listUnitChoices(field, '').length === 0 && !field?.startsWith('range')) return;
    for (const { cells } of table.rows) numberCells.add(cells[column] ?? '');
  });
  return {
    dates: inferDateOrder(listColumnCells(table, fields.indexOf('date'))),
    numbers: inferDecimalSeparator(numberCells),
  };
}

function needsBasis({ headers }: Table, { kind, fields }: ColumnSettings): boolean {
  const isNutrientColumn = (column: number): boolean =>
    NUTRIENTS.some((nutrient) => nutrient === fields[column]);
  return (
    kind === 'foods' &&
    headers.some(({ isPer100g }, column) => isNutrientColumn(column) && !isPer100g)
  );
}

export interface TableAnalysis {
  /** Whether or not the settings answer them. */
  questions: Question[];
  /** What the cells prove. */
  formats: Pick<TableSettings, 'dateOrder' | 'decimalSeparator'>;
}

export function analyzeTable(table: Table, settings: ColumnSettings): TableAnalysis {
  const { dates, numbers } = inferFormats(table, settings);
  const questions = listUnitQuestions(table, settings);
  if (dates.example) questions.unshift({ topic: 'dateOrder', example: dates.example });
  if (numbers.example) questions.push({ topic: 'decimalSeparator', example: numbers.example });
  if (needsBasis(table, settings)) questions.push({ topic: 'basis' });
  return { questions, formats: { dateOrder: dates.order, decimalSeparator: numbers.separator } };
}

export function listChoices(question: Question): readonly string[] {
  return question.topic === 'units' ? question.choices : TOPIC_CHOICES[question.topic];
}

export function getAnswer(settings: TableSettings, question: Question): string | null {
  return question.topic === 'units'
    ? (settings.units[question.column] ?? null)
    : settings[question.topic];
}

export function answerQuestion(
  settings: TableSettings,
  question: Question,
  answer: string,
): TableSettings {
  if (question.topic !== 'units') return { ...settings, [question.topic]: answer };
  const units = settings.units.map((unit, column) => (column === question.column ? answer : unit));
  return { ...settings, units };
}
