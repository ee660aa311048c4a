import fc from 'fast-check';

import { compareOccurrences } from '@/domain/medications/occurrences';
import { getStart } from '@/domain/medications/prescriptions';
import { addDays } from '@/utils/dates';

import { createHistory, createPrescription, MONDAY } from './fixtures';

const rowArbitrary = fc.record({
  time: fc.constantFrom('08:00', '20:00'),
  dose: fc.constantFrom(200, 400),
  unit: fc.constantFrom('mg', 'mL'),
  isActive: fc.boolean(),
  effectiveFrom: fc.nat(3).map((dayCount) => addDays(MONDAY, dayCount)),
  effectiveTime: fc.constantFrom('00:00', '12:00'),
});

test('each prescription of release 1.0 keeps all its own terms, in order of start and last write', () => {
  fc.assert(
    fc.property(fc.array(rowArbitrary), (rows) => {
      const records = rows.map(({ time, ...fields }) =>
        createPrescription([time], { ...fields, enteredAt: null }),
      );
      const expected = [...records].sort((left, right) =>
        compareOccurrences(getStart(left), getStart(right)),
      );
      expect(createHistory([...records].reverse()).prescriptions).toMatchObject(expected);
    }),
    { seed: 1 },
  );
});
