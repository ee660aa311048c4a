import type { paths } from '@/types/apiSchema';
import type { User } from '@/types/sync';

import { BackendError } from './errors';
import type { BackendState } from './state';

export { BackendError };

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface RouteContext {
  state: BackendState;
  token: string | null;
  query: Record<string, string | undefined>;
  responseHeaders: Record<string, string>;
}

export interface RouteRequest<Operation> extends RouteContext {
  user: User;
  body: Operation extends { requestBody: infer Body } ? JsonBody<Body> : undefined;
  path: Operation extends { parameters: { path: infer Parameters } } ? Parameters : undefined;
}

export interface Route {
  method: string;
  pattern: RegExp;
  handleRequest(context: RouteContext, body: unknown, path: unknown): unknown;
}

/** A route that needs no session. Its request and response are typed by the generated schema. */
export function definePublicRoute<M extends Method, Path extends keyof paths>(
  method: M,
  path: Path,
  handler: (request: Omit<RouteRequest<paths[Path][M]>, 'user'>) => ResponseBody<paths[Path][M]>,
): Route {
  return {
    method: method.toUpperCase(),
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    handleRequest: (context, body, pathParameters) =>
      handler({ ...context, body, path: pathParameters } as RouteRequest<paths[Path][M]>),
  };
}

/** A route that answers 401 without a session. Throw `BackendError` to refuse a request. */
export function defineRoute<M extends Method, Path extends keyof paths>(
  method: M,
  path: Path,
  handler: (request: RouteRequest<paths[Path][M]>) => ResponseBody<paths[Path][M]>,
): Route {
  return definePublicRoute(method, path, (request) => {
    const user = request.state.findSessionUser(request.token);
    if (user) return handler({ ...request, user });
    const isRevoked = request.state.tables.revokedTokens.includes(request.token ?? '');
    throw new BackendError(401, isRevoked ? 'session_revoked' : 'unauthenticated');
  });
}
