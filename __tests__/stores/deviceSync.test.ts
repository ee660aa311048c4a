import {
  advanceTime,
  createFamily,
  installFakeClock,
  TODAY,
} from '@/__tests__/support/syncHarness';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createMemoryHealthStore, SAMPLE_TRACKER } from '@/dev/standIns/healthStore';
import { PULL_INTERVAL_MS } from '@/domain/devices/pullSchedule';
import { getDailyDeviceValues } from '@/domain/trends/deviceTrend';
import { DeviceSync } from '@/stores/deviceSync';

installFakeClock();

let app, profileId, healthStore, deviceSync;

function setSteps(value) {
  healthStore.listAggregates = () => [{ kind: 'steps', localDate: TODAY, value }];
}

const createDeviceSync = (kind) => new DeviceSync(kind, app.session, healthStore, Date.now);
const connectStore = () => deviceSync.connect({ profileId, tracker: null });
const listSamples = (id = profileId) => app.listRecords(id, 'device_sample');
const skipHours = (hourCount) => jest.setSystemTime(Date.now() + hourCount * PULL_INTERVAL_MS);
const listDailySteps = () =>
  getDailyDeviceValues(listSamples(), 'steps', { from: TODAY, to: TODAY }).map(
    ({ value }) => value,
  );

beforeEach(async () => {
  ({ app, profileId } = await createFamily());
  healthStore = createMemoryHealthStore();
  deviceSync = createDeviceSync('health_store');
  setSteps(4000);
});

test('a later pull replaces the steps of the day, and a second source is not added on', async () => {
  await connectStore();
  skipHours(6);
  setSteps(9000);
  await deviceSync.pullIfDue();
  expect(listDailySteps()).toEqual([9000]);

  setSteps(8800);
  await createDeviceSync('tracker').connect({ profileId, tracker: SAMPLE_TRACKER });
  expect(listSamples()).toHaveLength(2);
  expect(listDailySteps()).toEqual([9000]);
});

test('the store is not read again within the hour, even after a restart', async () => {
  await connectStore();
  skipHours(0.99);
  await app.launch();
  expect(await createDeviceSync('health_store').pullIfDue()).toBe(false);
  expect(healthStore.pullCount).toBe(1);
});

describe('turning a connection off and on', () => {
  beforeEach(async () => {
    await connectStore();
    await deviceSync.disconnect();
  });

  test('within the hour does not read the store again', async () => {
    const { lastPulledAt } = deviceSync.getState().endedConnection;
    skipHours(0.5);
    expect(await connectStore()).toBe(true);
    expect(healthStore.pullCount).toBe(1);
    expect(deviceSync.getState().connection).toMatchObject({ profileId, lastPulledAt });
  });

  test('after the hour reads the store', async () => {
    skipHours(1);
    await connectStore();
    expect(healthStore.pullCount).toBe(2);
  });

  test('still needs the permission', async () => {
    healthStore.scenario = 'denied';
    expect(await connectStore()).toBe(false);
  });

  test('for another profile reads the store at once', async () => {
    const otherProfileId = await app.session.createProfile(SAMPLE_PROFILE);
    await deviceSync.connect({ profileId: otherProfileId, tracker: null });
    expect(listSamples(otherProfileId)).toHaveLength(1);
  });

  test('restores samples that were deleted', async () => {
    const [{ id }] = listSamples();
    await app.session.saveEdits(profileId, [{ entity: 'device_sample', data: null, id }]);
    await connectStore();
    expect(listDailySteps()).toEqual([4000]);
  });
});

test('an unchanged value is not written again', async () => {
  await connectStore();
  const [{ updatedAt }] = listSamples();
  skipHours(1);
  setSteps(4000.2);
  expect(await deviceSync.pullIfDue()).toBe(true);
  expect(listSamples()).toMatchObject([{ updatedAt }]);
});

test('a value of 0 is not saved', async () => {
  await connectStore();
  skipHours(1);
  setSteps(0);
  await deviceSync.pullIfDue();
  expect(listDailySteps()).toEqual([4000]);
});

test('a pull writes to the connected profile while another one is active', async () => {
  await connectStore();
  const otherProfileId = await app.session.createProfile(SAMPLE_PROFILE);
  skipHours(1);
  setSteps(9000);
  await deviceSync.pullIfDue();
  expect(listDailySteps()).toEqual([9000]);
  expect(listSamples(otherProfileId)).toEqual([]);
});

test('deleting the profile ends its connection', async () => {
  await connectStore();
  await app.session.deleteProfile(profileId);
  skipHours(1);
  await deviceSync.pullIfDue();
  expect(deviceSync.getState().connection).toBeNull();
  expect(listSamples()).toEqual([]);
});

test('disconnecting during a pull discards the pull', async () => {
  await connectStore();
  skipHours(1);
  setSteps(9000);
  const releaseResponses = app.holdResponses();
  const pull = deviceSync.pullIfDue();
  await advanceTime();
  await deviceSync.disconnect();
  await releaseResponses();
  await pull;
  expect(deviceSync.getState().connection).toBeNull();
  expect(listDailySteps()).toEqual([4000]);
});

test('a permission that is revoked later ends the connection', async () => {
  await connectStore();
  skipHours(1);
  healthStore.scenario = 'denied';
  await deviceSync.pullIfDue();
  expect(deviceSync.getState()).toEqual({ connection: null, problem: 'denied' });
});

test('a failed read keeps the connection, and the pull stays due', async () => {
  await connectStore();
  skipHours(1);
  healthStore.scenario = 'failed';
  await deviceSync.pullIfDue();
  expect(deviceSync.getState().problem).toBe('failed');
  healthStore.scenario = 'granted';
  expect(await deviceSync.pullIfDue()).toBe(true);
});

test('a pull that cannot be stored rejects and stays due', async () => {
  await connectStore();
  const { connection } = deviceSync.getState();
  skipHours(1);
  healthStore.listAggregates = () => {
    app.phone.keyValueStore.isFull = true;
    return [{ kind: 'steps', localDate: TODAY, value: 9000 }];
  };
  await expect(deviceSync.pullIfDue()).rejects.toMatchObject({ code: 'storage_failed' });
  expect(deviceSync.getState().connection).toEqual(connection);
});

test.each([
  ['healthKit', false],
  ['healthConnect', true],
])('after an empty first pull from %s, connected is %s', async (platform, isConnected) => {
  Object.assign(healthStore, { platform, scenario: 'empty' });
  expect(await connectStore()).toBe(isConnected);
  expect(deviceSync.getState().problem).toBe('empty');
});

test('each tracker is listed once, by name', async () => {
  const otherTracker = { id: 'z', name: 'Alpha' };
  healthStore.listTrackers = async () => [SAMPLE_TRACKER, otherTracker, SAMPLE_TRACKER];
  expect(await deviceSync.findTrackers()).toEqual([otherTracker, SAMPLE_TRACKER]);
});
