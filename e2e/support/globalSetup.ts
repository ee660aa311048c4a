import { DEV_PORTS } from '@/dev/ports';
import { createDevEnvironment, DEV_STACK_URLS } from '@/dev/stack/devStack';

import { publishTestUrls } from './testUrls';
import { startWebStack } from './webStack';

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

  const { apiUrl, inboxUrl, appUrl, environment, stop } = await startWebStack();
  publishTestUrls({ apiUrl, inboxUrl, appUrl, serverEnvironment: environment });
  return stop;
}
