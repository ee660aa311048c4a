import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  type FilterForSamples,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  querySources,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openSettings } from 'expo-linking';

import { HealthAccessError } from '@/domain/devices/errors';
import { getDailySleep, getSleepTimeRange } from '@/domain/devices/sleep';
import { getTimeRange } from '@/domain/devices/timeRange';
import type { LocalDate } from '@/types/dates';
import type { DailyAggregate, HealthStore } from '@/types/deviceSource';
import { toLocalDate } from '@/utils/dates';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const QUANTITIES = [
  {
    kind: 'steps',
    type: 'HKQuantityTypeIdentifierStepCount',
    statistic: 'cumulativeSum',
    field: 'sumQuantity',
    unit: 'count',
  },
  {
    kind: 'rest_hr',
    type: 'HKQuantityTypeIdentifierRestingHeartRate',
    statistic: 'discreteAverage',
    field: 'averageQuantity',
    unit: 'count/min',
  },
] as const;
const READ_TYPES = [SLEEP_TYPE, ...QUANTITIES.map(({ type }) => type)] as const;
const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const NO_LIMIT = 0;

type Sources = NonNullable<FilterForSamples['sources']>;

function assertAvailable(): void {
  if (!isHealthDataAvailable()) throw new HealthAccessError('unavailable');
}

/** A query before the prompt crashes, as it would on a phone restored from a backup. */
async function assertPrompted(): Promise<void> {
  assertAvailable();
  const status = await getRequestStatusForAuthorization({ toRead: READ_TYPES });
  if (status !== AuthorizationRequestStatus.unnecessary) throw new HealthAccessError('denied');
}

async function listSources(filter?: FilterForSamples): Promise<Sources> {
  return (await Promise.all(READ_TYPES.map((type) => querySources(type, filter)))).flat();
}

/** Statistics merge a phone's and a watch's samples. Summing the samples would count both. */
async function readQuantity(
  { kind, type, statistic, field, unit }: (typeof QUANTITIES)[number],
  from: LocalDate,
  to: LocalDate,
  sources?: Sources,
): Promise<DailyAggregate[]> {
  const date = getTimeRange(from, to);
  const buckets = await queryStatisticsCollectionForQuantity(
    type,
    [statistic],
    date.startDate,
    { day: 1 },
    { unit, filter: { date, sources } },
  );
  return (
    buckets
      .flatMap(({ startDate, [field]: value }) =>
        startDate && value
          ? [{ kind, localDate: toLocalDate(startDate), value: value.quantity }]
          : [],
      )
      // A sample that spans midnight adds a partial bucket outside the range.
      .filter(({ localDate }) => localDate >= from && localDate <= to)
  );
}

async function readSleep(
  from: LocalDate,
  to: LocalDate,
  sources?: Sources,
): Promise<DailyAggregate[]> {
  const samples = await queryCategorySamples(SLEEP_TYPE, {
    limit: NO_LIMIT,
    filter: { date: getSleepTimeRange(from, to), sources },
  });
  const intervals = samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
  return getDailySleep(intervals, from, to);
}

export const healthKit: HealthStore = {
  platform: 'healthKit',

  createSource: (trackerId) => ({
    async connect() {
      assertAvailable();
      if (!(await requestAuthorization({ toRead: READ_TYPES }))) {
        throw new HealthAccessError('denied');
      }
    },

    async pullDaily(from, to) {
      await assertPrompted();
      const sources =
        trackerId === undefined
          ? undefined
          : (await listSources()).filter(({ bundleIdentifier }) => bundleIdentifier === trackerId);
      // The library reads an empty list of sources as all of them.
      if (sources?.length === 0) return [];
      const results = await Promise.all([
        readSleep(from, to, sources),
        ...QUANTITIES.map((quantity) => readQuantity(quantity, from, to, sources)),
      ]);
      return results.flat();
    },

    // HealthKit holds no session, and only the user can revoke access, in Settings.
    disconnect: () => Promise.resolve(),
  }),

  async listTrackers(from, to) {
    const sources = await listSources({ date: getTimeRange(from, to) });
    // On the proxy itself, `name` is also the type name of every Nitro object.
    return sources
      .map((source) => source.toJSON())
      .map(({ bundleIdentifier, name }) => ({ id: bundleIdentifier, name }));
  },

  openSettings,
};
