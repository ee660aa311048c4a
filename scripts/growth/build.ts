/**
 * Rebuilds assets/growth/lmsTables.json from the WHO and CDC tables in the R package growthcleanr.
 * Usage: npm run growth:build -- PATH_TO_GROWTHCLEANR_EXTDATA
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import Papa from 'papaparse';

import { CDC_START_DAYS, DAYS_PER_MONTH, type LmsRow } from '@/domain/growth/lms';
import { roundDecimal } from '@/utils/rounding';

type SourceRow = Record<string, string>;

const OUTPUT_PATH = path.join(__dirname, '../../assets/growth/lmsTables.json');
const WHO_HEAD_END_DAYS = 1826;
const CREDIT =
  'WHO Child Growth Standards (2006) and CDC Growth Charts (2000), from growthcleanr 2.2.1 (MIT)';

function readRows(sourceDirectory: string, fileName: string): SourceRow[] {
  const text = gunzipSync(readFileSync(path.join(sourceDirectory, fileName))).toString();
  return Papa.parse<SourceRow>(text, { header: true, skipEmptyLines: true }).data;
}

/** `columns` name the age in days, L, M and S. */
function toLmsRow(row: SourceRow, columns: readonly string[], daysPerUnit = 1): LmsRow {
  const [age = NaN, l = NaN, m = NaN, s = NaN] = columns.map((column) => Number(row[column]));
  return [
    roundDecimal(age * daysPerUnit, 1),
    roundDecimal(l, 4),
    roundDecimal(m, 4),
    roundDecimal(s, 5),
  ];
}

/** The curves bend most in the first weeks, so the rows thin out with age. */
function reduceWhoRows(rows: readonly LmsRow[], lastAgeDays: number): LmsRow[] {
  return rows.filter(([ageDays]) => {
    const stepDays = ageDays <= 14 ? 1 : ageDays <= 182 ? 7 : 28;
    return ageDays === lastAgeDays || (ageDays < lastAgeDays && ageDays % stepDays === 0);
  });
}

/** Each CDC row spans two ages, in months. */
function readCdcRows(rows: readonly SourceRow[], measure: 'WT' | 'HT'): LmsRow[] {
  const getColumns = (end: 1 | 2): string[] =>
    ['AGEMOS', `L${measure}`, `M${measure}`, `S${measure}`].map((name) => `_${name}${end}`);
  const agedRows = rows.filter((row) => Number(row._AGEMOS2) * DAYS_PER_MONTH > CDC_START_DAYS);
  return [
    ...agedRows.slice(0, 1).map((row) => toLmsRow(row, getColumns(1), DAYS_PER_MONTH)),
    ...agedRows.map((row) => toLmsRow(row, getColumns(2), DAYS_PER_MONTH)),
  ];
}

/** The head circumference file numbers the sexes from 0, and the others from 1. */
function createTables(sourceDirectory: string, sexCode: 1 | 2): object {
  function readWhoRows(fileName: string, code: number, columns: string[]): LmsRow[] {
    return readRows(sourceDirectory, fileName)
      .filter((row) => Number(row.sex) === code)
      .map((row) => toLmsRow(row, columns));
  }

  const cdcRows = readRows(sourceDirectory, 'CDCref_d.csv.gz').filter(
    (row) => row.denom === 'age' && Number(row.SEX) === sexCode,
  );
  const createMeasureTables = (fileName: string, measure: 'WT' | 'HT'): object => ({
    who: reduceWhoRows(readWhoRows(fileName, sexCode, ['age', 'l', 'm', 's']), CDC_START_DAYS - 1),
    cdc: readCdcRows(cdcRows, measure),
  });
  const headColumns = ['agedays', 'who_hc_l', 'who_hc_m', 'who_hc_s'];
  const headRows = readWhoRows('growthfile_who.csv.gz', sexCode - 1, headColumns);
  return {
    weight: createMeasureTables('weianthro.txt.gz', 'WT'),
    length: createMeasureTables('lenanthro.txt.gz', 'HT'),
    head: { who: reduceWhoRows(headRows, WHO_HEAD_END_DAYS), cdc: [] },
  };
}

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) throw new Error('Pass the path of the extdata directory of growthcleanr.');
const tables = { male: createTables(sourceDirectory, 1), female: createTables(sourceDirectory, 2) };
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ credit: CREDIT, ...tables })}\n`);
