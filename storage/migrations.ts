import type { KeyValueStore } from '@/types/services';

import { getVersionPrefix } from './keys';
import { migrateToFormat2 } from './migrateToFormat2';
import { ScopedStore, type StoredEntry } from './scopedStore';

const FORMAT_VERSION_KEY = 'formatVersion';
/** Exists from before a switch of the version until the old copy is removed. */
const UPGRADE_MARKER_KEY = 'isUpgrading';

/** Converts every entry of one format version to the entries of the next. */
export type Migration = (entries: StoredEntry[]) => StoredEntry[];

/** The migration at index N upgrades format version N + 1. */
const MIGRATIONS: readonly Migration[] = [migrateToFormat2];

/**
 * Upgrades the stored format and returns the scope of the current version. A migration writes a
 * copy and then switches the version key, so a failure at any point leaves the old data intact.
 */
export async function openStorage(
  keyValueStore: KeyValueStore,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<ScopedStore> {
  const root = new ScopedStore(keyValueStore);
  const currentVersion = migrations.length + 1;
  const storedVersion = Number((await root.readValue(FORMAT_VERSION_KEY)) ?? 1);
  if (!(storedVersion >= 1 && storedVersion <= currentVersion)) {
    throw new Error(`Stored format version ${storedVersion} is not in 1..${currentVersion}.`);
  }

  const scope = root.createScope(getVersionPrefix(currentVersion));
  if (storedVersion === currentVersion && !(await root.readValue(UPGRADE_MARKER_KEY))) return scope;

  for (const [index, migrate] of migrations.entries()) {
    const version = index + 1;
    const source = root.createScope(getVersionPrefix(version));
    if (version >= storedVersion) {
      const destination = root.createScope(getVersionPrefix(version + 1));
      const migratedEntries = migrate(await source.readEntries(await source.listKeys()));
      // An interrupted attempt may have left a partial copy.
      await destination.removeKeys(await destination.listKeys());
      await destination.writeEntries(migratedEntries);
      await root.writeJson(UPGRADE_MARKER_KEY, true);
      await root.writeJson(FORMAT_VERSION_KEY, version + 1);
    }
    // Also for an earlier upgrade, in case a crash came between its switch and this removal.
    await source.removeKeys(await source.listKeys());
  }
  await root.removeKeys([UPGRADE_MARKER_KEY]);
  return scope;
}
