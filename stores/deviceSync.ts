import { ApiError, OFFLINE_CODE } from '@/api/errors';
import {
  type Connection,
  type ConnectionKind,
  type ConnectionProblem,
  type ConnectionState,
  connectionStateSchema,
  type ConnectionTarget,
  createPulledState,
  DISCONNECTED,
} from '@/domain/devices/connections';
import { HealthAccessError } from '@/domain/devices/errors';
import { getNextPullTime, getPullSpan } from '@/domain/devices/pullSchedule';
import { createSampleEdits, normalizeAggregates } from '@/domain/devices/sampleEdits';
import type { LocalStateDefinition } from '@/storage/localState';
import type { DailyAggregate, HealthStore, Tracker } from '@/types/deviceSource';

import type { UserSession } from './userSession';

export const CONNECTION_STATES: Record<ConnectionKind, LocalStateDefinition<ConnectionState>> = {
  health_store: defineConnectionState('healthStoreConnection'),
  tracker: defineConnectionState('trackerConnection'),
};

function defineConnectionState(name: string): LocalStateDefinition<ConnectionState> {
  return { name, scope: 'user', schema: connectionStateSchema, defaultValue: DISCONNECTED };
}

/**
 * One connection of one user. A failure of the health store is stored as the state's `problem`;
 * methods reject only with `ApiError` (offline) or `StorageError`.
 */
export class DeviceSync {
  constructor(
    private readonly kind: ConnectionKind,
    private readonly session: UserSession,
    private readonly healthStore: HealthStore,
    private readonly getTime: () => number,
  ) {}

  getState(): ConnectionState {
    return this.session.database.localState.getValue(CONNECTION_STATES[this.kind], null);
  }

  /** Asks for access. Resolves to the store's trackers by name, or to none after a problem. */
  async findTrackers(): Promise<Tracker[]> {
    const { from, to } = getPullSpan(null, this.getTime());
    const trackers = await this.readStore(async () => {
      await this.healthStore.createSource().connect();
      return this.healthStore.listTrackers(from, to);
    });
    if (!trackers) return [];
    await this.setProblem(trackers.length === 0 ? 'empty' : null);
    return [...new Map(trackers.map((tracker) => [tracker.id, tracker])).values()].sort(
      (left, right) => left.name.localeCompare(right.name),
    );
  }

  /** Asks for access and makes the first pull, if one is due. Resolves to whether it connected. */
  async connect(target: ConnectionTarget): Promise<boolean> {
    await this.syncRecords();
    const now = this.getTime();
    const source = this.healthStore.createSource(target.tracker?.id);
    const recentConnection = await this.findRecentConnection(target, now);
    if (recentConnection) {
      if ((await this.readStore(() => source.connect())) === null) return false;
      await this.updateState(() => ({ connection: recentConnection, problem: null }));
      return true;
    }

    const { from, to } = getPullSpan(null, now);
    const aggregates = await this.readStore(async () => {
      await source.connect();
      return normalizeAggregates(await source.pullDaily(from, to));
    });
    if (!aggregates) return false;
    // An empty first pull is the only sign of a denial that HealthKit gives.
    if (aggregates.length === 0 && this.healthStore.platform === 'healthKit') {
      await this.setProblem('empty');
      return false;
    }
    await this.saveSamples(target.profileId, aggregates);
    await this.updateState(() => createPulledState(target, now, aggregates));
    return true;
  }

  /** Resolves to whether it pulled. */
  async pullIfDue(): Promise<boolean> {
    const { connection } = this.getState();
    const now = this.getTime();
    if (!connection || getNextPullTime(connection.lastPulledAt, now) !== null) return false;

    await this.syncRecords();
    const { from, to } = getPullSpan(connection.lastPulledAt, now);
    const source = this.healthStore.createSource(connection.tracker?.id);
    const aggregates = await this.readStore(async () =>
      normalizeAggregates(await source.pullDaily(from, to)),
    );
    // The user may have disconnected, or lost access to the profile, in the meantime.
    if (!aggregates || this.getState().connection !== connection) return false;
    await this.saveSamples(connection.profileId, aggregates);
    await this.updateState((state) =>
      state.connection === connection ? createPulledState(connection, now, aggregates) : state,
    );
    return true;
  }

  /** Keeps the samples that were saved. */
  async disconnect(): Promise<void> {
    const { connection } = this.getState();
    await this.updateState(() => ({ ...DISCONNECTED, endedConnection: connection ?? undefined }));
    await this.healthStore.createSource(connection?.tracker?.id).disconnect();
  }

  /** The ended connection to `target`, if its next pull is not due and its samples still exist. */
  private async findRecentConnection(
    target: ConnectionTarget,
    now: number,
  ): Promise<Connection | null> {
    const { endedConnection } = this.getState();
    const isRecent =
      endedConnection?.profileId === target.profileId &&
      endedConnection.tracker?.id === target.tracker?.id &&
      getNextPullTime(endedConnection.lastPulledAt, now) !== null;
    if (!isRecent) return null;
    const samples = await this.session.readRecords(target.profileId, 'device_sample');
    return samples.some(({ source }) => source === this.kind) ? endedConnection : null;
  }

  /** Pulls the saved samples, and ends a connection whose profile the user can no longer access. */
  private async syncRecords(): Promise<void> {
    if (!(await this.session.syncNow())) throw new ApiError(OFFLINE_CODE, 0);
    const { connection } = this.getState();
    if (connection && !this.session.hasAccess(connection.profileId)) await this.disconnect();
  }

  /** Resolves to null after a problem. Losing access to the store also ends the connection. */
  private async readStore<T>(read: () => Promise<T>): Promise<T | null> {
    try {
      return await read();
    } catch (error) {
      if (error instanceof HealthAccessError) {
        await this.updateState(() => ({ connection: null, problem: error.code }));
      } else {
        await this.setProblem('failed');
      }
      return null;
    }
  }

  private async saveSamples(profileId: string, aggregates: DailyAggregate[]): Promise<void> {
    const dates = aggregates.map(({ localDate }) => localDate).sort();
    const [from, to] = [dates[0], dates.at(-1)];
    if (!from || !to) return;
    const samples = await this.session.readRecords(profileId, 'device_sample', { from, to });
    const edits = createSampleEdits(aggregates, this.kind, samples);
    await this.session.saveEdits(profileId, edits);
  }

  private setProblem(problem: ConnectionProblem | null): Promise<void> {
    return this.updateState((state) => ({ ...state, problem }));
  }

  private updateState(update: (state: ConnectionState) => ConnectionState): Promise<void> {
    return this.session.database.updateLocalState(CONNECTION_STATES[this.kind], null, update);
  }
}
