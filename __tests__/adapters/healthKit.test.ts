import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthKit } from '@/adapters/healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  querySources: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const native = jest.mocked(HealthKit);
const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const toDate = (text) => new Date(`2027-02-${text.replace(' ', 'T')}`);
const pullDays = (trackerId?) =>
  healthKit.createSource(trackerId).pullDaily('2027-02-10', '2027-02-11');

function createSourceProxy(bundleIdentifier, name) {
  return { bundleIdentifier, name, toJSON: () => ({ bundleIdentifier, name }) };
}

const garmin = createSourceProxy('com.garmin.connect.mobile', 'Connect');

beforeEach(() => {
  jest.resetAllMocks();
  native.isHealthDataAvailable.mockReturnValue(true);
  native.requestAuthorization.mockResolvedValue(true);
  native.getRequestStatusForAuthorization.mockResolvedValue(2);
  native.queryCategorySamples.mockResolvedValue([]);
  native.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  native.querySources.mockResolvedValue([createSourceProxy('com.apple.health.1', 'Watch'), garmin]);
});

test('connecting asks to read three types and to write none', async () => {
  await healthKit.createSource().connect();
  expect(native.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKCategoryTypeIdentifierSleepAnalysis',
      STEP_COUNT,
      'HKQuantityTypeIdentifierRestingHeartRate',
    ],
  });
});

test('a device without HealthKit is unavailable', async () => {
  native.isHealthDataAvailable.mockReturnValue(false);
  await expect(healthKit.createSource().connect()).rejects.toMatchObject({ code: 'unavailable' });
});

test('nothing is queried before the user has seen the prompt', async () => {
  native.getRequestStatusForAuthorization.mockResolvedValue(1);
  await expect(pullDays()).rejects.toMatchObject({ code: 'denied' });
  expect(native.queryCategorySamples).not.toHaveBeenCalled();
});

test('steps are summed in daily buckets from local midnight', async () => {
  await pullDays();
  const date = { startDate: toDate('10 00:00'), endDate: toDate('12 00:00') };
  expect(native.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    STEP_COUNT,
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { unit: 'count', filter: { date } },
  );
});

test('buckets become aggregates, except empty ones and those outside the range', async () => {
  native.queryStatisticsCollectionForQuantity.mockImplementation(async (type) =>
    type === STEP_COUNT
      ? [
          { startDate: toDate('09 00:00'), sumQuantity: { unit: 'count', quantity: 12 } },
          { startDate: toDate('10 00:00'), sumQuantity: { unit: 'count', quantity: 4000 } },
          { startDate: toDate('11 00:00') },
        ]
      : [{ startDate: toDate('11 00:00'), averageQuantity: { unit: 'count/min', quantity: 61 } }],
  );
  expect(await pullDays()).toEqual([
    { kind: 'steps', localDate: '2027-02-10', value: 4000 },
    { kind: 'rest_hr', localDate: '2027-02-11', value: 61 },
  ]);
});

test('time in bed and time awake are not sleep', async () => {
  native.queryCategorySamples.mockResolvedValue(
    [
      [0, '09 21:00', '10 08:00'],
      [3, '09 22:00', '10 01:00'],
      [2, '10 01:00', '10 01:30'],
      [4, '10 01:30', '10 03:00'],
      [5, '10 03:00', '10 05:00'],
      [1, '10 04:00', '10 06:00'],
    ].map(([value, start, end]) => ({ value, startDate: toDate(start), endDate: toDate(end) })),
  );
  expect(await pullDays()).toEqual([{ kind: 'sleep_min', localDate: '2027-02-10', value: 450 }]);
});

test('every query of a tracker is filtered to its source', async () => {
  await pullDays(garmin.bundleIdentifier);
  const calls = [
    ...native.queryCategorySamples.mock.calls,
    ...native.queryStatisticsCollectionForQuantity.mock.calls,
  ];
  expect(calls.map((call) => new Set(call.at(-1).filter.sources))).toEqual(
    Array(3).fill(new Set([garmin])),
  );
});

test('a tracker that has left the store does not fall back to all sources', async () => {
  expect(await pullDays('com.example.removed')).toEqual([]);
  expect(native.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
});

test('sources are listed as trackers', async () => {
  expect(await healthKit.listTrackers('2027-02-10', '2027-02-11')).toContainEqual({
    id: garmin.bundleIdentifier,
    name: 'Connect',
  });
});
