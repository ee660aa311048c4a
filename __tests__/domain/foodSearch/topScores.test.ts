import fc from 'fast-check';

import { createTopScores } from '@/domain/foodSearch/topScores';

test('the kept keys are those of a full sort by each key’s best score', () => {
  const entryLists = fc.array(fc.tuple(fc.nat(40), fc.nat(20)), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(entryLists, (entries) => {
      const topScores = createTopScores(5);
      for (const [key, score] of entries) topScores.add(key, score);

      const sortedEntries = [...entries].sort(
        (left, right) => right[1] - left[1] || left[0] - right[0],
      );
      const expectedKeys = [...new Set(sortedEntries.map(([key]) => key))].slice(0, 5);
      expect(topScores.listKeys()).toEqual(expectedKeys);
    }),
    { seed: 7 },
  );
});
