import { ANALYTE_CODES, ANALYTES, type AnalyteCode } from '@/constants/analytes';

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\s_,()-]+/g, ' ')
    .trim();
}

// Urine is absent on purpose: a urine result must not join the blood series.
const BLOOD_SPECIMEN_WORDS = /\b(dried|blood ?spot|dbs|blood|plasma|serum|levels?)\b/g;

const CODES_BY_NAME = new Map(
  ANALYTE_CODES.flatMap((code) =>
    [normalizeName(code), ...ANALYTES[code].synonyms].map((name) => [name, code] as const),
  ),
);

/** Resolves a code, name or synonym, such as "Phe" or "plasma phenylalanine". */
export function findAnalyteCode(name: string): AnalyteCode | null {
  const normalizedName = normalizeName(name);
  return (
    CODES_BY_NAME.get(normalizedName) ??
    CODES_BY_NAME.get(normalizeName(normalizedName.replace(BLOOD_SPECIMEN_WORDS, ' '))) ??
    null
  );
}

/** Equal for all spellings of one analyte, known or not. */
export function getAnalyteKey(name: string): string {
  return findAnalyteCode(name) ?? normalizeName(name);
}

/** Whether `query` starts a word of the analyte's name or of one of its synonyms. */
export function matchesAnalyteQuery(analyte: string, query: string): boolean {
  const code = findAnalyteCode(analyte);
  const names = [normalizeName(analyte), ...(code ? ANALYTES[code].synonyms : [])];
  return names.some((name) => ` ${name}`.includes(` ${normalizeName(query)}`));
}
