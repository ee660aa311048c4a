import { i18n } from '@/locales/i18n';

test.each([
  ['3.7 exch.', 'Over by 3.7 exch. Log it?'],
  ['3 mg', 'Over by 3 mg. Log it?'],
  ['a lot..', 'Over by a lot... Log it?'],
])('a sentence that ends in "%s" reads "%s"', (amount, expectedText) => {
  expect(i18n.t('sentence', 'Over by {{amount}}. Log it?', { amount })).toBe(expectedText);
});
