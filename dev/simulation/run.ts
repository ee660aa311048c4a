/** `npm run sync:simulate -- [--seeds 1000] [--first-seed 1] [--real-server]` */
import { parseArgs } from 'node:util';

import { connectToStack } from '../backend/testServer';
import { startTestStack } from '../stack/testStack';
import { createStackBackups } from './backups';
import {
  createCounts,
  runMemorySimulation,
  runSimulation,
  type SimulationCounts,
} from './simulation';

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`--${optionName} must be a positive integer, not "${text}".`);
  return Number(text);
}

async function runSeeds(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      seeds: { type: 'string', default: '1000' },
      'first-seed': { type: 'string', default: '1' },
      'real-server': { type: 'boolean', default: false },
    },
  });
  const seedCount = parsePositiveInteger('seeds', options.seeds);
  const firstSeed = parsePositiveInteger('first-seed', options['first-seed']);
  const stack = options['real-server'] ? await startTestStack() : undefined;
  const totals = createCounts();

  try {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
      const run = stack
        ? runSimulation(seed, {
            server: connectToStack(stack),
            getTime: Date.now,
            backups: createStackBackups(stack),
          })
        : runMemorySimulation(seed);
      const counts = await run.catch((cause: unknown) => {
        throw new Error(`Seed ${seed} failed.`, { cause });
      });
      for (const name of Object.keys(totals) as (keyof SimulationCounts)[])
        totals[name] += counts[name];
    }
    console.log(`${seedCount} seeds converged.`, totals);
  } finally {
    await stack?.stop();
  }
}

void runSeeds();
