import { mapAminoAcids } from '@/constants/nutrients';
import type { Schemas } from '@/types/records';

/** Invented products, as rows of the operator's CSV. */
export const SAMPLE_PRODUCT_ROWS = [
  { name: 'Apple pouch', size: 90, serving: '1 pouch', protein: 0, kcal: 55, barcode: '20000001' },
  { name: 'Apple bar', size: 37, serving: '1 bar', protein: 1, kcal: 130, barcode: '20000002' },
  {
    name: 'Apple fizz zero',
    size: 330,
    serving: '1 can',
    protein: 0,
    kcal: 3,
    barcode: '20000003',
  },
].map(({ size, ...row }) => ({
  ...row,
  brand: 'Sample Co',
  per: `${size} ${row.serving === '1 can' ? 'mL' : 'g'}`,
  formula: 'no',
  aspartame: row.name.endsWith('zero') ? 'yes' : 'no',
  source: 'Sample data',
  date: '2025-03-14',
}));

/** The same products, as the API returns them. */
export const SAMPLE_PRODUCTS = SAMPLE_PRODUCT_ROWS.map((row): Schemas['ProductResult'] => {
  const basisGrams = parseFloat(row.per);
  return {
    id: `operator:${row.barcode}`,
    origin: 'operator',
    name: row.name,
    brand: row.brand,
    label: {
      basisGrams,
      basisUnit: row.per.endsWith('mL') ? 'mL' : 'g',
      values: { ...mapAminoAcids(() => null), protein: row.protein, kcal: row.kcal },
      boundedNutrients: [],
      zeroProtein: null,
    },
    serving: { label: row.serving, grams: basisGrams },
    isFormula: false,
    containsAspartame: row.aspartame === 'yes',
    addedAminoAcids: [],
    isPrepared: false,
    source: row.source,
    sourceDate: row.date,
  };
});
