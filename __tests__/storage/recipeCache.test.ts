import { randomUUID } from 'node:crypto';

import { MemoryKeyValueStore } from '@/dev/backend/memoryKeyValueStore';
import { BAKED_APPLES, POTATO_SOUP } from '@/dev/backend/recipeRoutes';
import { readRecipeCache, writeRecipeCache } from '@/storage/recipeCache';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

const largeCollection = Array.from({ length: 5000 }, (_, index) => ({
  ...BAKED_APPLES,
  id: String(index),
  steps: ['林檎を焼く🍎'.repeat(150)],
}));

async function createCache(recipes) {
  const services = {
    keyValueStore: new MemoryKeyValueStore(),
    createUuid: randomUUID,
    getTime: () => 1000,
  };
  await writeRecipeCache(services, recipes);
  return { services, entries: services.keyValueStore.entries };
}

test('5,000 recipes are read back in order', async () => {
  const { services } = await createCache(largeCollection);
  expect(await readRecipeCache(services)).toEqual({ recipes: largeCollection, downloadedAt: 1000 });
});

test('no value of a large collection exceeds the Android limit', async () => {
  const { entries } = await createCache(largeCollection);
  const sizes = [...entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('a new list leaves no page of the previous one', async () => {
  const { services, entries } = await createCache(largeCollection);
  await writeRecipeCache(services, [POTATO_SOUP]);
  expect(entries.size).toBe(2);
});

test('a write that fails midway keeps the previous list and frees its own pages', async () => {
  const { services, entries } = await createCache([POTATO_SOUP]);
  services.keyValueStore.beforeMutation = () => {
    services.keyValueStore.isFull = entries.size > 4;
  };
  await expect(writeRecipeCache(services, largeCollection)).rejects.toThrow();
  expect(await readRecipeCache(services)).toMatchObject({ recipes: [POTATO_SOUP] });
  expect(entries.size).toBe(2);
});

test('a damaged page reads as no cache', async () => {
  const { services, entries } = await createCache([POTATO_SOUP]);
  const [pageKey] = entries.keys();
  entries.set(pageKey, '[{"id":');
  expect(await readRecipeCache(services)).toBeNull();
});
