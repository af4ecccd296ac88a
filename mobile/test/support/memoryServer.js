import { AxiosError } from 'axios';
import { match } from 'path-to-regexp';

import { NOW, users } from '../fixtures/accounts';
import { routes as fixtureRoutes } from './fixtures';

class Refusal {
  constructor(status, code, message, more) {
    this.status = status;
    this.data = { code, message, ...more };
  }
}

function paramsIn(route, { method, url }) {
  const [routeMethod, pattern] = route.split(' ');

  return routeMethod === method && match(pattern)(url).params;
}

/** Answers the app's requests from fixtures. It knows no business rule. */
export function createMemoryServer(ownRoutes = {}) {
  const handlers = [
    ...Object.entries(ownRoutes),
    ...Object.entries(fixtureRoutes),
  ];
  const requests = [];

  /** A fixed path wins over a pattern, and a test's own route over a fixture. */
  function handlerFor(request) {
    const [found] = handlers
      .map(([route, handler]) => ({
        handler,
        params: paramsIn(route, request),
      }))
      .filter(({ params }) => params)
      .sort(
        (a, b) => Object.keys(a.params).length - Object.keys(b.params).length,
      );

    return found;
  }

  function answer(request) {
    const found = handlerFor(request);
    const refuse = (...reason) => new Refusal(...reason);

    requests.push(request);

    if (found)
      return found.handler({ ...request, params: found.params, refuse });

    console.error(`No fixture answers ${request.method} ${request.url}`);

    return refuse(404, 'not_found', 'Not found');
  }

  const server = {
    isReachable: true,
    now: NOW,

    /** Replaces the answers to some routes. */
    use: (routes) => handlers.unshift(...Object.entries(routes)),

    /** The requests that reached a route, oldest first. */
    received: (route) => requests.filter((request) => paramsIn(route, request)),

    async transport(config) {
      const { headers, data } = config;
      const noAnswer = new AxiosError(
        'Network Error',
        AxiosError.ERR_NETWORK,
        config,
      );

      if (!server.isReachable) throw noAnswer;

      const result = await answer({
        method: config.method.toUpperCase(),
        url: config.url,
        query: config.params ?? {},
        body: typeof data === 'string' ? JSON.parse(data) : data,
        key: headers.get('Idempotency-Key'),
        me: users[headers.get('Authorization')?.replace('Bearer ', '')],
      });

      if (!server.isReachable) throw noAnswer;

      const response =
        result instanceof Refusal ? result : { status: 200, data: result };

      return {
        config,
        status: response.status,
        data: JSON.stringify(response.data),
        headers: { 'x-server-time': server.now },
      };
    },
  };

  return server;
}
