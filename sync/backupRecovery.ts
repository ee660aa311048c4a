import type { ApiClient } from '@/api/client';
import { isOwner } from '@/domain/careTeam/members';
import { listFiledDates } from '@/storage/changes';
import { mergeVersions } from '@/storage/mergeVersions';
import { listRevisions } from '@/storage/recordHistory';
import type { UserDatabase } from '@/storage/userDatabase';
import type { Change, Edit, Fields, PullResponse } from '@/types/sync';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import { takeBatch, type Upload } from './batches';
import { confirmMembers } from './membershipChanges';
import { pushBatch } from './pushBatch';

/** The time that an owner has to invite a caregiver again whose membership a restore undid. */
const RESTORE_TIMEOUT_MS = 30 * MILLISECONDS_PER_DAY;
/** The user may not upload such a record, so it is another member's to restore. */
const FORBIDDEN_CODES: readonly string[] = ['permission_denied', 'owner_required'];

/** Returns this phone's records to a server that was restored from a backup. */
export class BackupRecovery {
  /** By profile ID, what is left to upload. It outlives a failed round, but not a pull. */
  private readonly backlogs = new Map<string, Upload[]>();

  constructor(
    private readonly database: UserDatabase,
    private readonly api: ApiClient,
    private readonly createUuid: () => string,
  ) {}

  /** The server may now lack any record and any membership. */
  begin(): Promise<void> {
    this.backlogs.clear();
    return this.database.updateReplica((replica) => {
      const { memberships, pendingRestores } = replica.checkpoint;
      const expiresAt = replica.getServerTime() + RESTORE_TIMEOUT_MS;
      replica.updateCheckpoint({
        cursor: null,
        epoch: null,
        pendingRestores: [
          ...pendingRestores.filter(({ profileId }) => !replica.hasAccess(profileId)),
          ...memberships.map(({ id }) => ({ profileId: id, expiresAt })),
        ],
      });
    });
  }

  /** A pending profile is not purged, and its outbox waits. */
  isPending(profileId: string): boolean {
    const { pendingRestores } = this.database.replica.checkpoint;
    return pendingRestores.some((restore) => restore.profileId === profileId);
  }

  /**
   * Whoever uploads a profile that the server lacks becomes its owner, so a caregiver waits until
   * a pull from the restored server has listed it.
   */
  listRestorableProfileIds(): string[] {
    const { memberships, cursor } = this.database.replica.checkpoint;
    return memberships
      .filter((member) => this.isPending(member.id) && (isOwner(member) || cursor !== null))
      .map(({ id }) => id);
  }

  async restoreProfiles(): Promise<void> {
    for (const profileId of this.listRestorableProfileIds()) await this.restoreProfile(profileId);
  }

  /** Returns `page` without the changes that would replace a version that has yet to upload. */
  async preparePage(page: PullResponse): Promise<PullResponse> {
    const { replica } = this.database;
    if (replica.checkpoint.pendingRestores.length === 0) return page;
    this.backlogs.clear();
    await this.database.loadAllHistory();
    await this.keepRestores(
      ({ profileId, expiresAt }) =>
        expiresAt > page.serverTime || page.profiles.some(({ id }) => id === profileId),
    );
    const changes = page.changes.filter((change) => {
      const local = this.isPending(change.profileId) && replica.confirmedRecords.getChange(change);
      return !local || (local.writeId === change.writeId && change.enteredBy !== null);
    });
    return { ...page, changes };
  }

  private async restoreProfile(profileId: string): Promise<void> {
    await confirmMembers(this.api, this.database.replica, profileId);
    await this.database.loadAllHistory();
    const backlog = this.backlogs.get(profileId) ?? this.listUploads(profileId);
    this.backlogs.set(profileId, backlog);
    while (backlog.length > 0) {
      const outcome = await this.uploadBatch(takeBatch(backlog));
      // The profile was deleted since, or is no longer this user's.
      if (!outcome) break;
      backlog.splice(0, outcome.answerCount, ...outcome.mergedUploads);
    }
    this.backlogs.delete(profileId);
    await this.keepRestores((restore) => restore.profileId !== profileId);
  }

  /** Resolves to the merged versions that must follow, or to null if access has ended. */
  private async uploadBatch(
    batch: readonly Upload[],
  ): Promise<{ answerCount: number; mergedUploads: Upload[] } | null> {
    const { replica } = this.database;
    const authoredWriteIds = batch.flatMap(({ change }) =>
      change.enteredBy === replica.user.id ? change.writeId : [],
    );
    const { epoch, answers, changes } = await pushBatch(this.api, batch, {
      epoch: replica.checkpoint.epoch,
      authoredWriteIds,
    });
    const mergedUploads: Upload[] = [];
    const confirmedChanges: Change[] = [];
    const refusedEdits: Edit[] = [];
    for (const { change, result } of answers) {
      if (result.outcome === 'applied') {
        // A crash can have stored this version without the notices of its conflicts.
        const isNew = change !== replica.confirmedRecords.getChange(change);
        if (isNew || change.history?.conflicts.length) confirmedChanges.push(change);
      } else if (result.outcome === 'stale') {
        const merged = this.mergeWithServer(result.record);
        if (merged === result.record) confirmedChanges.push(merged);
        else mergedUploads.push({ change: merged, baseWriteId: result.record.writeId });
      } else if (change.entity === 'profile' && result.code === 'not_a_member') {
        return null;
      } else {
        if (!FORBIDDEN_CODES.includes(result.code)) {
          refusedEdits.push(this.toRefusedEdit(change, result.code));
        }
        if (result.record) confirmedChanges.push(result.record);
      }
    }
    await this.database.keepRefusedEdits(refusedEdits);
    await this.database.updateReplica(() => {
      replica.updateCheckpoint({ epoch });
      for (const change of confirmedChanges) replica.confirmChange(change);
    }, changes);
    return { answerCount: answers.length, mergedUploads };
  }

  private mergeWithServer(server: Change): Change {
    const { replica } = this.database;
    const local = replica.confirmedRecords.getChange(server) ?? server;
    const identity = { writeId: this.createUuid(), time: replica.getServerTime() };
    return mergeVersions(server, local, identity);
  }

  private toRefusedEdit(change: Change, refusalCode: string): Edit {
    const { entity, profileId, id, updatedAt: madeAt } = change;
    return {
      ...{ entity, profileId, id, madeAt, refusalCode },
      editId: this.createUuid(),
      userId: this.database.replica.user.id,
      base: null,
      data: change.data as Fields | null,
      isUpdate: false,
    };
  }

  /** The profile's own record comes first, since its write creates the profile. */
  private listUploads(profileId: string): Upload[] {
    return this.database.replica.confirmedRecords
      .listChanges()
      .filter((change) => change.profileId === profileId)
      .sort((left, right) => Number(right.id === profileId) - Number(left.id === profileId))
      .map((change) => ({ change: this.nameAuthor(change), baseWriteId: null }));
  }

  /** The server credits only the uploader, and a later conflict must know whom to tell. */
  private nameAuthor(change: Change): Change {
    if (change.history || change.enteredBy === this.database.replica.user.id) return change;
    const revisions = listRevisions(change);
    return { ...change, history: { revisions, conflicts: [], dates: listFiledDates(change) } };
  }

  private keepRestores(
    isKept: (restore: { profileId: string; expiresAt: number }) => boolean,
  ): Promise<void> {
    return this.database.updateReplica((replica) =>
      replica.updateCheckpoint({
        pendingRestores: replica.checkpoint.pendingRestores.filter(isKept),
      }),
    );
  }
}
