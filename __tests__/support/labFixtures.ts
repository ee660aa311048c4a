let resultCount = 0;

export function createLabResult(overrides = {}) {
  resultCount += 1;
  return {
    id: `result-${resultCount}`,
    profileId: 'profile',
    updatedAt: resultCount,
    enteredBy: null,
    analyte: 'phenylalanine',
    value: 240,
    comparator: null,
    unit: 'µmol/L',
    collectedAt: '2027-03-01',
    rangeLow: 120,
    rangeHigh: 360,
    note: '',
    collectedTime: null,
    enteredAt: null,
    ...overrides,
  };
}
