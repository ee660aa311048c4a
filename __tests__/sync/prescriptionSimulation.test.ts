import fc from 'fast-check';

import { createSampleMedication } from '@/dev/seed/medications';
import { toRecordEdits } from '@/domain/medications/medicationEdits';
import { NEW_CHANGE } from '@/domain/medications/timingForm';
import { addDays, MILLISECONDS_PER_MINUTE, toWallClockDate } from '@/utils/dates';

import { medication } from '../domain/medications/fixtures';
import { getStatus, saveForm, setActive } from '../domain/medications/prescriptionEditing';
import {
  advanceTime,
  createTwoPhones,
  installFakeClock,
  reconnect,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const STEP_COUNT = 30;
const ACTIONS = ['dose', 'time', 'toggle', 'toggleAndUndo', 'openForm', 'offline', 'online'];
const NEXT_WEEK = addDays(TODAY, 7);

const stepArbitrary = fc.noBias(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    phoneIndex: fc.constantFrom(0, 1),
    delayMs: fc.constantFrom(1000, 5 * MILLISECONDS_PER_MINUTE),
  }),
);

async function createPhones() {
  const sample = createSampleMedication('Kuvan', { dose: 400 });
  const { app, otherApp, profileId } = await createTwoPhones(sample.edits);
  return [app, otherApp].map((phoneApp) => ({
    app: phoneApp,
    /** The records that an open form shows. */
    formRecords: null,
    // The editing helpers use the fixture's medication ID.
    listRecords: () =>
      phoneApp
        .listRecords(profileId, 'prescription')
        .map((record) => ({ ...record, medicationId: medication.id })),
    async saveRevisions(edits) {
      const setId = (record) => record && { ...record, medicationId: sample.id };
      const ownEdits = edits.map(({ data, base }) => ({ data: setId(data), base: setId(base) }));
      return phoneApp.session.saveReversibleEdits(
        profileId,
        toRecordEdits('prescription', ownEdits),
      );
    },
    undoEdits: (saved) => phoneApp.session.saveEdits(profileId, saved.undoEdits),
  }));
}

async function submitForm(phone, changes) {
  const records = phone.formRecords ?? phone.listRecords();
  phone.formRecords = null;
  await phone.saveRevisions(saveForm(records, Date.now(), changes));
}

async function toggleActivation(phone) {
  const records = phone.listRecords();
  const isActive = !getStatus(records, Date.now()).current.isActive;
  const saved = await phone.saveRevisions(setActive(records, Date.now(), isActive));
  return { saved, isActive, seenIds: records.map(({ id }) => id) };
}

/** In `expected`, the last change of a term holds, and so does a stop until one who saw it resumes. */
async function runAction(action, phone, stepIndex, expected) {
  if (action === 'offline' || action === 'online') phone.app.phone.setOnline(action === 'online');
  if (action === 'openForm') phone.formRecords = phone.listRecords();
  if (action === 'dose') {
    expected.dose = stepIndex + 1;
    await submitForm(phone, { dose: expected.dose });
  }
  if (action === 'time') {
    expected.times = [`09:${String(stepIndex).padStart(2, '0')}`];
    await submitForm(phone, { schedule: { times: expected.times } });
  }
  if (action === 'toggleAndUndo') await phone.undoEdits((await toggleActivation(phone)).saved);
  if (action === 'toggle') {
    const { saved, isActive, seenIds } = await toggleActivation(phone);
    if (!isActive) expected.stopId = saved.ids.at(-1);
    else if (seenIds.includes(expected.stopId)) expected.stopId = null;
  }
}

async function syncPhones(phones) {
  for (const { app } of [...phones, ...phones]) {
    await reconnect(app);
    await app.session.syncNow();
  }
}

test.each(SEEDS)('stale phones never undo a change or a stop, seed %i', async (seed) => {
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT });
  const phones = await createPhones();
  const expected = { dose: 400, times: ['08:00'], stopId: null };

  for (const [stepIndex, { action, phoneIndex, delayMs }] of steps.entries()) {
    jest.setSystemTime(Date.now() + delayMs);
    await runAction(action, phones[phoneIndex], stepIndex, expected);
    await advanceTime();
  }
  await syncPhones(phones);

  for (const phone of phones) {
    expect(getStatus(phone.listRecords(), Date.now()).current).toMatchObject({
      dose: expected.dose,
      schedule: { times: expected.times },
      isActive: expected.stopId === null,
    });
  }
});

test('a planned change keeps one phone’s dose and a stale phone’s later time', async () => {
  const phones = await createPhones();
  const [first, second] = phones;
  const schedule = { times: ['09:00'] };
  await submitForm(first, { change: NEW_CHANGE, changeDate: NEXT_WEEK, schedule });
  await submitForm(first, { dose: 200 });
  await syncPhones(phones);
  const change = getStatus(first.listRecords(), Date.now()).planned[0].id;

  second.app.phone.setOnline(false);
  await submitForm(first, { change, dose: 100 });
  await advanceTime(1000);
  await submitForm(second, { change, schedule: { times: ['10:00'] } });
  await syncPhones(phones);

  const later = toWallClockDate(NEXT_WEEK, '12:00').getTime();
  expect(getStatus(second.listRecords(), later).current).toMatchObject({
    dose: 100,
    schedule: { times: ['10:00'] },
  });
});
