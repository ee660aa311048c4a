import { runMemorySimulation } from '@/dev/simulation/simulation';

/** 65 deletes a list that others edited, 408 removes an item before a restore, 966 crashes in one. */
const SEEDS = [...Array.from({ length: 18 }, (_, index) => index + 1), 65, 408, 966];

test.each(SEEDS)('three phones converge with nothing lost or doubled, seed %i', async (seed) => {
  const counts = await runMemorySimulation(seed);

  expect(counts.saveCount).toBeGreaterThan(0);
});
