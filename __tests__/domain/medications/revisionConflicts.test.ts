import { PRESCRIPTION_KIND } from '@/domain/medications/medicationEdits';
import { toOccurrence } from '@/domain/medications/occurrences';
import { listRevisionConflicts } from '@/domain/medications/revisionConflicts';
import { NEW_CHANGE } from '@/domain/medications/timingForm';

import { createHistory, createPrescription, getTime, TUESDAY } from './fixtures';
import { applyEdits, getStatus, saveForm, setActive } from './prescriptionEditing';

const shared = [createPrescription(['08:00'], { dose: 400 })];
const [earlier, later, now] = ['10:00', '10:05', '12:00'].map((time) => getTime(TUESDAY, time));
const NEW_TIME = { schedule: { times: ['09:00'] } };

function listConflicts(records) {
  const { prescriptions } = createHistory(records);
  return listRevisionConflicts(prescriptions, PRESCRIPTION_KIND.pickAmount, toOccurrence(now));
}

describe.each([
  ['after', earlier, later],
  ['before', later, earlier],
  ['in the same minute as', earlier, earlier],
])('a stale phone changes only a time %s the other phone', (_, firstTime, staleTime) => {
  const staleEdits = saveForm(shared, staleTime, NEW_TIME);

  test('lowers the dose: both changes hold, without a conflict', () => {
    const records = applyEdits(shared, saveForm(shared, firstTime, { dose: 200 }), staleEdits);
    expect(getStatus(records, now).current).toMatchObject({ dose: 200, ...NEW_TIME });
    expect(listConflicts(records)).toEqual([]);
  });

  test('stops the medication: the stop holds', () => {
    const records = applyEdits(shared, setActive(shared, firstTime, false), staleEdits);
    expect(getStatus(records, now).phase).toBe('stopped');
  });
});

test('a change planned on a stale phone does not restart a stopped medication', () => {
  const planned = saveForm(shared, later, { change: NEW_CHANGE, dose: 300 });
  const records = applyEdits(shared, setActive(shared, earlier, false), planned);
  expect(getStatus(records, getTime('2027-03-20', '12:00')).phase).toBe('stopped');
});

test('a change made without seeing a stop is reported', () => {
  const records = applyEdits(
    shared,
    setActive(shared, earlier, false),
    saveForm(shared, later, NEW_TIME),
  );
  expect(listConflicts(records)).toMatchObject([{ term: 'isActive', loser: NEW_TIME }]);
});

test('resuming without seeing the latest stop leaves it stopped, and is reported', () => {
  const stopped = applyEdits(shared, setActive(shared, getTime(TUESDAY, '09:00'), false));
  const resumed = applyEdits(stopped, setActive(stopped, getTime(TUESDAY, '09:30'), true));
  const records = applyEdits(
    resumed,
    setActive(resumed, earlier, false),
    setActive(stopped, later, true),
  );
  expect(getStatus(records, now).phase).toBe('stopped');
  expect(listConflicts(records)).toMatchObject([{ term: 'isActive' }]);
});

describe('when both phones change the dose', () => {
  const lowered = applyEdits(shared, saveForm(shared, earlier, { dose: 200 }));
  const records = applyEdits(lowered, saveForm(shared, later, { dose: 300 }));

  test('the later applies, and the conflict has both values', () => {
    expect(getStatus(records, now).current.dose).toBe(300);
    expect(listConflicts(records)).toMatchObject([{ winner: { dose: 300 }, loser: { dose: 200 } }]);
  });

  test('a further change of the dose settles it', () => {
    expect(listConflicts(applyEdits(records, saveForm(records, now, { dose: 200 })))).toEqual([]);
  });

  test('there is no conflict if the second saw the first', () => {
    expect(listConflicts(applyEdits(lowered, saveForm(lowered, later, { dose: 300 })))).toEqual([]);
  });
});

test('resuming overrides a stop that a time zone ahead timed later', () => {
  const stopped = applyEdits(shared, setActive(shared, getTime(TUESDAY, '19:00'), false));
  const records = applyEdits(stopped, setActive(stopped, later, true));
  expect(getStatus(records, getTime(TUESDAY, '22:00')).phase).toBe('active');
});
