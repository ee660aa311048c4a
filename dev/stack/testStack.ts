import { randomBytes } from 'node:crypto';

import { checkDatabaseServer, nameThrowawayDatabase } from './database';
import { startMailInbox } from './mailInbox';
import {
  checkVirtualEnvironment,
  createServerEnvironment,
  runServerCommand,
  type ServerEnvironment,
  spawnWorker,
  startApiProcess,
  stopProcess,
} from './serverProcess';

export interface StackUrls {
  apiUrl: string;
  inboxUrl: string;
}

export interface TestStack extends StackUrls {
  databaseUrl: string;
  /** For further API processes and CLI commands on the same database. */
  environment: ServerEnvironment;
  stop(): Promise<void>;
}

/** Starts an API, a worker and a mail inbox on free loopback ports, over a throwaway database. */
export async function startTestStack(): Promise<TestStack> {
  checkVirtualEnvironment();
  await checkDatabaseServer();
  const database = nameThrowawayDatabase();
  const inbox = await startMailInbox();
  const environment = createServerEnvironment({
    databaseUrl: database.url,
    signingKey: randomBytes(32).toString('hex'),
    smtpPort: inbox.smtpPort,
  });
  await runServerCommand(['prepare-database'], environment);
  const worker = spawnWorker(environment);
  const api = await startApiProcess(environment);

  return {
    apiUrl: api.url,
    inboxUrl: inbox.url,
    databaseUrl: database.url,
    environment,
    async stop() {
      await Promise.all([stopProcess(api.childProcess), stopProcess(worker)]);
      inbox.stop();
      await database.drop();
    },
  };
}
