import { createLogEdit } from '@/dev/backend/sampleData';
import { createTargetEdit } from '@/dev/seed/sampleRecords';

import {
  advanceTime,
  CAREGIVER_EMAIL,
  createFamily,
  createTwoPhones,
  installFakeClock,
  reconnect,
  startApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

test('an entry logged offline shows at once and is pending', async () => {
  const { app, profileId } = await createFamily();
  app.phone.setOnline(false);

  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);

  expect(app.listGrams(profileId)).toEqual([40]);
  expect(app.data).toMatchObject({ pendingCount: 1, failure: 'offline' });
});

test('another caregiver’s entry arrives by live update, with its author', async () => {
  const { app, otherApp, caregiver, profileId } = await createTwoPhones();

  await otherApp.session.saveEdits(profileId, [createLogEdit(TODAY, 60)]);
  await advanceTime();

  expect(app.listRecords(profileId)).toMatchObject([{ grams: 60, enteredBy: caregiver.id }]);
});

test('entries from an offline and an online phone both survive', async () => {
  const { app, otherApp, profileId } = await createTwoPhones();
  app.phone.setOnline(false);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await otherApp.session.saveEdits(profileId, [createLogEdit(TODAY, 60)]);

  await reconnect(app);

  expect([app.listGrams(profileId), otherApp.listGrams(profileId)]).toEqual([
    [40, 60],
    [40, 60],
  ]);
  expect(app.data.pendingCount).toBe(0);
});

test('a batch that is resent after a lost response is not doubled', async () => {
  const { app, otherApp, profileId } = await createTwoPhones([createLogEdit(TODAY, 60)]);
  app.interceptRequest = (_request, send) =>
    send().then(() => Promise.reject(new TypeError('lost')));
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await advanceTime();
  expect(app.data.pendingCount).toBe(1);

  app.interceptRequest = (_request, send) => send();
  await app.session.syncNow();

  expect([app.listGrams(profileId), otherApp.listGrams(profileId)]).toEqual([
    [40, 60],
    [40, 60],
  ]);
});

test('a deleted entry stays deleted when a phone with an earlier edit reconnects', async () => {
  const { app, otherApp, profileId } = await createTwoPhones([createLogEdit(TODAY, 60)]);
  const [{ id }] = app.listRecords(profileId);
  app.phone.setOnline(false);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 70, id)]);
  await advanceTime(1000);
  await otherApp.session.saveEdits(profileId, [{ entity: 'food_log', data: null, id }]);

  await reconnect(app);

  expect([app.listGrams(profileId), otherApp.listGrams(profileId)]).toEqual([[], []]);
});

test('a later edit wins although its phone’s clock is a day slow', async () => {
  const { app, backend, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
  const slowApp = await startApp(backend, CAREGIVER_EMAIL, () => Date.now() - 86_400_000);
  const [{ id }] = app.listRecords(profileId);
  slowApp.phone.setOnline(false);
  await advanceTime(1000);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 70, id)]);
  await advanceTime(1000);
  await slowApp.session.saveEdits(profileId, [createLogEdit(TODAY, 80, id)]);

  await reconnect(slowApp);

  expect(app.listGrams(profileId)).toEqual([80]);
});

test('an edit wins over one from a phone whose clock was set 70 years ahead', async () => {
  const { app, backend, profileId } = await createFamily([createLogEdit(TODAY, 10)]);
  let clockSkew = 0;
  const fastApp = await startApp(backend, CAREGIVER_EMAIL, () => Date.now() + clockSkew);
  const [{ id }] = app.listRecords(profileId);
  clockSkew = 70 * 365 * 86_400_000;
  await fastApp.session.saveEdits(profileId, [createLogEdit(TODAY, 20, id)]);
  await advanceTime();

  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 30, id)]);
  await advanceTime();

  expect(fastApp.listGrams(profileId)).toEqual([30]);
});

test.each([
  ['NUL', 'a\0b', 'a\ufffdb'],
  ['half an emoji', '\ude00a\ud83d', '\ufffda\ufffd'],
  ['a whole emoji', 'a😀', 'a😀'],
])('text with %s is saved in a form that the server accepts', async (_name, name, expectedName) => {
  const { app, profileId } = await createFamily();

  await app.session.saveEdits(profileId, [{ entity: 'saved_meal', data: { name, portions: [] } }]);

  expect(app.listRecords(profileId, 'saved_meal')).toMatchObject([{ name: expectedName }]);
});

test('an edit made during an upload stays queued', async () => {
  const { app, otherApp, profileId } = await createTwoPhones();
  const releaseResponses = app.holdResponses();
  const [id] = await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await advanceTime();
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 45, id)]);

  await releaseResponses();

  expect([app.listGrams(profileId), otherApp.listGrams(profileId)]).toEqual([[45], [45]]);
});

test('an edit made during an upload stays on screen when only the upload is answered', async () => {
  const { app, profileId } = await createFamily();
  const releaseResponses = app.holdResponses();
  const [id] = await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await advanceTime();
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 45, id)]);
  app.phone.setOnline(false);

  await releaseResponses();

  expect([app.listGrams(profileId), app.data.pendingCount]).toEqual([[45], 1]);
});

test('two phones that set the same target offline write one record', async () => {
  const { app, otherApp, profileId } = await createTwoPhones();
  app.phone.setOnline(false);
  await app.session.saveEdits(profileId, [createTargetEdit('phe', 300)]);
  await advanceTime(1000);
  await otherApp.session.saveEdits(profileId, [createTargetEdit('phe', 250)]);

  await reconnect(app);

  expect(app.listRecords(profileId, 'target')).toMatchObject([{ dailyLimit: 250 }]);
});

test('a refused edit gives way to the server’s record and is listed with its reason', async () => {
  const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
  const [{ id }] = app.listRecords(profileId);

  await app.session.saveEdits(profileId, [
    createLogEdit(TODAY, 9000, id),
    createLogEdit(TODAY, 10),
  ]);
  await advanceTime();
  await app.launch();

  expect(app.listGrams(profileId)).toEqual([10, 60]);
  expect(app.data.refusals).toMatchObject([
    { code: 'invalid_input', edit: { entity: 'food_log', data: { grams: 9000 } } },
  ]);
});

test('discarded refusals stay discarded after a restart', async () => {
  const { app, profileId } = await createFamily();
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 9000)]);
  await advanceTime();

  await app.session.discardRefusals(app.data.refusals);
  await app.launch();

  expect(app.data.refusals).toEqual([]);
});

test('a backlog larger than one batch and one page reaches the other phone', async () => {
  const { app, otherApp, profileId } = await createTwoPhones();

  await app.session.saveEdits(
    profileId,
    Array.from({ length: 1100 }, () => createLogEdit(TODAY, 1)),
  );
  await advanceTime();

  expect(otherApp.listRecords(profileId)).toHaveLength(1100);
});
