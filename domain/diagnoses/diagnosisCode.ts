const CATEGORY_LENGTH = 3;
/** QA is the only category prefix with two letters. */
const UNDOTTED_CODE_PATTERN = /^(?:[A-Z]\d|QA)[\dA-Z]{1,5}$/;

/** Reads "e700", "E70,0" or " e70.0 " as "E70.0". Returns null for text that is no ICD-10 code. */
export function parseDiagnosisCode(text: string): string | null {
  const code = text.replace(/[\s.,]/g, '').toUpperCase();
  if (!UNDOTTED_CODE_PATTERN.test(code)) return null;
  const subcategory = code.slice(CATEGORY_LENGTH);
  return subcategory ? `${code.slice(0, CATEGORY_LENGTH)}.${subcategory}` : code;
}
