import { type ApiClient, getData } from '@/api/client';
import { ApiError, hasErrorCode, SERVER_ERROR_CODE } from '@/api/errors';
import type { UserDatabase } from '@/storage/userDatabase';
import type { Change, PushResponse, Write } from '@/types/sync';

import { takeBatch } from './batches';

/** One round of sync: push the outbox, then pull. The scheduler decides when it runs. */
export class Synchronizer {
  /** What a restore still has to upload. It outlives a failed round, so a retry resumes. */
  private restore: { backlog: Change[]; epoch: string | null } | null = null;

  constructor(
    private readonly database: UserDatabase,
    private readonly api: ApiClient,
    private readonly getTime: () => number,
  ) {}

  async synchronize(): Promise<void> {
    await this.database.loadHistory();
    try {
      await this.exchangeChanges();
    } catch (error) {
      if (!hasErrorCode(error, 'epoch_changed')) throw error;
      await this.restoreServer();
      await this.exchangeChanges();
    }
  }

  /** Acknowledgements are stored with the pull that follows, so a partition is written once. */
  private async exchangeChanges(): Promise<void> {
    const { cursor, lastPulledAt } = this.database.replica.checkpoint;
    // After a restore, a caregiver's queued edit of a lost profile would recreate it as theirs.
    // Pulling first purges that profile.
    if (cursor === null && lastPulledAt !== null) await this.pullChanges();
    await this.pushOutbox();
    await this.pullChanges();
  }

  private async pushOutbox(): Promise<void> {
    const { replica } = this.database;
    while (replica.outbox.pendingCount > 0) {
      const writes = takeBatch(replica.outbox.listPendingChanges());
      const response = await this.sendWrites(writes, replica.checkpoint.epoch);
      await this.database.updateReplica(() => replica.applyPushResponse(response, this.getTime()));
    }
  }

  private async pullChanges(): Promise<void> {
    const { replica } = this.database;
    let hasMore = true;
    while (hasMore) {
      const { cursor, epoch } = replica.checkpoint;
      const response = await getData(
        this.api.GET('/sync', { params: { query: { since: cursor ?? undefined } } }),
      );
      // Without a cursor the server cannot tell that it was restored since the last push.
      if (epoch !== null && epoch !== response.epoch) throw new ApiError('epoch_changed', 409);
      const time = this.getTime();
      await this.database.updateReplica(() => replica.applyPullResponse(response, time));
      await this.database.purgeInaccessibleProfiles();
      await this.database.flushReplica();
      hasMore = response.hasMore;
    }
  }

  /**
   * The server was restored from a backup. Every confirmed version goes back with its original
   * stamp. The stale epoch is kept until the end, so an interrupted restore starts again.
   */
  private async restoreServer(): Promise<void> {
    const restore = (this.restore ??= { backlog: this.listRestorableChanges(), epoch: null });
    while (restore.backlog.length > 0) {
      const writes = takeBatch(restore.backlog);
      try {
        restore.epoch = (await this.sendWrites(writes, restore.epoch)).epoch;
      } catch (error) {
        // A second restore has undone the batches that were already sent.
        if (hasErrorCode(error, 'epoch_changed')) this.restore = null;
        throw error;
      }
      restore.backlog.splice(0, writes.length);
    }
    this.restore = null;
    await this.database.updateReplica((replica) =>
      replica.updateCheckpoint({ cursor: null, epoch: restore.epoch }),
    );
  }

  /** Profiles go first, and only from their owner: whoever creates a profile owns it. */
  private listRestorableChanges(): Change[] {
    const { replica } = this.database;
    const changes = replica.confirmedRecords.listChanges();
    const ownedIds = replica
      .listMemberships()
      .flatMap(({ id, role }) => (role === 'owner' ? [id] : []));
    return [
      ...changes.filter(({ entity, id }) => entity === 'profile' && ownedIds.includes(id)),
      ...changes.filter(({ entity }) => entity !== 'profile'),
    ];
  }

  private async sendWrites(writes: Write[], epoch: string | null): Promise<PushResponse> {
    const response = await getData(this.api.POST('/sync', { body: { epoch, writes } }));
    // An unanswered write would be resent in a tight loop.
    const isComplete = writes.every(
      ({ writeId }, index) => response.results[index]?.writeId === writeId,
    );
    if (!isComplete) throw new ApiError(SERVER_ERROR_CODE, 200);
    return response;
  }
}
