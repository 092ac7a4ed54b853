import { getResponse, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { buildUser, FIXED_TIME } from './fixtures';
import { handlerFactories } from './handlers';
import { API_URL, respondWithError } from './responses';

async function describeRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  const text = await request.clone().text();
  return {
    method: request.method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(request.headers),
    body: text ? JSON.parse(text) : undefined,
  };
}

/** msw parses the URL and the cookies again for each handler that it tries, which is slow. */
function listCandidateHandlers(handlers, { method, url }) {
  return handlers.filter(
    ({ info }) => info.method === method && url.startsWith(info.path.split('/:')[0]),
  );
}

/**
 * The in-memory API: the domains' handlers over `database`, a plain object for one user.
 * `onResponse(request, response)` gets every response, and undefined for a route with no handler.
 */
export function createApiServer({ onResponse }) {
  let handlers = [];
  let responsesByKey = new Map();
  let droppedRoutes = [];

  /** Like the real server, it applies an Idempotency-Key once, and not after its deadline. */
  async function getIdempotentResponse(request) {
    const key = request.headers.get('Idempotency-Key');
    if (responsesByKey.has(key)) {
      return responsesByKey.get(key).clone();
    }
    if (key && Number(request.headers.get('Action-Deadline')) < server.database.now) {
      return respondWithError(409, 'action_expired');
    }
    const response = await getResponse(listCandidateHandlers(handlers, request), request);
    if (key && response?.ok) {
      responsesByKey.set(key, response.clone());
    }
    return response;
  }

  async function handleRequest({ request }) {
    const { database, requests, isReachable } = server;
    const description = await describeRequest(request);
    requests.push(description);
    if (!isReachable) {
      return HttpResponse.error();
    }
    const response = await getIdempotentResponse(request);
    const droppedRoute = droppedRoutes.find(
      ({ method, path }) => method === description.method && path === description.path,
    );
    if (droppedRoute) {
      droppedRoutes = droppedRoutes.filter((route) => route !== droppedRoute);
      server.isReachable = !droppedRoute.staysUnreachable;
      return HttpResponse.error();
    }
    if (response?.type === 'error') {
      return response;
    }
    await onResponse(description, response?.clone());
    response?.headers.set('Server-Time', String(database.now));
    return response ?? HttpResponse.error();
  }

  const interceptor = setupServer(http.all('*', handleRequest));

  const server = {
    database: null,
    /** Every request so far, as `{method, path, query, headers, body}`. */
    requests: [],
    /** While false, every request fails with no response. */
    isReachable: true,

    listen: () => interceptor.listen(),
    close: () => interceptor.close(),

    reset() {
      const database = {
        now: FIXED_TIME,
        token: 'session-token',
        user: buildUser(),
        passes: [],
        redemptions: [],
      };
      Object.assign(server, { database, requests: [], isReachable: true });
      responsesByKey = new Map();
      droppedRoutes = [];
      handlers = handlerFactories.flatMap((createHandlers) => createHandlers(database));
    },

    /** Overrides a route until the next reset. `options` are msw's, such as `{once: true}`. */
    override(method, path, resolver, options) {
      handlers.unshift(http[method.toLowerCase()](`${API_URL}${path}`, resolver, options));
    },

    /**
     * Applies the next request to `path` and loses its response. With `staysUnreachable`, later
     * requests fail too, until `isReachable` is set again.
     */
    dropNextResponse(method, path, { staysUnreachable = false } = {}) {
      droppedRoutes.push({ method, path, staysUnreachable });
    },

    listRequests: (method, path) =>
      server.requests.filter((request) => request.method === method && request.path === path),
  };
  return server;
}
