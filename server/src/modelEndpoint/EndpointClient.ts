import { setMaxListeners } from 'node:events';
import { range } from 'es-toolkit';
import got, { HTTPError, RequestError, type Got } from 'got';

export interface EndpointOptions {
  /** The address up to and including the version, such as http://127.0.0.1:8000/v1. */
  baseUrl: string;
  apiKey?: string;
  /** Limits one attempt, including the response body. */
  timeoutMs?: number;
  /** Caps the delay between attempts, which otherwise doubles from one second. */
  maxBackoffMs?: number;
}

/** Holds neither the request nor the response, since they contain the API key and document text. */
export class EndpointError extends Error {
  override name = 'EndpointError';
}

const RETRY_COUNT = 3;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_STATUS_CODES = [408, 429, ...range(500, 600)];

/**
 * Posts to an operator's OpenAI-compatible endpoint, retrying timeouts, network errors, 429 and 5xx.
 * The openai package supplies only types: its client adds headers from the OPENAI_CUSTOM_HEADERS
 * environment variable, obeys any Retry-After, and applies no timeout to a response body.
 */
export class EndpointClient {
  private readonly shutdown = new AbortController();
  private readonly httpClient: Got;

  constructor({ baseUrl, apiKey, timeoutMs, maxBackoffMs = MAX_RETRY_DELAY_MS }: EndpointOptions) {
    // Every request in flight listens to the signal.
    setMaxListeners(0, this.shutdown.signal);
    this.httpClient = got.extend({
      prefixUrl: new URL(baseUrl),
      headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
      maxRedirects: 0,
      signal: this.shutdown.signal,
      timeout: { request: timeoutMs },
      retry: {
        limit: RETRY_COUNT,
        methods: ['POST'],
        statusCodes: RETRYABLE_STATUS_CODES,
        backoffLimit: maxBackoffMs,
        maxRetryAfter: MAX_RETRY_DELAY_MS,
      },
    });
  }

  /** Resolves with the response body. */
  async postJson(path: string, body: object): Promise<Buffer> {
    try {
      return await this.httpClient.post(path, { json: body }).buffer();
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const reason = error instanceof HTTPError ? `status ${error.response.statusCode}` : error.code;
      throw new EndpointError(`POST ${path} failed with ${reason}`);
    }
  }

  /** Aborts the requests in flight and refuses new ones. */
  close(): void {
    this.shutdown.abort();
  }
}
