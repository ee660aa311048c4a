import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 50;

/** Listens on loopback and returns the port; a `port` of 0 takes a free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, 0);
  await once(server.close(), 'close');
  return port;
}

/** Polls `getValue` until it returns something other than `undefined`. */
export async function waitForValue<Value>(
  description: string,
  getValue: () => Promise<Value | undefined>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value !== undefined) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
