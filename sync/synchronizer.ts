import { type ApiClient, getData } from '@/api/client';
import { ApiError, hasErrorCode, SERVER_ERROR_CODE } from '@/api/errors';
import type { UserDatabase } from '@/storage/userDatabase';
import type { Change, PushResponse, Write } from '@/types/sync';

import { takeBatch } from './batches';

/** One round of sync: push the outbox, then pull. The scheduler decides when it runs. */
export class Synchronizer {
  /** By profile ID, what a restore has yet to upload. It outlives a failed round. */
  private readonly restoreBacklogs = new Map<string, Change[]>();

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
      this.restoreBacklogs.clear();
      await this.database.updateReplica((replica) => replica.beginRestore(this.getTime()));
      await this.exchangeChanges();
    }
  }

  /** Acknowledgements are stored with the pull that follows, so a partition is written once. */
  private async exchangeChanges(): Promise<void> {
    const { replica } = this.database;
    do {
      for (const profileId of replica.listRestorableProfileIds()) {
        await this.restoreProfile(profileId);
      }
      await this.pushOutbox();
      await this.pullChanges();
    } while (replica.listRestorableProfileIds().length > 0);
  }

  private async pushOutbox(): Promise<void> {
    const { replica } = this.database;
    for (;;) {
      const writes = takeBatch(
        replica.outbox
          .listPendingChanges()
          .filter(({ profileId }) => !replica.isRestorePending(profileId)),
      );
      if (writes.length === 0) return;
      const response = await this.sendWrites(writes);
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

  /** Uploads every confirmed version with its original stamp. */
  private async restoreProfile(profileId: string): Promise<void> {
    const backlog = this.restoreBacklogs.get(profileId) ?? this.listConfirmedChanges(profileId);
    this.restoreBacklogs.set(profileId, backlog);
    const userId = this.database.replica.user.id;
    while (backlog.length > 0) {
      const writes = takeBatch(backlog);
      const authoredWriteIds = backlog
        .slice(0, writes.length)
        .flatMap(({ writeId, enteredBy }) => (enteredBy === userId ? [writeId] : []));
      const { epoch } = await this.sendWrites(writes, authoredWriteIds);
      await this.database.updateReplica((replica) => replica.updateCheckpoint({ epoch }));
      backlog.splice(0, writes.length);
    }
    await this.database.updateReplica((replica) => replica.finishRestore(profileId));
  }

  /** The profile's own record comes first, since its write creates the profile. */
  private listConfirmedChanges(profileId: string): Change[] {
    return this.database.replica.confirmedRecords
      .listChanges()
      .filter((change) => change.profileId === profileId)
      .sort((left, right) => Number(right.id === profileId) - Number(left.id === profileId));
  }

  private async sendWrites(writes: Write[], authoredWriteIds?: string[]): Promise<PushResponse> {
    const { epoch } = this.database.replica.checkpoint;
    const response = await getData(
      this.api.POST('/sync', { body: { epoch, writes, authoredWriteIds } }),
    );
    // An unanswered write would be resent in a tight loop.
    const isComplete = writes.every(
      ({ writeId }, index) => response.results[index]?.writeId === writeId,
    );
    if (!isComplete) throw new ApiError(SERVER_ERROR_CODE, 200);
    return response;
  }
}
