/**
 * Exports the iOS and Android bundles, and fails if either contains a tooling module or if the
 * third-party notices are out of date. With `--update-notices`, rewrites the notices instead.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createNotices } from './thirdPartyNotices';

const NOTICES_PATH = 'assets/thirdPartyNotices.json';
const OUTPUT_DIRECTORY = '.cache/production-bundle';
const PLATFORMS = ['ios', 'android'];
const TOOLING_MODULE_PATTERN = /^\/?(dev|scripts|benchmarks|e2e|__tests__)\//;

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// Hermes source maps omit JSON modules, hence --no-bytecode.
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.some((module) => /^\/?AppRoot\.tsx$/.test(module))) {
    throw new Error(`The ${platform} source map does not list AppRoot.tsx by its relative path.`);
  }
  const toolingModules = modules.filter((module) => TOOLING_MODULE_PATTERN.test(module));
  if (toolingModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingModules.join(', ')}.`);
  }
  console.log(`${platform}: ${modules.length} modules, none from the tooling`);
}

const notices = `${JSON.stringify(createNotices(PLATFORMS.flatMap(listBundledModules)), null, 1)}\n`;
if (process.argv.includes('--update-notices')) {
  writeFileSync(NOTICES_PATH, notices);
} else if (readFileSync(NOTICES_PATH, 'utf8') !== notices) {
  throw new Error(`${NOTICES_PATH} is out of date. Run \`npm run notices\`.`);
}
