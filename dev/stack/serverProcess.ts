import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST, waitForValue } from './network';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** At its default level the server logs every request. */
const QUIET_LOG_ARGUMENTS = ['--log-level', 'warning'];

export type ServerEnvironment = Record<string, string>;

export function checkVirtualEnvironment(): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
}

export function createServerEnvironment(settings: {
  databaseUrl: string;
  signingKey: string;
  smtpPort: number;
}): ServerEnvironment {
  return {
    DATABASE_URL: settings.databaseUrl,
    SIGNING_KEY: settings.signingKey,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(settings.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'aminote@example.com',
    CORS_ORIGINS: '*',
    // Tests and the seed sign in hundreds of users from one address.
    SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '100000',
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '1000',
    INVITE_FAILURES_PER_CLIENT_PER_HOUR: '100000',
    // Benchmarks upload years of history in seconds.
    WRITE_BYTES_PER_ACCOUNT_PER_MINUTE: '1000000000',
  };
}

/** Starts `python -m aminote` with `commandArguments`; only its errors are shown. */
function spawnServerCommand(
  commandArguments: string[],
  environment: ServerEnvironment,
): ChildProcess {
  return spawn(PYTHON_PATH, ['-m', 'aminote', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function spawnApi(environment: ServerEnvironment, host: string, port: number): ChildProcess {
  return spawnServerCommand(
    ['serve', '--host', host, '--port', String(port), ...QUIET_LOG_ARGUMENTS],
    environment,
  );
}

export function spawnWorker(environment: ServerEnvironment): ChildProcess {
  return spawnServerCommand(['worker', ...QUIET_LOG_ARGUMENTS], environment);
}

export async function runServerCommand(
  commandArguments: string[],
  environment: ServerEnvironment,
): Promise<void> {
  const [exitCode] = await once(spawnServerCommand(commandArguments, environment), 'exit');
  if (exitCode !== 0) {
    throw new Error(`aminote ${commandArguments.join(' ')} exited with code ${exitCode}.`);
  }
}

export async function stopProcess(
  childProcess: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (childProcess.kill(signal)) await once(childProcess, 'exit');
}

export interface ApiProcess {
  url: string;
  port: number;
  childProcess: ChildProcess;
}

/** Resolves once the API answers on loopback. */
export async function startApiProcess(
  environment: ServerEnvironment,
  requestedPort?: number,
): Promise<ApiProcess> {
  const port = requestedPort ?? (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const childProcess = spawnApi(environment, LOOPBACK_HOST, port);
  await waitForValue(`the API at ${url}`, () => fetch(`${url}/health`).catch(() => undefined));
  return { url, port, childProcess };
}
