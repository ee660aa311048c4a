import type { LocalDate } from '@/types/dates';
import type { EntityName, RecordMetadata } from '@/types/records';
import type { Change, RecordAddress } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { findRecordDate, getRecordKey } from './changes';
import { EntityIndex, NO_RECORDS } from './entityIndex';
import { readRecordData, readWithFallbacks } from './recordData';
import { findLastChange, listRevisions } from './recordHistory';

type ProfileIndexes = { [E in EntityName]?: EntityIndex<E> };

/** A record that only a newer release can read. */
export interface UnreadableRecord extends RecordAddress {
  date: LocalDate | undefined;
  /** False if it is shown with fallbacks. */
  isHidden: boolean;
}

function getMetadata(change: Change): RecordMetadata {
  const { id, profileId, updatedAt, enteredBy } = change;
  const revision = findLastChange(change);
  const lastChange = revision && { userId: revision.userId, madeAt: revision.madeAt };
  const metadata = { id, profileId, updatedAt, enteredBy };
  if (!lastChange) return metadata;
  return { ...metadata, lastChange, firstSavedAt: listRevisions(change)[0]?.madeAt };
}

/** The records that screens read: confirmed records with the pending edits merged into them. */
export class RecordIndex {
  private readonly profiles = new Map<string, ProfileIndexes>();
  private readonly unreadableRecords = new Map<string, UnreadableRecord>();
  private unreadableList: readonly UnreadableRecord[] | undefined = NO_RECORDS;

  getEntityIndex<E extends EntityName>(profileId: string, entity: E): EntityIndex<E> | undefined {
    return this.profiles.get(profileId)?.[entity];
  }

  /** Every profile of which the phone holds a record or a tombstone. */
  listProfileIds(): string[] {
    return [...this.profiles.keys()];
  }

  /** Of all profiles. The list keeps its identity until it changes. */
  listUnreadableRecords(): readonly UnreadableRecord[] {
    return (this.unreadableList ??= [...this.unreadableRecords.values()]);
  }

  /** Shows `change` at `address`. A tombstone or `undefined` removes the record there. */
  showChange<E extends EntityName>(
    address: RecordAddress & { entity: E },
    change: Change | undefined,
  ): void {
    const { profileId, entity, id } = address;
    const indexes: { [Name in E]?: EntityIndex<Name> } = this.getProfileIndexes(profileId);
    const index = (indexes[entity] ??= new EntityIndex(entity));
    if (change && !change.data) index.tombstoneIds.add(id);
    else index.tombstoneIds.delete(id);
    let data = change?.data && readRecordData(entity, change.data);
    if (change?.data && !data) {
      const partialData = readWithFallbacks(entity, change.data);
      data = partialData && { ...partialData, needsUpdate: true };
      const date = findRecordDate(entity, change.data);
      this.unreadableRecords.set(getRecordKey(address), {
        profileId,
        entity,
        id,
        date,
        isHidden: !data,
      });
      this.unreadableList = undefined;
    } else if (this.unreadableRecords.size > 0) {
      this.forgetUnreadableRecord(address);
    }
    if (!change || !data) return index.deleteRecord(id);
    // `data` is the schema's copy.
    const record = Object.assign(data, getMetadata(change));
    // A write arrives twice, saved and acknowledged. Only the first should render.
    if (!isJsonEqual(record, index.getRecord(id))) index.setRecord(record);
  }

  removeProfile(profileId: string): void {
    this.profiles.delete(profileId);
    for (const record of this.listUnreadableRecords()) {
      if (record.profileId === profileId) this.forgetUnreadableRecord(record);
    }
  }

  private forgetUnreadableRecord(address: RecordAddress): void {
    if (this.unreadableRecords.delete(getRecordKey(address))) this.unreadableList = undefined;
  }

  private getProfileIndexes(profileId: string): ProfileIndexes {
    const indexes = this.profiles.get(profileId) ?? {};
    this.profiles.set(profileId, indexes);
    return indexes;
  }
}
