import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';

import { ServicesContext } from '@/context/ServicesContext';
import { StoresContext } from '@/context/StoresContext';
import { createLogEdit, createSampleLog } from '@/dev/backend/sampleData';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordsOfAllProfiles, useRecordsOnDate } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useSession } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSyncState';
import errors from '@/locales/en/errors.json';
import { i18n } from '@/locales/i18n';

import {
  advanceTime,
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  OWNER_EMAIL,
  startApp,
  TestApp,
  TODAY,
} from '../support/syncHarness';

jest.mock('react-native-flash-message');
installFakeClock();

function renderDataHook(app, useHook) {
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={app.phone.services}>
        <StoresContext value={app.stores}>{children}</StoresContext>
      </ServicesContext>
    </I18nextProvider>
  );
  return renderHook(useHook, { wrapper }).result;
}

function runAction(action) {
  return act(async () => {
    await action();
    await advanceTime();
  });
}

const useTodayLogs = () => ({
  logs: useRecordsOnDate('food_log', TODAY),
  writer: useRecordWriter(),
});

test('Undo restores a deleted entry with its ID and its author', async () => {
  const { backend, owner } = await createFamily([createLogEdit(TODAY, 60)]);
  const result = renderDataHook(await startApp(backend, CAREGIVER_EMAIL), useTodayLogs);
  const {
    logs: [log],
    writer,
  } = result.current;
  let saved;
  await runAction(async () => (saved = await writer.deleteRecord('food_log', log.id)));
  expect(result.current.logs).toEqual([]);

  await runAction(saved.undo);

  expect(result.current.logs).toEqual([
    {
      ...log,
      enteredBy: owner.id,
      updatedAt: expect.any(Number),
      lastChange: expect.anything(),
      firstSavedAt: log.updatedAt,
    },
  ]);
});

test('a list keeps its identity while its new entry is acknowledged and pulled', async () => {
  const { app } = await createFamily();
  const lists = new Set();
  const result = renderDataHook(app, () => {
    const hook = useTodayLogs();
    if (hook.logs.length > 0) lists.add(hook.logs);
    return hook;
  });

  await act(() => result.current.writer.saveRecord('food_log', createSampleLog(TODAY, 40)));
  await runAction(() => app.session.syncNow());

  expect(lists.size).toBe(1);
});

test('a save that began before a profile switch goes to the earlier profile', async () => {
  const { app, profileId } = await createFamily();
  const result = renderDataHook(app, useTodayLogs);
  const { writer } = result.current;
  await runAction(() => app.session.createProfile(SAMPLE_PROFILE));

  await runAction(() => writer.saveRecord('food_log', createSampleLog(TODAY, 40)));

  expect(result.current.logs).toEqual([]);
  expect(app.listGrams(profileId)).toEqual([40]);
});

test('a save on a full phone shows the reason and resolves to null', async () => {
  const { app } = await createFamily();
  const result = renderDataHook(app, useTodayLogs);
  app.phone.keyValueStore.isFull = true;

  const id = await act(() =>
    result.current.writer.saveRecord('food_log', createSampleLog(TODAY, 40)),
  );

  expect(id).toBeNull();
  expect(showMessage).toHaveBeenCalledWith(
    expect.objectContaining({ message: errors.codes.storage_failed }),
  );
});

test('a write on another day does not render a day’s component again', async () => {
  const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
  const useHook = jest.fn(useTodayLogs);
  renderDataHook(app, useHook);

  await runAction(() => app.session.saveEdits(profileId, [createLogEdit('2027-03-09', 40)]));

  expect(useHook).toHaveBeenCalledTimes(1);
});

test('the records of all profiles follow a write to any of them', async () => {
  const { app } = await createFamily([createLogEdit(TODAY, 60)]);
  const result = renderDataHook(app, () => useRecordsOfAllProfiles('food_log'));

  await runAction(() => app.session.createProfile(SAMPLE_PROFILE, [createLogEdit(TODAY, 40)]));

  expect(result.current).toHaveLength(2);
});

test('a screen that is being dismissed at sign-out still has its profile', async () => {
  const { app, profileId } = await createFamily();
  const result = renderDataHook(app, useActiveProfile);

  await runAction(() => app.stores.session.actions.signOut());

  expect(result.current.id).toBe(profileId);
});

test('the sync status goes from offline through pending to synced', async () => {
  const { app, profileId } = await createFamily();
  const result = renderDataHook(app, useSyncState);
  await runAction(() => app.phone.setOnline(false));
  expect(result.current.status).toBe('offline');
  await runAction(() => app.phone.setOnline(true));

  const releaseResponses = app.holdResponses();
  await runAction(() => app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]));
  expect(result.current).toMatchObject({ status: 'pending', pendingCount: 1 });
  await runAction(releaseResponses);

  expect(result.current.status).toBe('synced');
});

test('a returning user is not sent to setup while the first pull is outstanding', async () => {
  const { backend } = await createFamily();
  const app = await new TestApp(backend).launch();
  const result = renderDataHook(app, useSession);
  app.interceptRequest = (request, send) =>
    request.url.includes('/sync') ? Promise.reject(new TypeError('lost')) : send();
  await runAction(() => app.signIn(OWNER_EMAIL));
  expect(result.current.status).toBe('loading_profiles');

  app.interceptRequest = (_request, send) => send();
  await runAction(() => app.session.syncNow());

  expect(result.current.status).toBe('ready');
});
