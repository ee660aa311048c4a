import type { ServerEnvironment } from '@/dev/stack/serverProcess';
import type { StackUrls } from '@/dev/stack/testStack';

interface TestUrls extends StackUrls {
  appUrl: string;
  /** For a further API process or a CLI command on the same database. */
  serverEnvironment: ServerEnvironment;
}

// The global setup and the test workers are separate processes.
export function publishTestUrls(urls: TestUrls) {
  process.env.TEST_URLS = JSON.stringify(urls);
}

export function getTestUrls(): TestUrls {
  return JSON.parse(process.env.TEST_URLS ?? '{}');
}
