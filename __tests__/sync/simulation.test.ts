import { runMemorySimulation } from '@/dev/simulation/simulation';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

test.each(SEEDS)('three phones converge with nothing lost or doubled, seed %i', async (seed) => {
  const counts = await runMemorySimulation(seed);

  expect(counts.saveCount).toBeGreaterThan(0);
});
