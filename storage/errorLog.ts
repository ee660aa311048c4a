import { z } from 'zod';

import type { DataServices } from '@/types/services';

import { ERROR_LOG_KEY } from './keys';
import { SerialQueue } from './serialQueue';

const MAX_ENTRY_COUNT = 30;
const MAX_FRAME_COUNT = 12;
const STACK_FRAME_PATTERN = /^\s+at /;

const entrySchema = z.object({
  time: z.number(),
  source: z.enum(['startup', 'render', 'save', 'request', 'sync', 'reminders', 'uncaught']),
  name: z.string(),
  frames: z.array(z.string()),
  count: z.number(),
});

/** It has no message, since a message can quote a record. */
export type ErrorLogEntry = z.infer<typeof entrySchema>;

type ErrorLogServices = Pick<DataServices, 'keyValueStore' | 'getTime'>;

const queue = new SerialQueue();

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.trim());
}

/** Oldest first. An unreadable log is empty. */
export async function readErrorLog({ keyValueStore }: ErrorLogServices): Promise<ErrorLogEntry[]> {
  try {
    return z
      .array(entrySchema)
      .parse(JSON.parse((await keyValueStore.getItem(ERROR_LOG_KEY)) ?? '[]'));
  } catch {
    return [];
  }
}

/** Keeps an unexpected error on the phone, and counts its repeats. It never rejects. */
export function recordError(
  services: ErrorLogServices,
  source: ErrorLogEntry['source'],
  error: unknown,
): Promise<void> {
  const name = error instanceof Error ? error.name : typeof error;
  const frames = error instanceof Error ? listStackFrames(error) : [];
  const isRepeat = (entry: ErrorLogEntry): boolean =>
    entry.source === source && entry.name === name && entry.frames[0] === frames[0];

  return queue.runTask(async () => {
    const entries = await readErrorLog(services);
    const count = (entries.find(isRepeat)?.count ?? 0) + 1;
    const nextEntries = [
      ...entries.filter((entry) => !isRepeat(entry)),
      { time: services.getTime(), source, name, frames, count },
    ];
    const json = JSON.stringify(nextEntries.slice(-MAX_ENTRY_COUNT));
    // A full store is one of the errors that this records, and there is nowhere else to report it.
    await services.keyValueStore.setItem(ERROR_LOG_KEY, json).catch(() => {});
  });
}

export function clearErrorLog({ keyValueStore }: ErrorLogServices): Promise<void> {
  return queue.runTask(() => keyValueStore.removeItem(ERROR_LOG_KEY));
}
