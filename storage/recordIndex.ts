import type { EntityName } from '@/types/records';
import type { Change } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import type { RecordAddress } from './changes';
import { EntityIndex } from './entityIndex';
import { readRecordData } from './recordData';

type ProfileIndexes = { [E in EntityName]?: EntityIndex<E> };

/** The records that screens read: confirmed records with the pending writes laid over them. */
export class RecordIndex {
  private readonly profiles = new Map<string, ProfileIndexes>();

  getEntityIndex<E extends EntityName>(profileId: string, entity: E): EntityIndex<E> | undefined {
    return this.profiles.get(profileId)?.[entity];
  }

  /** Every profile of which the phone holds a record or a tombstone. */
  listProfileIds(): string[] {
    return [...this.profiles.keys()];
  }

  /** Shows `change` at `address`. A tombstone or `undefined` removes the record there. */
  showChange<E extends EntityName>(
    { profileId, entity, id }: RecordAddress & { entity: E },
    change: Change | undefined,
  ): void {
    const indexes: { [Name in E]?: EntityIndex<Name> } = this.getProfileIndexes(profileId);
    const index = (indexes[entity] ??= new EntityIndex(entity));
    const data = change?.data && readRecordData(entity, change.data);
    if (!data) return index.deleteRecord(id);
    const { updatedAt, enteredBy } = change;
    const record = { ...data, id, profileId, updatedAt, enteredBy };
    // A write arrives three times: saved, acknowledged and pulled. Only the first should render.
    if (!isJsonEqual(record, index.getRecord(id))) index.setRecord(record);
  }

  removeProfile(profileId: string): void {
    this.profiles.delete(profileId);
  }

  private getProfileIndexes(profileId: string): ProfileIndexes {
    const indexes = this.profiles.get(profileId) ?? {};
    this.profiles.set(profileId, indexes);
    return indexes;
  }
}
