import { getCategoryChange, getSharedCategories } from '@/domain/research/consent';

test.each([
  ['none', [], 'labs', { kind: 'consent', categories: ['labs'] }],
  ['withdrawn', ['labs'], 'diet', { kind: 'consent', categories: ['diet', 'labs'] }],
  ['active', ['diet'], 'labs', { kind: 'addCategory', category: 'labs' }],
  ['active', ['diet', 'labs'], 'labs', { kind: 'removeCategory', category: 'labs' }],
  ['active', ['labs'], 'labs', { kind: 'deleteData' }],
])('with consent %s for %j, the %s switch asks for %j', (status, categories, category, change) => {
  expect(getCategoryChange({ status, categories, contributedCount: 3 }, category)).toEqual(change);
});

test('a withdrawn consent shares no category', () => {
  expect(getSharedCategories({ status: 'withdrawn', categories: ['diet'] })).toEqual([]);
});

test('after the contributed data is deleted, only the chosen category starts selected', () => {
  const consent = { status: 'withdrawn', categories: ['diet', 'medications'], contributedCount: 0 };
  expect(getCategoryChange(consent, 'labs')).toEqual({ kind: 'consent', categories: ['labs'] });
});
