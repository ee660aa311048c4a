import type {
  Change,
  Conflict,
  Edit,
  Membership,
  PullResponse,
  RecordAddress,
  User,
  WriteResult,
} from '@/types/sync';

import { type Checkpoint, EMPTY_CHECKPOINT } from './checkpoint';
import { ConfirmedRecords } from './confirmedRecords';
import { addConflictNotice, listUserConflicts } from './conflictNotices';
import { createOwnerMembership, membershipSchema } from './memberships';
import { isDuplicateCreation, mergeEdit } from './mergeEdit';
import type { Outbox } from './outbox';
import { RecordIndex } from './recordIndex';

/** One user's data in memory, and the rules that merge the server's answers into it. */
export class Replica {
  readonly confirmedRecords = new ConfirmedRecords();
  readonly index = new RecordIndex();
  checkpoint: Checkpoint = EMPTY_CHECKPOINT;
  private readonly mergeResults = new WeakMap<Edit, { current?: Change; change: Change }>();

  constructor(
    readonly user: User,
    readonly outbox: Outbox,
    private readonly getTime: () => number,
  ) {}

  getServerTime(): number {
    return Math.max(0, Math.round(this.getTime() + this.checkpoint.clockOffset));
  }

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

  /** Merges again only if `current` is another version than the last time. */
  mergeEdit(current: Change | undefined, edit: Edit): Change {
    const cached = this.mergeResults.get(edit);
    if (cached && cached.current === current) return cached.change;
    const change = mergeEdit(current, edit, this.getServerTime());
    this.mergeResults.set(edit, { current, change });
    return change;
  }

  /** The confirmed version with the pending edits merged into it. */
  getVisibleChange(address: RecordAddress): Change | undefined {
    let change = this.confirmedRecords.getChange(address);
    for (const edit of this.outbox.listRecordEdits(address)) {
      change = this.mergeEdit(change, edit);
    }
    return change;
  }

  refreshIndex(addresses: Iterable<RecordAddress>): void {
    for (const address of addresses) {
      const change = this.getVisibleChange(address);
      this.index.showChange(address, change);
      if (!change?.history || this.outbox.listRecordEdits(address).length === 0) continue;
      // A pending edit that loses is reported at once. One that wins may yet be refused.
      this.addNotices(change, ({ lostBy }) => lostBy === this.user.id);
    }
  }

  updateCheckpoint(fields: Partial<Checkpoint>): void {
    this.checkpoint = { ...this.checkpoint, ...fields };
  }

  confirmChange(change: Change): void {
    this.confirmedRecords.setChange(change);
    this.addNotices(change);
    this.refreshIndex([change]);
  }

  /** A stale edit stays pending, and the next push merges it into the server's version. */
  settleEdit(edit: Edit, sentChange: Change, result: WriteResult): void {
    if (result.outcome === 'applied') {
      // A profile that was just uploaded stays accessible until a pull lists it.
      if (edit.createsProfile) this.updateCheckpoint({ memberships: this.listMemberships() });
      this.outbox.removeEdit(edit.editId);
      return this.confirmChange(sentChange);
    }
    if (result.outcome === 'refused') {
      if (isDuplicateCreation(result.record, edit)) this.outbox.removeEdit(edit.editId);
      else this.outbox.setRefusalCode(edit, result.code);
    }
    if (result.record) this.confirmChange(result.record);
    else this.refreshIndex([edit]);
  }

  mergePage(page: PullResponse): void {
    const { epoch, cursor, hasMore, changes, profiles, serverTime } = page;
    const time = this.getTime();
    const { downloads, lastPulledAt, isCursorFromFormat1 } = this.checkpoint;
    // A profile that the phone already holds stays complete while it is fetched again.
    const incompleteIds = profiles
      .map(({ id }) => id)
      .filter((id) => id in downloads || !this.hasAccess(id));
    this.updateCheckpoint({
      epoch,
      cursor,
      clockOffset: serverTime - time,
      lastPulledAt: hasMore ? lastPulledAt : time,
      isCursorFromFormat1: isCursorFromFormat1 && hasMore,
      memberships: profiles.map((profile) => membershipSchema.parse(profile)),
      downloads: Object.fromEntries(incompleteIds.map((id) => [id, null])),
    });
    for (const change of changes) this.confirmChange(change);
    this.updateCheckpoint({
      downloads: Object.fromEntries(
        page.downloads
          .filter(({ profileId }) => incompleteIds.includes(profileId))
          .map(({ profileId, completeFrom }) => [profileId, completeFrom]),
      ),
    });
  }

  /** The user's unsent entries are their own work, and stay as refusals. */
  removeProfile(profileId: string): void {
    for (const edit of [...this.outbox.getPendingEdits()]) {
      if (edit.profileId === profileId) this.outbox.setRefusalCode(edit, 'not_a_member');
    }
    const { conflictNotices } = this.checkpoint;
    this.updateCheckpoint({
      conflictNotices: conflictNotices.filter(({ address }) => address.profileId !== profileId),
    });
    this.confirmedRecords.removeProfile(profileId);
    this.index.removeProfile(profileId);
  }

  private addNotices(change: Change, isDue: (conflict: Conflict) => boolean = () => true): void {
    for (const conflict of listUserConflicts(change, this.user.id).filter(isDue)) {
      this.checkpoint = addConflictNotice(this.checkpoint, change, conflict, this.getServerTime());
    }
  }
}
