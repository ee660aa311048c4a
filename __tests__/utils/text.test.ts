import { compareText, joinDetails, toNonBreaking } from '@/utils/text';

test('compareText orders by code unit, whatever the locale', () => {
  expect(['b', 'é', 'Z', 'a'].sort(compareText)).toEqual(['Z', 'a', 'b', 'é']);
});

test('joinDetails leaves out blank and absent parts', () => {
  expect(joinDetails(['', 'Raw', false, null, '80 g', undefined])).toBe('Raw · 80 g');
});

test('toNonBreaking replaces every space', () => {
  expect(toNonBreaking('Phe 300 mg')).toBe('Phe\u00a0300\u00a0mg');
});
