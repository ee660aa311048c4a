import { HealthAccessError } from '@/domain/devices/errors';
import type { DailyAggregate, HealthStore, Tracker } from '@/types/deviceSource';
import { isInSpan } from '@/utils/dates';

import { createDeviceHistoryEdits } from '../seed/trends';

/** In the browser, this localStorage key can hold a `HealthStoreScenario`. */
export const HEALTH_STORE_SCENARIO_KEY = 'aminote.dev.healthStore';
export const SAMPLE_TRACKER: Tracker = { id: 'com.example.band', name: 'Sample Band' };

const SAMPLE_DAY_COUNT = 90;
const TRACKER_STEP_SHARE = 0.95;

export type HealthStoreScenario = 'granted' | 'empty' | 'failed' | HealthAccessError['code'];

export interface MemoryHealthStore extends HealthStore {
  scenario: HealthStoreScenario;
  /** What the whole store, or the tracker `trackerId`, holds. */
  listAggregates(trackerId?: string): DailyAggregate[];
  pullCount: number;
  settingsOpenCount: number;
}

export function getBrowserHealthStoreScenario(): HealthStoreScenario {
  return (localStorage.getItem(HEALTH_STORE_SCENARIO_KEY) ?? 'granted') as HealthStoreScenario;
}

function listSampleAggregates(trackerId?: string): DailyAggregate[] {
  return createDeviceHistoryEdits(SAMPLE_DAY_COUNT).flatMap((edit) => {
    if (edit.entity !== 'device_sample' || !edit.data) return [];
    const { kind, localDate, value } = edit.data;
    const share = trackerId && kind === 'steps' ? TRACKER_STEP_SHARE : 1;
    return [{ kind, localDate, value: value * share }];
  });
}

/** A health store with invented sleep, resting heart rate and steps. */
export function createMemoryHealthStore(
  scenario: HealthStoreScenario = 'granted',
): MemoryHealthStore {
  async function assertAccess(): Promise<void> {
    if (store.scenario === 'denied' || store.scenario === 'unavailable') {
      throw new HealthAccessError(store.scenario);
    }
    if (store.scenario === 'failed') throw new Error('The health store query failed.');
  }

  const store: MemoryHealthStore = {
    platform: 'healthKit',
    scenario,
    listAggregates: listSampleAggregates,
    pullCount: 0,
    settingsOpenCount: 0,
    createSource: (trackerId) => ({
      connect: assertAccess,
      async pullDaily(from, to) {
        await assertAccess();
        store.pullCount += 1;
        if (store.scenario === 'empty') return [];
        return store
          .listAggregates(trackerId)
          .filter(({ localDate }) => isInSpan(localDate, { from, to }));
      },
      disconnect: () => Promise.resolve(),
    }),
    async listTrackers() {
      if (store.scenario === 'empty') return [];
      return [SAMPLE_TRACKER, { id: 'com.example.watch', name: 'Sample Watch' }];
    },
    async openSettings() {
      store.settingsOpenCount += 1;
    },
  };
  return store;
}
