import * as HealthConnect from 'react-native-health-connect';

import { healthConnect } from '@/adapters/healthConnect';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { UNKNOWN: 0, SLEEPING: 2, LIGHT: 4, DEEP: 5, REM: 6 },
  aggregateGroupByPeriod: jest.fn(),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const native = jest.mocked(HealthConnect);
const FITBIT_ID = 'com.fitbit.FitbitMobile';
const toInstant = (text) => new Date(`2027-02-${text.replace(' ', 'T')}`).toISOString();
const createPeriod = (start, end) => ({ startTime: toInstant(start), endTime: toInstant(end) });
const connectSource = () => healthConnect.createSource().connect();
const pullDays = (trackerId?) =>
  healthConnect.createSource(trackerId).pullDaily('2027-02-10', '2027-02-11');

function grantTypes(...recordTypes) {
  native.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getSdkStatus.mockResolvedValue(3);
  native.initialize.mockResolvedValue(true);
  native.readRecords.mockResolvedValue({ records: [], pageToken: null });
  native.aggregateGroupByPeriod.mockResolvedValue([]);
  grantTypes('SleepSession', 'RestingHeartRate', 'Steps');
});

test('connecting asks to read three types and to write none', async () => {
  await connectSource();
  expect(native.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'RestingHeartRate' },
    { accessType: 'read', recordType: 'Steps' },
  ]);
});

test.each([1, 2])('SDK status %i is unavailable', async (status) => {
  native.getSdkStatus.mockResolvedValue(status);
  await expect(connectSource()).rejects.toMatchObject({ code: 'unavailable' });
});

test.each([
  ['connecting', connectSource],
  ['pulling', pullDays],
])('%s without any permission is denied', async (_name, runAction) => {
  grantTypes();
  await expect(runAction()).rejects.toMatchObject({ code: 'denied' });
});

test('only the granted type is read, by day from local midnight', async () => {
  grantTypes('Steps');
  await pullDays();
  expect(native.readRecords).not.toHaveBeenCalled();
  expect(native.aggregateGroupByPeriod.mock.calls.flat()).toEqual([
    {
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', ...createPeriod('10 00:00', '12 00:00') },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    },
  ]);
});

test('buckets become aggregates on their wall-clock date', async () => {
  native.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) => [
    {
      startTime: '2027-02-10T00:00',
      endTime: '2027-02-11T00:00',
      result: recordType === 'Steps' ? { COUNT_TOTAL: 4000 } : { BPM_AVG: 61 },
    },
  ]);
  expect(await pullDays()).toEqual([
    { kind: 'rest_hr', localDate: '2027-02-10', value: 61 },
    { kind: 'steps', localDate: '2027-02-10', value: 4000 },
  ]);
});

test('sleep counts the asleep stages of a session', async () => {
  const stages = [
    { stage: 4, ...createPeriod('09 22:00', '10 01:00') },
    { stage: 1, ...createPeriod('10 01:00', '10 02:00') },
    { stage: 6, ...createPeriod('10 02:00', '10 06:00') },
  ];
  native.readRecords.mockResolvedValue({
    records: [{ ...createPeriod('09 22:00', '10 06:00'), stages }],
  });
  expect(await pullDays()).toEqual([{ kind: 'sleep_min', localDate: '2027-02-10', value: 420 }]);
});

test('sessions without stages count whole, on every page', async () => {
  native.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken === 'next'
      ? { records: [{ ...createPeriod('10 22:00', '11 07:00'), stages: [] }], pageToken: null }
      : { records: [createPeriod('09 22:00', '10 06:00')], pageToken: 'next' },
  );
  expect((await pullDays()).map(({ value }) => value)).toEqual([480, 540]);
});

test('every query of a tracker is filtered to its package', async () => {
  await pullDays(FITBIT_ID);
  const calls = [...native.readRecords.mock.calls, ...native.aggregateGroupByPeriod.mock.calls];
  expect(calls.map((call) => call.at(-1).dataOriginFilter)).toEqual(Array(3).fill([FITBIT_ID]));
});

test('a tracker without a known name is listed by its package', async () => {
  grantTypes('Steps');
  native.aggregateRecord.mockResolvedValue({ dataOrigins: [FITBIT_ID, 'com.example.band'] });
  const trackers = await healthConnect.listTrackers('2027-02-10', '2027-02-11');
  expect(trackers.map(({ name }) => name)).toEqual(['Fitbit', 'com.example.band']);
});

test('a session whose stages are all unknown counts whole', async () => {
  const period = createPeriod('09 22:00', '10 06:00');
  native.readRecords.mockResolvedValue({
    records: [{ ...period, stages: [{ stage: 0, ...period }] }],
  });
  expect(await pullDays()).toEqual([{ kind: 'sleep_min', localDate: '2027-02-10', value: 480 }]);
});
