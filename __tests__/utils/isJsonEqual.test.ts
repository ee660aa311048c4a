import { isJsonEqual } from '@/utils/isJsonEqual';

test('the order of keys does not matter', () => {
  expect(isJsonEqual({ a: 1, b: [{ c: null, d: 'x' }] }, { b: [{ d: 'x', c: null }], a: 1 })).toBe(
    true,
  );
});

test.each([
  ['a nested value', { a: { b: 1 } }, { a: { b: 2 } }],
  ['null and zero', { a: null }, { a: 0 }],
  ['null and an object', { a: null }, { a: {} }],
  ['an extra key', { a: 1 }, { a: 1, b: null }],
  ['a renamed key', { a: null }, { b: null }],
  ['the order of an array', [1, 2], [2, 1]],
  ['an array and an object', [], {}],
])('%s makes a difference', (_description, left, right) => {
  expect([isJsonEqual(left, right), isJsonEqual(right, left)]).toEqual([false, false]);
});
