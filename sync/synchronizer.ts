import { type ApiClient, getData } from '@/api/client';
import { ApiError, hasErrorCode } from '@/api/errors';
import { getRecordKey } from '@/storage/changes';
import type { UserDatabase } from '@/storage/userDatabase';
import type { Change, Edit, PullResponse } from '@/types/sync';

import { BackupRecovery } from './backupRecovery';
import { takeBatch, type Upload } from './batches';
import { eraseEndedProfiles, eraseRescopedProfiles } from './membershipChanges';
import { pushBatch } from './pushBatch';

/** One round of sync: push the outbox and pull. The scheduler decides when it runs. */
export class Synchronizer {
  private readonly recovery: BackupRecovery;

  constructor(
    private readonly database: UserDatabase,
    private readonly api: ApiClient,
    createUuid: () => string,
  ) {
    this.recovery = new BackupRecovery(database, api, createUuid);
  }

  async synchronize(): Promise<void> {
    await eraseEndedProfiles(this.database);
    if (this.database.replica.checkpoint.isCursorFromFormat1) await this.database.loadAllHistory();
    try {
      await this.exchangeChanges();
    } catch (error) {
      if (!hasErrorCode(error, 'epoch_changed')) throw error;
      await this.recovery.begin();
      await this.exchangeChanges();
    }
  }

  /** An entry saved during a long download is pushed before the next page. */
  private async exchangeChanges(): Promise<void> {
    const { replica } = this.database;
    for (;;) {
      if (replica.checkpoint.isRefetchNeeded) {
        await this.database.updateReplica(() =>
          replica.updateCheckpoint({ cursor: null, isRefetchNeeded: false }),
        );
      }
      await this.recovery.restoreProfiles();
      const page = (await this.pushOutbox()) ?? (await this.pullPage());
      if (await eraseRescopedProfiles(this.database, page)) continue;
      await this.storePage(page);
      const hasRestores = this.recovery.listRestorableProfileIds().length > 0;
      if (!page.hasMore && !hasRestores && !replica.checkpoint.isRefetchNeeded) return;
    }
  }

  /** Merges each pending edit into the version before it, as the server will hold it. */
  private *createUploads(): Generator<Upload & { edit: Edit }> {
    const { replica } = this.database;
    const latestChanges = new Map<string, Change>();
    for (const edit of replica.outbox.getPendingEdits()) {
      if (this.recovery.isPending(edit.profileId)) continue;
      const key = getRecordKey(edit);
      const current = latestChanges.get(key) ?? replica.confirmedRecords.getChange(edit);
      const change = replica.mergeEdit(current, edit);
      latestChanges.set(key, change);
      yield { edit, change, baseWriteId: current?.writeId ?? null };
    }
  }

  /** Resolves to the page that came with the last batch, if it asked for one. */
  private async pushOutbox(): Promise<PullResponse | null> {
    const { replica } = this.database;
    for (;;) {
      const batch = takeBatch(this.createUploads());
      if (batch.length === 0) return null;
      const { epoch, cursor } = replica.checkpoint;
      const since = batch.length === replica.outbox.pendingCount ? cursor : null;
      const outcome = await pushBatch(this.api, batch, { epoch, since });
      const rejectedKeys = new Set<string>();
      await this.database.updateReplica(() => {
        replica.updateCheckpoint({ epoch: outcome.epoch });
        for (const { edit, change, result } of outcome.answers) {
          // This write included the refused edit before it, so it gets another try without that.
          if (result.outcome === 'refused' && rejectedKeys.has(getRecordKey(edit))) continue;
          if (result.outcome !== 'applied') rejectedKeys.add(getRecordKey(edit));
          replica.settleEdit(edit, change, result);
        }
      }, outcome.changes);
      if (outcome.page && rejectedKeys.size === 0) return outcome.page;
      // A long upload keeps its progress. With full storage it goes on, and `storePage` fails.
      if (!since) await this.database.flushReplica().catch(() => undefined);
    }
  }

  private async pullPage(): Promise<PullResponse> {
    const { cursor, epoch } = this.database.replica.checkpoint;
    const page = await getData(
      this.api.GET('/sync', { params: { query: { since: cursor ?? undefined } } }),
    );
    // Without a cursor the server cannot tell that it was restored since the last push.
    if (epoch !== null && epoch !== page.epoch) throw new ApiError('epoch_changed', 409);
    return page;
  }

  private async storePage(receivedPage: PullResponse): Promise<void> {
    const { database, recovery } = this;
    const page = await recovery.preparePage(receivedPage);
    await database.updateReplica((replica) => replica.mergePage(page), page.changes);
    for (const profileId of database.replica.index.listProfileIds()) {
      const isKept = database.replica.hasAccess(profileId) || recovery.isPending(profileId);
      if (!isKept) await database.purgeProfile(profileId);
    }
    await database.flushReplica();
  }
}
