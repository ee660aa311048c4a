import { expect, test } from '@playwright/test';

import { connectToStack } from '@/dev/backend/testServer';
import { runSimulation } from '@/dev/simulation/simulation';

import { getTestUrls } from './support/testUrls';

for (const seed of [1, 2]) {
  test(`three simulated phones converge against the server, seed ${seed}`, async () => {
    const counts = await runSimulation(seed, {
      server: connectToStack(getTestUrls()),
      getTime: Date.now,
    });

    expect(counts.saveCount).toBeGreaterThan(0);
  });
}
