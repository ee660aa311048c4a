import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { listenOnLoopback, LOOPBACK_HOST } from '@/dev/stack/network';
import { REPOSITORY_ROOT } from '@/dev/stack/serverProcess';
import { startTestStack, type TestStack } from '@/dev/stack/testStack';

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
const WEB_BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

export interface WebStack extends TestStack {
  appUrl: string;
}

/** Exports the dev entry's production web build and serves it beside a throwaway stack. */
export async function startWebStack(): Promise<WebStack> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    // Standard output is kept for the benchmark table.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const webServer = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true }));
  const appUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(webServer, 0)}`;
  const stack = await startTestStack();

  return {
    ...stack,
    appUrl,
    stop() {
      webServer.close();
      return stack.stop();
    },
  };
}
