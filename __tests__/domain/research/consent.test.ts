import { getCategoryChange, getSharedCategories } from '@/domain/research/consent';

test.each([
  ['none', [], 'labs', { kind: 'consent', categories: ['labs'] }],
  ['withdrawn', ['labs'], 'diet', { kind: 'consent', categories: ['diet', 'labs'] }],
  ['active', ['diet'], 'labs', { kind: 'addCategory', category: 'labs' }],
  ['active', ['diet', 'labs'], 'labs', { kind: 'removeCategory', category: 'labs' }],
  ['active', ['labs'], 'labs', { kind: 'deleteData' }],
])('with consent %s for %j, the %s switch asks for %j', (status, categories, category, change) => {
  expect(getCategoryChange({ status, categories }, category)).toEqual(change);
});

test('a withdrawn consent shares no category', () => {
  expect(getSharedCategories({ status: 'withdrawn', categories: ['diet'] })).toEqual([]);
});
