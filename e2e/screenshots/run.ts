/** `npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]` */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]');
  process.exit(2);
}

const { status } = spawnSync(
  'npx',
  [
    'playwright',
    'test',
    '--config',
    path.join(__dirname, 'playwright.config.ts'),
    ...playwrightArguments,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
