import createClient, { type Client, type Middleware } from 'openapi-fetch';

import type { AppDependencies } from '@/dependencies/AppDependencies';
import type { Connectivity } from '@/services/connectivity/Connectivity';
import type { Session } from '@/services/session/Session';

import { NetworkError, parseApiError } from './errors';
import type { paths } from './schema';
import { sendWithTimeout } from './sendWithTimeout';

const REQUEST_TIMEOUT_MS = 15_000;
/** A POST under /documents carries up to 200,000 characters, or waits for a language model. */
const DOCUMENT_REQUEST_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions extends Pick<AppDependencies, 'apiUrl' | 'sendRequest'> {
  connectivity: Connectivity;
  session: Session;
}

export function createApiClient({ apiUrl, sendRequest, connectivity, session }: ApiClientOptions): ApiClient {
  function getTimeoutMs({ method, url }: Request): number {
    return method === 'POST' && url.startsWith(`${apiUrl}/documents`)
      ? DOCUMENT_REQUEST_TIMEOUT_MS
      : REQUEST_TIMEOUT_MS;
  }

  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => sendWithTimeout(sendRequest, request, getTimeoutMs(request)),
  });
  client.use(createSessionMiddleware(session), createConnectivityMiddleware(connectivity));
  return client;
}

function createSessionMiddleware(session: Session): Middleware {
  return {
    onRequest({ request }) {
      const authorization = session.getAuthorization();
      if (authorization !== null) {
        request.headers.set('Authorization', authorization);
      }
    },
    onResponse({ request, response }) {
      if (response.status === 401) {
        session.handleUnauthorized(request.headers.get('Authorization'));
      }
    },
  };
}

function createConnectivityMiddleware(connectivity: Connectivity): Middleware {
  return {
    onResponse() {
      connectivity.setOffline(false);
    },
    onError({ error }) {
      if (error instanceof NetworkError) {
        connectivity.setOffline(true);
      }
    },
  };
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type ResponseBody<Result extends ApiResult> = Required<Result>['data'];

function isSuccess<Result extends ApiResult>(
  result: Result,
): result is Result & { data: ResponseBody<Result> } {
  return result.response.ok;
}

/** Resolves to the response body. Rejects with ApiError for an error status and with NetworkError for no response. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<ResponseBody<Result>> {
  const result = await request;
  if (isSuccess(result)) {
    return result.data;
  }
  throw parseApiError(result.response.status, result.error);
}
