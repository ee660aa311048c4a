import { AMINO_ACIDS } from '@/constants/nutrients';
import { findAnalyteCode } from '@/domain/labs/analyteNames';
import { getUnitDimension } from '@/domain/labs/units';
import { isKnownUnit } from '@/utils/units';

import type { ColumnField } from './columnFields';

/** What a header cell says about its column. */
export interface Header {
  text: string;
  /** In lower case, without accents, punctuation, the unit and "per 100 g". */
  name: string;
  unit: string | null;
  isPer100g: boolean;
}

const PER_100_GRAMS = /(?:\b(?:per|pro|por|par)\s*|\/\s*|\b)100\s*g\b/i;
const BRACKETED_TEXT = /[([]\s*(?:(?:in|en)\s+)?([^)\]]*)[)\]]/;
const FILLER_WORDS =
  /\b(per (serving|portion|day)|total(es)?|gesamt|daily|intake|eaten|consumed|de|in|en|of)\b/g;

/** English, and the other three languages of PKU Tools. */
const FIELD_NAMES: Partial<Record<ColumnField, RegExp>> = {
  date: /^((sample|test|collection|log) )?(date|day|datum|tag|fecha|collected( on)?|date ?time|timestamp|date (taken|collected))$/,
  time: /^(time|zeit|uhrzeit|hora|heure)$/,
  meal: /^(meal|group|meal (type|name)|mahlzeit|comida|repas)$/,
  food: /^(foods?( (name|item))?|item|name|product( name)?|description|lebensmittel|alimento?)$/,
  brand: /^(brand|manufacturer|marke|marca|marque)$/,
  amount: /^(amount|quantity|qty|portion|serving( size)?|size|menge|cantidad|quantite)$/,
  unit: /^(units?|einheit|unidad|unite)$/,
  weight: /^((body )?weight|wt|gewicht|peso|poids)$/,
  length: /^(length|height|length height|height length|ht|große|lange|talla|taille)$/,
  head: /^(head( circumference| circ)?|hc|ofc|kopfumfang)$/,
  test: /^(test( name)?|analyte)$/,
  result: /^((blood )?(value|result|level)|wert)$/,
  rangeLow: /^((range|reference|ref|target) (low|min|from)|low|min(imum)?|lower limit)$/,
  rangeHigh: /^((range|reference|ref|target) (high|max|to)|high|max(imum)?|upper limit)$/,
  note: /^(notes?|comments?|remarks?|notiz|nota)$/,
  isIncomplete: /^(incomplete|unvollstandig|incompleto?)$/,
  isFormula: /^((is |medical )?formula)$/,
  containsAspartame: /^((contains )?aspartame)$/,
  protein: /^((natural )?proteins?|prot|eiweiß|eiweiss|proteinas?|proteines)$/,
  kcal: /^(energy|energie|energia|kalorien)$/,
  phe: /^(phe|phenylalanine?)( exch(anges?)?)?$/,
  tyr: /^(tyr|tyrosine?)$/,
  leu: /^(leu|leucine?)( exch(anges?)?)?$/,
  met: /^(met|methionine?)$/,
  ile: /^(ile|isoleucine?)$/,
  lys: /^(lys|lysine?)$/,
  val: /^(val|valine?)$/,
  thr: /^(thr|threonine?)$/,
  trp: /^(trp|tryptophan)$/,
};

function isUnit(text: string): boolean {
  return isKnownUnit(text) || getUnitDimension(text) !== null;
}

/** Separates the unit from "Phe (mg)", "Phe mg", "phe_mg" and "mg Phe". */
function splitUnit(text: string): [name: string, unit: string | null] {
  const [brackets, bracketedText = ''] = BRACKETED_TEXT.exec(text) ?? [];
  if (brackets && (isUnit(bracketedText) || bracketedText.trim() === '')) {
    return [text.replace(brackets, ' '), bracketedText.trim() || null];
  }
  const words = text.split(/[\s_,]+/).filter(Boolean);
  const unit = [words.at(-1), words[0]].find((word) => word && isUnit(word)) ?? null;
  return [words.filter((word) => word !== unit).join(' '), unit];
}

export function parseHeader(text: string): Header {
  const [rawName, unit] = splitUnit(text.normalize('NFKC').replace(PER_100_GRAMS, ' '));
  const name = rawName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_.,:*/()[\]-]+/g, ' ')
    .replace(FILLER_WORDS, '')
    .replace(/ +/g, ' ')
    .trim();
  return { text: text.trim(), name, unit, isPer100g: PER_100_GRAMS.test(text) };
}

/** The field that a header names, before the kind of table is known. */
export function findNamedField({ name, unit }: Header): ColumnField | null {
  if (name === '' && unit !== null) {
    if (/^(k?cal|kj)/i.test(unit)) return 'kcal';
    return /^(kg|lb|pound|kilo)/i.test(unit) ? 'weight' : 'amount';
  }
  const entry = Object.entries(FIELD_NAMES).find(([, pattern]) => pattern.test(name));
  if (entry) return entry[0] as ColumnField;
  return findAnalyteCode(name) === null ? null : 'level';
}

/** A spreadsheet may have its units in a row of their own, under the header. */
export function isUnitRow(cells: readonly string[]): boolean {
  const headers = cells.filter((cell) => /^\s*[^\s\d]/.test(cell)).map(parseHeader);
  return (
    headers.some(({ name, unit }) => name === '' && unit) &&
    !cells.some((cell) => /^\s*\d/.test(cell))
  );
}

export function isAminoAcidField(field: ColumnField | null): boolean {
  return AMINO_ACIDS.some((aminoAcid) => aminoAcid === field);
}
