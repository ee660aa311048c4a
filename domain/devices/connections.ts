import { z } from 'zod';

import type { DailyAggregate } from '@/types/deviceSource';
import type { EntityData } from '@/types/records';

export type ConnectionKind = EntityData['device_sample']['source'];

export const CONNECTION_KINDS = [
  'health_store',
  'tracker',
] as const satisfies readonly ConnectionKind[];

const connectionSchema = z.object({
  /** The only profile that the connection writes to, whichever one is active. */
  profileId: z.string(),
  tracker: z.object({ id: z.string(), name: z.string() }).nullable(),
  lastPulledAt: z.number(),
});

export const connectionStateSchema = z.object({
  connection: connectionSchema.nullable(),
  /** The connection that the user turned off. Turning it on again keeps its pull schedule. */
  endedConnection: connectionSchema.optional(),
  /** Why the last attempt to connect or pull gave no data. */
  problem: z.enum(['denied', 'unavailable', 'empty', 'failed']).nullable(),
});

export type ConnectionState = z.infer<typeof connectionStateSchema>;
export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionTarget = Omit<Connection, 'lastPulledAt'>;
export type ConnectionProblem = NonNullable<ConnectionState['problem']>;

export const DISCONNECTED: ConnectionState = { connection: null, problem: null };

export function createPulledState(
  target: ConnectionTarget,
  lastPulledAt: number,
  aggregates: readonly DailyAggregate[],
): ConnectionState {
  return {
    connection: { ...target, lastPulledAt },
    problem: aggregates.length === 0 ? 'empty' : null,
  };
}
