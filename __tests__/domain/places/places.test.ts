import { SAMPLE_SUGGESTION } from '@/dev/seed/samplePlaces';
import { convertDistance } from '@/domain/places/distance';
import { listAttributions } from '@/domain/places/places';
import { suggestionSchema } from '@/domain/places/suggestionForm';

test.each([
  [1449, 'km', 1.4],
  [10_000, 'mi', 6.2],
  [12, 'km', 0.1],
])('%d m in %s is %d', (meters, unit, expectedDistance) => {
  expect(convertDistance(meters, unit)).toBe(expectedDistance);
});

test('each credit is listed once', () => {
  const places = ['© A', null, '© A', '© B'].map((attribution) => ({ attribution }));
  expect(listAttributions(places)).toEqual(['© A', '© B']);
});

test.each([
  ['name', '  ', 'nearby:form.errors.name'],
  ['address', '', 'nearby:form.errors.address'],
  ['city', 'x'.repeat(201), 'errors:tooLong'],
  ['notes', 'x'.repeat(2001), 'errors:tooLong'],
])('a suggestion with an invalid %s is refused', (field, value, message) => {
  const { error } = suggestionSchema.safeParse({ ...SAMPLE_SUGGESTION, [field]: value });
  expect(error.issues).toMatchObject([{ path: [field], message }]);
});
