import { ERRORS, ROUTES, SERVER_TIME_HEADER } from '@komadome/core';

export const SERVER_START_MS = Date.parse('2027-02-01T14:20:00+09:00');

function matchRoute(method, pathname) {
  const candidates = Object.entries(ROUTES)
    .filter(([, route]) => route.method === method)
    .map(([name, { path }]) => ({
      name,
      match: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
        pathname
      ),
    }))
    .filter(({ match }) => match);
  const { name, match } =
    candidates.find((candidate) => !candidate.match.groups) ?? candidates[0];
  return { name, params: { ...match.groups } };
}

/**
 * Answers the app's requests from handlers keyed by route name. A handler returns the response body, or an error code
 * for a refusal. A route without a handler answers with an empty list. Its clock follows Jest's timers, not the system time.
 */
export class FakeApi {
  requests = [];
  clockOffsetMs = SERVER_START_MS - performance.now();

  constructor(device, handlers) {
    this.device = device;
    this.handlers = handlers;
  }

  getTimeMs() {
    return performance.now() + this.clockOffsetMs;
  }

  listRequests(name) {
    return this.requests.filter((request) => request.name === name);
  }

  fetch = async (url, { method, headers, body, signal }) => {
    if (!this.device.state.isOnline) {
      throw new TypeError('Network request failed');
    }
    const { pathname, searchParams } = new URL(url);
    const request = {
      ...matchRoute(method, pathname),
      query: Object.fromEntries(searchParams),
      headers,
      body: body && JSON.parse(body),
    };
    this.requests.push(request);
    const aborted = new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted')))
    );
    const result = await Promise.race([
      this.handlers[request.name]?.(request, this) ?? {
        items: [],
        nextCursor: null,
      },
      aborted,
    ]);
    const error = typeof result === 'string' ? ERRORS[result] : null;
    return {
      status: error?.status ?? 200,
      headers: new Map([[SERVER_TIME_HEADER, String(this.getTimeMs())]]),
      text: async () =>
        JSON.stringify(
          error
            ? {
                error: {
                  code: result,
                  message: error[headers['accept-language']],
                },
              }
            : result
        ),
    };
  };
}
