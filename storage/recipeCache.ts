import { z } from 'zod';

import { MEALS } from '@/constants/nutrients';
import type { Recipe, RecipeMotif } from '@/types/recipes';
import type { DataServices } from '@/types/services';

import { RECIPE_CACHE_PREFIX } from './keys';
import { parseStoredJson, ScopedStore, type StoredEntry } from './scopedStore';

/** At most 750 KB in UTF-8; Android cannot read a value above about 2 MB. */
const MAX_PAGE_LENGTH = 250_000;
const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({ pageKeys: z.array(z.string()), downloadedAt: z.number() });
const pageSchema: z.ZodType<Recipe[]> = z.array(
  z.object({
    id: z.string(),
    credit: z.string(),
    title: z.string(),
    description: z.string(),
    meal: z.enum(MEALS),
    // A newer server can send a motif that this version does not know.
    motif: z.custom<RecipeMotif>((motif) => typeof motif === 'string'),
    minutes: z.number(),
    servings: z.number().positive(),
    ingredients: z.array(z.object({ foodId: z.string(), grams: z.number(), text: z.string() })),
    steps: z.array(z.string()),
  }),
);

type CacheServices = Pick<DataServices, 'keyValueStore' | 'createUuid' | 'getTime'>;

export interface RecipeCache {
  recipes: Recipe[];
  /** Epoch milliseconds. */
  downloadedAt: number;
}

function serializePages(recipes: readonly Recipe[]): string[] {
  const pages: string[][] = [];
  let pageLength = Infinity;
  for (const recipe of recipes) {
    const text = JSON.stringify(recipe);
    if (pageLength + text.length > MAX_PAGE_LENGTH) {
      pages.push([]);
      pageLength = 0;
    }
    pages.at(-1)?.push(text);
    pageLength += text.length;
  }
  return pages.map((texts) => `[${texts.join(',')}]`);
}

/** Null when nothing is cached or any page is missing or damaged. */
export async function readRecipeCache({
  keyValueStore,
}: CacheServices): Promise<RecipeCache | null> {
  const store = new ScopedStore(keyValueStore, RECIPE_CACHE_PREFIX);
  const manifest = parseStoredJson(await store.readValue(MANIFEST_KEY), manifestSchema);
  if (manifest === undefined) return null;
  const pages: Recipe[][] = [];
  for (const key of manifest.pageKeys) {
    const page = parseStoredJson(await store.readValue(key), pageSchema);
    if (page === undefined) return null;
    pages.push(page);
  }
  return { recipes: pages.flat(), downloadedAt: manifest.downloadedAt };
}

/** Pages get new keys and the manifest is written last, so a failure keeps the previous copy. */
export async function writeRecipeCache(
  { keyValueStore, createUuid, getTime }: CacheServices,
  recipes: readonly Recipe[],
): Promise<void> {
  const store = new ScopedStore(keyValueStore, RECIPE_CACHE_PREFIX);
  const previousKeys = (await store.listKeys()).filter((key) => key !== MANIFEST_KEY);
  const entries = serializePages(recipes).map((page): StoredEntry => [createUuid(), page]);
  const pageKeys = entries.map(([key]) => key);
  try {
    await store.writeEntries(entries);
    await store.writeJson(MANIFEST_KEY, { pageKeys, downloadedAt: getTime() });
  } catch (error) {
    await store.removeKeys(pageKeys);
    throw error;
  }
  await store.removeKeys(previousKeys);
}
