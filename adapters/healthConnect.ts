import {
  aggregateGroupByPeriod,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { HealthAccessError } from '@/domain/devices/errors';
import { getDailySleep, getSleepTimeRange, type SleepInterval } from '@/domain/devices/sleep';
import { getTimeRange, type TimeRange } from '@/domain/devices/timeRange';
import type { LocalDate } from '@/types/dates';
import type { DailyAggregate, HealthStore } from '@/types/deviceSource';
import { toLocalDate } from '@/utils/dates';

const RECORD_TYPES = ['SleepSession', 'RestingHeartRate', 'Steps'] as const;
const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];
/** Health Connect identifies a source by its package name alone. */
const TRACKER_NAMES: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar Flow',
};

type RecordType = (typeof RECORD_TYPES)[number];

function toTimeRangeFilter({
  startDate,
  endDate,
}: TimeRange): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: startDate.toISOString(),
    endTime: endDate.toISOString(),
  };
}

async function initializeClient(): Promise<void> {
  const isAvailable = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  if (!isAvailable || !(await initialize())) throw new HealthAccessError('unavailable');
}

/** The user can grant some types only, and reading another one rejects. */
async function requireGrantedTypes(): Promise<RecordType[]> {
  const permissions = await getGrantedPermissions();
  const grantedTypes = RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
  if (grantedTypes.length === 0) throw new HealthAccessError('denied');
  return grantedTypes;
}

async function readSleepSessions(
  options: ReadRecordsOptions,
): Promise<RecordResult<'SleepSession'>[]> {
  const { records, pageToken } = await readRecords('SleepSession', options);
  if (!pageToken) return records;
  return [...records, ...(await readSleepSessions({ ...options, pageToken }))];
}

function listSleepIntervals(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const { stages = [] } = session;
  // A tracker that does not tell stages apart reports none, or only unknown ones.
  const hasKnownStage = stages.some(({ stage }) => stage !== SleepStageType.UNKNOWN);
  const periods = hasKnownStage
    ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
    : [session];
  return periods.map(({ startTime, endTime }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
  }));
}

async function readAggregates(
  recordType: RecordType,
  from: LocalDate,
  to: LocalDate,
  dataOriginFilter?: string[],
): Promise<DailyAggregate[]> {
  if (recordType === 'SleepSession') {
    const timeRangeFilter = toTimeRangeFilter(getSleepTimeRange(from, to));
    const sessions = await readSleepSessions({ timeRangeFilter, dataOriginFilter });
    return getDailySleep(sessions.flatMap(listSleepIntervals), from, to);
  }
  const request = {
    timeRangeFilter: toTimeRangeFilter(getTimeRange(from, to)),
    timeRangeSlicer: { period: 'DAYS', length: 1 } as const,
    dataOriginFilter,
  };
  // A bucket's `startTime` is a wall-clock time without a zone.
  if (recordType === 'Steps') {
    return (await aggregateGroupByPeriod({ ...request, recordType })).map(
      ({ startTime, result }) => ({
        kind: 'steps',
        localDate: toLocalDate(startTime),
        value: result.COUNT_TOTAL,
      }),
    );
  }
  return (await aggregateGroupByPeriod({ ...request, recordType })).map(
    ({ startTime, result }) => ({
      kind: 'rest_hr',
      localDate: toLocalDate(startTime),
      value: result.BPM_AVG,
    }),
  );
}

export const healthConnect: HealthStore = {
  platform: 'healthConnect',

  createSource: (trackerId) => ({
    async connect() {
      await initializeClient();
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
      );
      await requireGrantedTypes();
    },

    async pullDaily(from, to) {
      await initializeClient();
      const dataOriginFilter = trackerId === undefined ? undefined : [trackerId];
      const grantedTypes = await requireGrantedTypes();
      const results = await Promise.all(
        grantedTypes.map((recordType) => readAggregates(recordType, from, to, dataOriginFilter)),
      );
      return results.flat();
    },

    // `revokeAllPermissions` acts at the next restart, when it would end the other connection
    // and any made since.
    disconnect: () => Promise.resolve(),
  }),

  async listTrackers(from, to) {
    const timeRangeFilter = toTimeRangeFilter(getTimeRange(from, to));
    const grantedTypes = await requireGrantedTypes();
    const results = await Promise.all(
      grantedTypes.map((recordType) => aggregateRecord({ recordType, timeRangeFilter })),
    );
    return results
      .flatMap(({ dataOrigins }) => dataOrigins)
      .map((id) => ({ id, name: TRACKER_NAMES[id] ?? id }));
  },

  openSettings: async () => openHealthConnectSettings(),
};
