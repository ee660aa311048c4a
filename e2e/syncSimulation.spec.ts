import { expect, test } from '@playwright/test';

import { connectToStack } from '@/dev/backend/testServer';
import { createStackBackups } from '@/dev/simulation/backups';
import { runSimulation } from '@/dev/simulation/simulation';
import { startTestStack, type TestStack } from '@/dev/stack/testStack';

// The simulation restores backups, which would undo the other tests' writes on a shared server.
let stack: TestStack;

test.beforeAll(async () => {
  stack = await startTestStack();
});

test.afterAll(() => stack.stop());

for (const seed of [1, 2]) {
  test(`three simulated phones converge against the server, seed ${seed}`, async () => {
    const counts = await runSimulation(seed, {
      server: connectToStack(stack),
      getTime: Date.now,
      backups: createStackBackups(stack),
    });

    expect(counts.saveCount).toBeGreaterThan(0);
  });
}
