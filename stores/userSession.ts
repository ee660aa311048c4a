import { type ApiClient, type Authorization, createApiClient } from '@/api/client';
import { ApiError, OFFLINE_CODE, SERVER_ERROR_CODE } from '@/api/errors';
import { isOwner } from '@/domain/careTeam/members';
import { isDownloaded } from '@/storage/checkpoint';
import { createRestoringEdit, dismissConflictNotice } from '@/storage/conflictNotices';
import { getRules, isDatedEntity } from '@/storage/entities';
import { recordError } from '@/storage/errorLog';
import type { Collection } from '@/storage/partitionKeys';
import type { UnreadableRecord } from '@/storage/recordIndex';
import type { ScopedStore } from '@/storage/scopedStore';
import type { Credentials } from '@/storage/sessionStorage';
import { UserDatabase } from '@/storage/userDatabase';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';
import { eraseEndedProfiles } from '@/sync/membershipChanges';
import { API_LIMITS } from '@/types/apiLimits';
import type { DateSpan } from '@/types/dates';
import type { EntityData, EntityName, RecordEdit, SyncedRecord } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { ConflictNotice, Refusal } from '@/types/sync';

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
  /** The profiles that the user is leaving, which need no notice that access has ended. */
  readonly leavingProfileIds = new Set<string>();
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

  startSync(): void {
    this.engine.start();
  }

  stopSync(): void {
    this.engine.stop();
  }

  /** Each sync does this. A session that has expired no longer syncs. */
  eraseEndedProfiles(): Promise<void> {
    return eraseEndedProfiles(this.database);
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
    return (await this.saveReversibleEdits(profileId, edits)).ids;
  }

  /** Like `saveEdits`, and also returns the edits that revert what these changed. */
  async saveReversibleEdits(
    profileId: string,
    edits: readonly RecordEdit[],
  ): Promise<{ ids: string[]; undoEdits: RecordEdit[] }> {
    this.assertReadable(profileId, edits);
    const created = edits.length > 0 ? await this.database.saveEdits(profileId, edits) : [];
    if (created.length > 0) void this.syncNow();
    return {
      ids: created.map(({ edit }) => edit.id),
      undoEdits: created.map(({ undoEdit }) => undoEdit).reverse(),
    };
  }

  /**
   * Resolves to a profile's records of `entity`, oldest first. `span` applies to dated ones. It
   * rejects while the first download has not reached them.
   */
  async readRecords<E extends EntityName>(
    profileId: string,
    entity: E,
    span?: DateSpan,
  ): Promise<readonly SyncedRecord<E>[]> {
    const { downloads } = this.database.replica.checkpoint;
    if (isDatedEntity(entity) && !isDownloaded(downloads, profileId, span)) {
      throw new ApiError('download_incomplete', 0);
    }
    await this.loadHistory({ profileId, entity }, span);
    const index = this.database.replica.index.getEntityIndex(profileId, entity);
    return (span ? index?.listRecordsInRange(span.from, span.to) : index?.listRecords()) ?? [];
  }

  /** The data store publishes the records once they have loaded. */
  requestHistory(collection: Collection, span?: DateSpan): void {
    this.loadHistory(collection, span).catch((error: unknown) => {
      if (this.isOpen) void recordError(this.options.services, 'request', error);
    });
  }

  /** A profile's loaded records that only a newer release can read in full. */
  listUnreadableRecords(profileId: string): UnreadableRecord[] {
    const records = this.database.replica.index.listUnreadableRecords();
    return records.filter((record) => record.profileId === profileId);
  }

  hasAccess(profileId: string): boolean {
    return this.database.replica.hasAccess(profileId);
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
    // The pull that the server prompts can arrive before this response.
    this.leavingProfileIds.add(profileId);
    try {
      await this.api.DELETE('/profiles/{profileId}/members/{userId}', { params: { path } });
      await this.dropMembership(profileId);
    } finally {
      this.leavingProfileIds.delete(profileId);
    }
  }

  /** Queues refused edits again, with the refused profile that they belong to. */
  async retryRefusals(refusals: readonly Refusal[]): Promise<void> {
    const ids = new Set(refusals.map(({ id }) => id));
    const profileIds = new Set(refusals.map(({ edit }) => edit?.profileId));
    const edits = this.database.replica.outbox
      .listRefusals()
      .flatMap(({ edit }) => edit ?? [])
      .filter((edit) => ids.has(edit.editId) || (edit.createsProfile && profileIds.has(edit.id)));
    await this.database.retryRefusedEdits(edits);
    void this.syncNow();
  }

  async discardRefusals(refusals: readonly Refusal[]): Promise<void> {
    await this.database.updateReplica(({ outbox }) => {
      const refusedIds = new Set(outbox.listRefusals().map(({ id }) => id));
      for (const { id } of refusals) if (refusedIds.has(id)) outbox.removeEdit(id);
    });
    await this.database.flushReplica();
  }

  async dismissConflict({ conflict }: ConflictNotice): Promise<void> {
    await this.database.updateReplica((replica) =>
      replica.updateCheckpoint(dismissConflictNotice(replica.checkpoint, conflict.id)),
    );
    await this.database.flushReplica();
  }

  /** Saves the values that lost a conflict as a new edit, and dismisses its notice. */
  async restoreLostValues(notice: ConflictNotice): Promise<void> {
    await this.loadHistory(notice.address);
    const current = this.database.replica.getVisibleChange(notice.address);
    await this.saveEdits(notice.address.profileId, [createRestoringEdit(notice, current)]);
    await this.dismissConflict(notice);
  }

  private assertReadable(profileId: string, edits: readonly RecordEdit[]): void {
    for (const record of this.listUnreadableRecords(profileId)) {
      if (!getRules(record.entity).copiesEarlierRecords) continue;
      if (edits.some(({ entity }) => entity === record.entity)) {
        throw new ApiError('update_required', 426);
      }
    }
  }

  private async loadHistory(collection: Collection, span?: DateSpan): Promise<void> {
    await this.database.loadHistory(collection, span);
    if (this.database.replica.checkpoint.isRefetchNeeded) void this.syncNow();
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
