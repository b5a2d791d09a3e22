import { once } from 'node:events';
import { MIMEType } from 'node:util';
import got, { type Request } from 'got';
import iconv from 'iconv-lite';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { MaterialError } from '../extraction/MaterialError.ts';

export interface ArticleFetcher {
  /** Rejects with a MaterialError 'pageUnreadable' on any failure. */
  fetchHtml(url: string): Promise<string>;
}

interface FetcherOptions {
  /** Private IP addresses that may be fetched all the same. */
  allowedAddresses: string[];
  /** Applies to the decompressed body. */
  maxBodyBytes: number;
  /** Covers all redirects and the body. */
  timeoutMs: number;
}

const DEFAULT_OPTIONS: FetcherOptions = {
  allowedAddresses: [],
  maxBodyBytes: 5 * 1024 * 1024,
  timeoutMs: 20_000,
};
const MAX_REDIRECT_COUNT = 5;
const HTML_MEDIA_TYPES = ['text/html', 'application/xhtml+xml'];
const REQUEST_HEADERS = {
  accept: HTML_MEDIA_TYPES.join(', '),
  'accept-language': 'en',
  'user-agent': 'Mozilla/5.0 (compatible; Rehear/1.0)',
};
const META_CHARSET = /<meta[^<>]{1,200}charset=["']?([\w-]+)/i;
const META_CHARSET_SEARCH_BYTES = 1024;

export class HttpArticleFetcher implements ArticleFetcher {
  private readonly options: FetcherOptions;

  constructor(options: Partial<FetcherOptions> = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  async fetchHtml(url: string): Promise<string> {
    let request: Request | undefined;
    try {
      request = this.startRequest(new URL(url));
      await once(request, 'response');
      const mediaType = parseHtmlMediaType(request.response?.headers['content-type']);
      return decodeHtml(await readBody(request, this.options.maxBodyBytes), mediaType);
    } catch (error) {
      if (error instanceof MaterialError) throw error;
      // Only the code is kept, since got's messages hold the URL, which can carry a token.
      const errorCode = error instanceof Error && 'code' in error ? error.code : 'an unknown error';
      throw new MaterialError('pageUnreadable', `the request failed with ${errorCode}`);
    } finally {
      request?.destroy();
    }
  }

  /** The agents check the resolved address of every connection, so redirects and DNS names are covered. */
  private startRequest(url: URL): Request {
    if (url.protocol !== 'http:' && url.protocol !== 'https:') {
      throw new MaterialError('pageUnreadable', `protocol ${url.protocol} is not http: or https:`);
    }
    const filterOptions = { allowIPAddressList: this.options.allowedAddresses };
    return got.stream(url, {
      agent: {
        http: new RequestFilteringHttpAgent(filterOptions),
        https: new RequestFilteringHttpsAgent(filterOptions),
      },
      headers: REQUEST_HEADERS,
      maxRedirects: MAX_REDIRECT_COUNT,
      signal: AbortSignal.timeout(this.options.timeoutMs),
    });
  }
}

function parseHtmlMediaType(contentType = 'application/octet-stream'): MIMEType {
  const mediaType = new MIMEType(contentType);
  if (!HTML_MEDIA_TYPES.includes(mediaType.essence)) {
    throw new MaterialError('pageUnreadable', `content type ${mediaType.essence} is not HTML`);
  }
  return mediaType;
}

async function readBody(stream: AsyncIterable<Buffer>, maxBodyBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) {
      throw new MaterialError('pageUnreadable', `the body exceeds maxBodyBytes ${maxBodyBytes}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** HTML declares its charset in the Content-Type header or in a meta element. */
function decodeHtml(body: Buffer, mediaType: MIMEType): string {
  const charset =
    mediaType.params.get('charset') ??
    META_CHARSET.exec(body.toString('latin1', 0, META_CHARSET_SEARCH_BYTES))?.[1];
  // TextDecoder resolves a label as browsers do, but on Node 20 it decodes windows-1252 punctuation as control characters.
  return iconv.decode(body, new TextDecoder(charset).encoding);
}
