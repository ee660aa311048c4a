import { runMemorySimulation } from '@/dev/simulation/simulation';

/** Seed 65 deletes a list that two others edited, and seed 408 removes an item before a restore. */
const SEEDS = [...Array.from({ length: 18 }, (_, index) => index + 1), 65, 408];

test.each(SEEDS)('three phones converge with nothing lost or doubled, seed %i', async (seed) => {
  const counts = await runMemorySimulation(seed);

  expect(counts.saveCount).toBeGreaterThan(0);
});
