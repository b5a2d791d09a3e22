import type { ErrorCode } from '@/data/types';

import type { FakeNetworkMonitor } from './FakeNetworkMonitor';

const PATH_PARAMETER = /\{\w+\}/g;

/** A method and a path, which may have parameters: `GET /courses/{id}` or `GET /courses/course-1`. */
type Route = `${string} /${string}`;

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  authorization: string | null;
  body: unknown;
}

type Handler = (request: RecordedRequest, signal: AbortSignal) => Promise<Response>;

function matchesRoute(route: Route, { method, path }: RecordedRequest) {
  return new RegExp(`^${route.replace(PATH_PARAMETER, '[^/]+')}$`).test(`${method} ${path}`);
}

/** Replaces the server behind the real API client. The stub that was set last for a route wins. */
export class StubApi {
  private readonly stubs: { route: Route; handler: Handler }[] = [];
  private readonly requests: RecordedRequest[] = [];

  constructor(private readonly networkMonitor: FakeNetworkMonitor) {}

  /** `body` is the JSON to return, or a function of the request that gives it. Without one the status is 204. */
  setResponse(route: Route, body?: unknown) {
    this.setHandler(route, async (request) => {
      const json = typeof body === 'function' ? await body(request) : body;
      return json === undefined ? new Response(null, { status: 204 }) : Response.json(json);
    });
  }

  setError(route: Route, status: number, code: ErrorCode = 'internalError', details = {}) {
    this.setHandler(route, async () =>
      Response.json({ code, message: `stubbed ${code}`, details }, { status }),
    );
  }

  /** A proxy answers instead of the server. */
  setProxyError(route: Route, status: number) {
    this.setHandler(route, async () => new Response('<html>Error</html>', { status }));
  }

  /** The request gets no response, until the client's timeout aborts it. */
  setPending(route: Route) {
    this.setHandler(
      route,
      (_request, signal) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new Error('Aborted'))),
        ),
    );
  }

  getRequests(route: Route) {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  sendRequest = async (request: Request, { signal }: { signal: AbortSignal }) => {
    if (!(await this.networkMonitor.isConnected())) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const text = await request.text();
    const recordedRequest = {
      method: request.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      authorization: request.headers.get('Authorization'),
      body: text === '' ? undefined : JSON.parse(text),
    };
    this.requests.push(recordedRequest);

    const stub = this.stubs.findLast(({ route }) => matchesRoute(route, recordedRequest));
    if (stub === undefined) {
      return Response.json(
        { code: 'internalError', message: `no stub for ${request.method} ${url.pathname}`, details: {} },
        { status: 501 },
      );
    }
    return stub.handler(recordedRequest, signal);
  };

  private setHandler(route: Route, handler: Handler) {
    this.stubs.push({ route, handler });
  }
}
