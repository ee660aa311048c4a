import { createFood } from '@/__tests__/support/nutritionFixtures';
import { createMissingValueSchema, createServingSchema } from '@/domain/nutrition/foodForms';

test.each([
  ['2000', createFood({ protein: 2 }), true],
  ['2001', createFood({ protein: 2 }), false],
  ['501', createFood({ protein: 0 }), false],
  ['501', createFood({ protein: 0 }, { containsAspartame: true }), true],
])(
  '%s mg of phenylalanine is checked against the protein (case %#)',
  (milligrams, food, isValid) => {
    expect(createMissingValueSchema('.', food, 'phe').safeParse({ milligrams }).success).toBe(
      isValid,
    );
  },
);

test.each([
  [{ label: '  ', grams: '45' }, 'food:name.required'],
  [{ label: 'x'.repeat(201), grams: '45' }, 'food:name.tooLong'],
  [{ label: 'Bowl', grams: '0' }, 'nutrition:number.gramsRange'],
])('an invalid serving is refused (case %#)', (values, message) => {
  expect(createServingSchema('.').safeParse(values).error.issues).toMatchObject([{ message }]);
});
