/** A USDA food as the library build reads it. */
export function createSourceFood(overrides = {}) {
  return {
    id: '09001',
    usdaName: 'Test fruit, raw',
    release: 'SR28',
    group: '0900',
    commonName: '',
    manufacturer: '',
    isInDietarySurvey: false,
    kcal: 50,
    protein: 1,
    fat: 0,
    aminoAcids: {},
    servings: [],
    ...overrides,
  };
}
