import { isOwner } from '@/domain/careTeam/members';
import type { Change, Membership, PullResponse, PushResponse, User } from '@/types/sync';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import { isNewerVersion, type RecordAddress } from './changes';
import {
  addRefusal,
  type Checkpoint,
  createRefusal,
  EMPTY_CHECKPOINT,
  redactRefusals,
} from './checkpoint';
import { ConfirmedRecords } from './confirmedRecords';
import { isEntityName } from './entities';
import { createOwnerMembership, membershipSchema } from './memberships';
import type { Outbox } from './outbox';
import { RecordIndex } from './recordIndex';

/** The time that an owner has to invite a caregiver again whose membership a restore undid. */
const RESTORE_TIMEOUT_MS = 30 * MILLISECONDS_PER_DAY;

/** One user's data in memory, and the rules that merge the server's answers into it. */
export class Replica {
  readonly confirmedRecords = new ConfirmedRecords();
  readonly index = new RecordIndex();
  checkpoint: Checkpoint = EMPTY_CHECKPOINT;

  constructor(
    readonly user: User,
    readonly outbox: Outbox,
  ) {}

  /** The memberships that the server listed, and those of profiles created here since. */
  listMemberships(): Membership[] {
    const { memberships } = this.checkpoint;
    const unsentMemberships = this.outbox
      .listUnsentProfileIds()
      .filter((profileId) => !memberships.some(({ id }) => id === profileId))
      .map((id) => createOwnerMembership(id, this.user));
    return [...memberships, ...unsentMemberships];
  }

  hasAccess(profileId: string): boolean {
    return this.listMemberships().some(({ id }) => id === profileId);
  }

  getVisibleChange(address: RecordAddress): Change | undefined {
    const confirmed = this.confirmedRecords.getChange(address);
    const pending = this.outbox.getLatestChange(address);
    if (!confirmed || !pending) return confirmed ?? pending;
    return isNewerVersion(pending, confirmed) ? pending : confirmed;
  }

  refreshIndex(addresses: readonly RecordAddress[]): void {
    for (const address of addresses) this.index.showChange(address, this.getVisibleChange(address));
  }

  updateCheckpoint(fields: Partial<Checkpoint>): void {
    this.checkpoint = { ...this.checkpoint, ...fields };
  }

  /** Settles by write ID, so an edit made during the upload stays queued. */
  applyPushResponse({ epoch, results }: PushResponse, time: number): void {
    const memberships = this.listMemberships();
    for (const result of results) {
      const change = this.outbox.getPendingChange(result.writeId);
      if (!change) continue;
      this.outbox.settleChange(change);
      const serverChange = result.outcome === 'applied' ? change : result.record;
      if (serverChange) this.confirmedRecords.applyChange(serverChange);
      if (result.outcome === 'refused') {
        this.checkpoint = addRefusal(this.checkpoint, createRefusal(change, result.code, time));
      }
      this.refreshIndex([change]);
    }
    // A profile that was just uploaded stays accessible until the next pull lists it.
    this.updateCheckpoint({ epoch, memberships });
  }

  applyPullResponse(response: PullResponse, time: number): void {
    const { epoch, cursor, hasMore, changes, profiles, serverTime } = response;
    // A newer server may send entities that this release does not know.
    const knownChanges = changes.filter(({ entity }) => isEntityName(entity));
    for (const change of knownChanges) this.confirmedRecords.applyChange(this.keepAuthor(change));
    this.refreshIndex(knownChanges);
    this.updateCheckpoint({
      epoch,
      cursor,
      clockOffset: serverTime - time,
      lastPulledAt: hasMore ? this.checkpoint.lastPulledAt : time,
      memberships: profiles.map((profile) => membershipSchema.parse(profile)),
      pendingRestores: this.checkpoint.pendingRestores.filter(
        ({ profileId, expiresAt }) =>
          expiresAt > serverTime || profiles.some(({ id }) => id === profileId),
      ),
    });
  }

  /** The server was restored from a backup, so it may lack any record and any membership. */
  beginRestore(time: number): void {
    const { memberships, pendingRestores, clockOffset } = this.checkpoint;
    const expiresAt = time + clockOffset + RESTORE_TIMEOUT_MS;
    this.updateCheckpoint({
      cursor: null,
      epoch: null,
      pendingRestores: [
        ...pendingRestores.filter(({ profileId }) => !this.hasAccess(profileId)),
        ...memberships.map(({ id }) => ({ profileId: id, expiresAt })),
      ],
    });
  }

  finishRestore(profileId: string): void {
    const { pendingRestores } = this.checkpoint;
    this.updateCheckpoint({
      pendingRestores: pendingRestores.filter((restore) => restore.profileId !== profileId),
    });
  }

  isRestorePending(profileId: string): boolean {
    return this.checkpoint.pendingRestores.some((restore) => restore.profileId === profileId);
  }

  /**
   * Whoever uploads a profile that the server lacks becomes its owner, so a caregiver waits until
   * a pull from the restored server has listed it.
   */
  listRestorableProfileIds(): string[] {
    const { memberships, cursor } = this.checkpoint;
    return memberships
      .filter(
        (membership) =>
          this.isRestorePending(membership.id) && (isOwner(membership) || cursor !== null),
      )
      .map(({ id }) => id);
  }

  listInaccessibleProfileIds(): string[] {
    return this.index
      .listProfileIds()
      .filter((profileId) => !this.hasAccess(profileId) && !this.isRestorePending(profileId));
  }

  removeProfile(profileId: string, time: number): void {
    for (const change of this.outbox.listPendingChanges()) {
      if (change.profileId !== profileId) continue;
      this.outbox.settleChange(change);
      this.checkpoint = addRefusal(this.checkpoint, createRefusal(change, 'not_a_member', time));
    }
    this.checkpoint = redactRefusals(this.checkpoint, profileId);
    this.confirmedRecords.removeProfile(profileId);
    this.index.removeProfile(profileId);
  }

  /** A restored server may lack a record's author, which this phone has yet to report. */
  private keepAuthor(change: Change): Change {
    if (change.enteredBy !== null || !this.isRestorePending(change.profileId)) return change;
    return { ...change, enteredBy: this.confirmedRecords.getChange(change)?.enteredBy ?? null };
  }
}
