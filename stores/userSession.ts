import { type ApiClient, type Authorization, createApiClient } from '@/api/client';
import { ApiError, OFFLINE_CODE, SERVER_ERROR_CODE } from '@/api/errors';
import { isOwner } from '@/domain/careTeam/members';
import { deriveRecordId } from '@/storage/entities';
import type { ScopedStore } from '@/storage/scopedStore';
import type { Credentials } from '@/storage/sessionStorage';
import { UserDatabase } from '@/storage/userDatabase';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';
import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData, EntityName, RecordEdit, SyncedRecord } from '@/types/records';
import type { DataServices } from '@/types/services';

import { ACTIVE_PROFILE_ID, type DataStore, publishDatabase } from './dataStore';

interface UserSessionOptions extends Omit<Authorization, 'token'> {
  services: DataServices;
  storage: ScopedStore;
  credentials: Credentials;
  dataStore: DataStore;
  onProfilePurged(profileId: string): void;
}

/**
 * One user's database, API client and sync, from sign-in to sign-out. Nothing is shared between
 * sessions, so a response or a save that outlives its session cannot reach the next user.
 */
export class UserSession {
  readonly api: ApiClient;
  readonly database: UserDatabase;
  private readonly engine: SyncEngine;
  private isOpen = false;

  constructor(private readonly options: UserSessionOptions) {
    const { services, storage, credentials, dataStore, onUnauthorized, onProfilePurged } = options;
    const { user, token } = credentials;
    this.api = createApiClient(services, { token, onUnauthorized, onReceipt: options.onReceipt });
    this.database = new UserDatabase({
      storage,
      user,
      services,
      onChange: () => this.isOpen && publishDatabase(dataStore, this.database),
      onProfilePurged,
    });
    this.engine = createSyncEngine({
      services,
      database: this.database,
      api: this.api,
      token,
      onActivity: (activity) => {
        dataStore.setState(activity);
        if (activity.failure === null) this.storeDefaultActiveProfile();
      },
    });
  }

  /** Publishes what the first screen needs. */
  async open(): Promise<void> {
    await this.database.loadRecentData();
    this.isOpen = true;
    publishDatabase(this.options.dataStore, this.database);
  }

  /** Loads the history and then keeps in sync. */
  startSync(): void {
    this.engine.start();
  }

  stopSync(): void {
    this.engine.stop();
  }

  close(): Promise<void> {
    this.isOpen = false;
    this.engine.stop();
    return this.database.close();
  }

  syncNow(): Promise<boolean> {
    return this.engine.syncNow();
  }

  /** Resolves to the records' IDs once the edits are stored, without waiting for the network. */
  async saveEdits(profileId: string, edits: readonly RecordEdit[]): Promise<string[]> {
    if (edits.length === 0) return [];
    const changes = await this.database.saveEdits(profileId, edits);
    void this.syncNow();
    return changes.map(({ id }) => id);
  }

  /** Like `saveEdits`, and also returns the edits that revert what these changed. */
  async saveReversibleEdits(
    profileId: string,
    edits: readonly RecordEdit[],
  ): Promise<{ ids: string[]; undoEdits: RecordEdit[] }> {
    const getRecord = (entity: EntityName, id = ''): object | null =>
      this.database.replica.index.getEntityIndex(profileId, entity)?.getRecord(id) ?? null;
    const previousRecords = edits.map(({ entity, data, id }) =>
      getRecord(entity, (data && deriveRecordId(profileId, entity, data)) ?? id),
    );
    const ids = await this.saveEdits(profileId, edits);
    const undoEdits = edits.map(({ entity }, index) => {
      const id = ids[index];
      const base = getRecord(entity, id);
      return { entity, id, base, data: previousRecords[index], isUndo: true } as RecordEdit;
    });
    return { ids, undoEdits };
  }

  /** Resolves to all of a profile's records of `entity`, oldest first. */
  async readRecords<E extends EntityName>(
    profileId: string,
    entity: E,
  ): Promise<readonly SyncedRecord<E>[]> {
    await this.database.loadHistory();
    return this.database.replica.index.getEntityIndex(profileId, entity)?.listRecords() ?? [];
  }

  /** Saves a new profile with its first records, makes it active and resolves to its ID. */
  async createProfile(
    data: EntityData['profile'],
    edits: readonly RecordEdit[] = [],
  ): Promise<string> {
    // The server would refuse the profile later, and with it every entry logged in the meantime.
    const ownedProfiles = this.database.replica.listMemberships().filter(isOwner);
    if (ownedProfiles.length >= API_LIMITS.maxOwnedProfiles) {
      throw new ApiError('profile_limit_reached', 409);
    }
    const profileId = this.options.services.createUuid();
    // The choice is stored first: it has no effect unless the profile is stored too.
    await this.setActiveProfile(profileId);
    await this.database.saveEdits(profileId, [{ entity: 'profile', data }, ...edits], {
      createsProfile: true,
    });
    void this.syncNow();
    return profileId;
  }

  setActiveProfile(profileId: string): Promise<void> {
    return this.database.updateLocalState(ACTIVE_PROFILE_ID, null, () => profileId);
  }

  async deleteProfile(profileId: string): Promise<void> {
    // The server can only delete a profile that has been uploaded.
    await this.syncNow();
    await this.api.DELETE('/profiles/{profileId}', { params: { path: { profileId } } });
    await this.dropMembership(profileId);
  }

  async leaveProfile(profileId: string): Promise<void> {
    // Entries that are still queued would be refused after leaving.
    if (!(await this.syncNow())) {
      throw new ApiError(
        this.options.dataStore.getState().failure === 'offline' ? OFFLINE_CODE : SERVER_ERROR_CODE,
        0,
      );
    }
    const path = { profileId, userId: this.options.credentials.user.id };
    await this.api.DELETE('/profiles/{profileId}/members/{userId}', { params: { path } });
    await this.dropMembership(profileId);
  }

  async dismissRefusals(): Promise<void> {
    await this.database.updateReplica((replica) => replica.updateCheckpoint({ refusals: [] }));
    await this.database.flushReplica();
  }

  /** Keeps the next launch on the same child. If the write fails, the next sync tries again. */
  private storeDefaultActiveProfile(): void {
    const { activeProfile } = this.options.dataStore.getState();
    if (!activeProfile || this.database.localState.getValue(ACTIVE_PROFILE_ID, null)) return;
    this.database
      .updateLocalState(ACTIVE_PROFILE_ID, null, (chosenId) => chosenId ?? activeProfile.id)
      .catch(() => undefined);
  }

  /** Hides the profile at once. The pull that follows purges its records. */
  private async dropMembership(profileId: string): Promise<void> {
    await this.database.updateReplica((replica) =>
      replica.updateCheckpoint({
        memberships: replica.checkpoint.memberships.filter(({ id }) => id !== profileId),
      }),
    );
    await this.syncNow();
  }
}
