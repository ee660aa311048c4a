import { randomUUID } from 'node:crypto';

import type { Socket, SocketListener } from '@/types/services';

import { endRestoredAccess } from './restoreRoutes';
import { ROUTES } from './routes';
import { BackendError, type Route } from './routing';
import { BackendState } from './state';

interface Connection {
  listener: SocketListener;
  userId: string | null;
}

/** Socket events are never synchronous. A microtask also runs under fake timers. */
function deliverEvent(deliver: () => void): void {
  void Promise.resolve().then(deliver);
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

/** The API in memory, for Jest: a `fetch` and a socket. Contract tests keep it like the server. */
export class MemoryBackend {
  readonly apiUrl = 'http://backend.test';
  readonly state: BackendState;
  private readonly connections = new Set<Connection>();
  private routes = ROUTES;

  constructor(getTime: () => number = () => Date.now()) {
    this.state = new BackendState(getTime, (userId, profileId) => {
      for (const connection of this.connections) {
        if (connection.userId === userId)
          this.sendMessage(connection, { type: 'changed', profileId });
      }
    });
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const { pathname, searchParams } = new URL(request.url);
    const text = await request.text();
    const route = this.routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(pathname),
    );
    try {
      if (!route) throw new BackendError(404, 'not_found');
      const context = {
        state: this.state,
        token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
        query: Object.fromEntries(searchParams),
        responseHeaders: {},
      };
      const body = route.handleRequest(
        context,
        text ? JSON.parse(text) : undefined,
        route.pattern.exec(decodeURIComponent(pathname))?.groups,
      );
      return body === undefined
        ? new Response(null, { status: 204, headers: context.responseHeaders })
        : createJsonResponse(200, body);
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      return createJsonResponse(error.status, {
        code: error.code,
        message: error.message,
        fields: {},
      });
    }
  };

  readonly openSocket = (_url: string, listener: SocketListener): Socket => {
    const connection: Connection = { listener, userId: null };
    const close = (): void => {
      if (this.connections.delete(connection)) deliverEvent(() => listener.onClose());
    };
    this.connections.add(connection);
    deliverEvent(() => this.connections.has(connection) && listener.onOpen());
    return {
      close,
      send: (message) => {
        connection.userId = this.state.findSessionUser(JSON.parse(message).token)?.id ?? null;
        if (connection.userId) this.sendMessage(connection, { type: 'ready' });
        else close();
      },
    };
  };

  /** Puts `route` in front of the standard one, to make a single test's request fail or differ. */
  overrideRoute(route: Route): void {
    this.routes = [route, ...this.routes];
  }

  /** The code of the latest sign-in email to `email`. */
  getSignInCode(email: string): string {
    const challenges = Object.values(this.state.tables.challenges);
    const challenge = challenges
      .filter((candidate) => candidate.email === email.trim().toLowerCase())
      .at(-1);
    if (!challenge) throw new Error(`No sign-in code was sent to ${email}.`);
    return challenge.code;
  }

  createBackup(): string {
    return JSON.stringify(this.state.tables);
  }

  /** Restores the tables and rotates the epoch, as an operator does. */
  restoreBackup(backup: string): void {
    this.state.tables = JSON.parse(backup);
    this.state.epoch = randomUUID();
    endRestoredAccess(this.state);
  }

  private sendMessage(connection: Connection, message: object): void {
    deliverEvent(
      () =>
        this.connections.has(connection) && connection.listener.onMessage(JSON.stringify(message)),
    );
  }
}
