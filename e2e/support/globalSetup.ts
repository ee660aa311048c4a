import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_PORTS } from '@/dev/ports';
import { createDevEnvironment, DEV_STACK_URLS } from '@/dev/stack/devStack';
import { listenOnLoopback, LOOPBACK_HOST } from '@/dev/stack/network';
import { REPOSITORY_ROOT } from '@/dev/stack/serverProcess';
import { startTestStack } from '@/dev/stack/testStack';

import { publishTestUrls } from './testUrls';

const WEB_BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Serves the dev entry's web build against a throwaway stack, or reuses `npm run dev`. */
export default async function setUpTests() {
  if (process.env.USE_DEV_STACK) {
    publishTestUrls({
      ...DEV_STACK_URLS,
      appUrl: `http://localhost:${DEV_PORTS.expo}`,
      serverEnvironment: createDevEnvironment(),
    });
    return undefined;
  }

  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  const webServer = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true }));
  const appUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(webServer, 0)}`;
  const { apiUrl, inboxUrl, environment, stop } = await startTestStack();
  publishTestUrls({ apiUrl, inboxUrl, appUrl, serverEnvironment: environment });

  return async () => {
    webServer.close();
    await stop();
  };
}
