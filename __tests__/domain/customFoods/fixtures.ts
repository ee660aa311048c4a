import { createLabelFormSchema } from '@/domain/customFoods/labelForm';
import { createBlankLabelInput } from '@/domain/customFoods/labelFormDefaults';

/** A 28 g serving with 1 g of protein, unless `overrides` says otherwise. */
export function createInput(overrides = {}) {
  const blankInput = createBlankLabelInput('Crackers');
  return { ...blankInput, servingGrams: '28', protein: '1', kcal: '120', ...overrides };
}

export function createSchema(options = {}) {
  return createLabelFormSchema({
    decimalSeparator: '.',
    restrictedAminoAcids: ['phe'],
    defaultServingLabel: '1 serving',
    ...options,
  });
}

export function parseFood(overrides = {}, options = {}) {
  return createSchema(options).parse(createInput(overrides));
}

/** Maps each invalid field's path to the last segment of its message key. */
export function getErrors({ error }) {
  const issues = error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), message.split(/[.:]/).at(-1)]),
  );
}
