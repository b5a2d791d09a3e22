import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, type RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HttpArticleFetcher } from '../HttpArticleFetcher.ts';

const HTML = { 'content-type': 'text/html' };
const LOOPBACK = { allowedAddresses: ['127.0.0.1'] };
const REFUSAL = { name: 'MaterialError', code: 'pageUnreadable' };

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('server.address() has no port');
  return `http://127.0.0.1:${address.port}/`;
}

function respondWith(
  status: number,
  headers: OutgoingHttpHeaders,
  body: string | Buffer = '',
): RequestListener {
  return (_, response) => response.writeHead(status, headers).end(body);
}

describe('HttpArticleFetcher', () => {
  it.each([
    ['UTF-8 by default', HTML, Buffer.from('café'), 'café'],
    [
      'the charset of the header',
      { 'content-type': 'Text/HTML; charset=ISO-8859-1' },
      Buffer.from('café', 'latin1'),
      'café',
    ],
    [
      'the charset of a meta element',
      HTML,
      Buffer.from('<meta charset="latin1">é', 'latin1'),
      '<meta charset="latin1">é',
    ],
    [
      'the punctuation of windows-1252',
      { 'content-type': 'text/html; charset=windows-1252' },
      Buffer.from([0x93, 0x96, 0x94]),
      '“–”',
    ],
    ['gzip', { ...HTML, 'content-encoding': 'gzip' }, gzipSync('café'), 'café'],
  ])('decodes %s', async (_, headers, body, expected) => {
    const url = await startServer(respondWith(200, headers, body));

    expect(await new HttpArticleFetcher(LOOPBACK).fetchHtml(url)).toBe(expected);
  });

  it('follows a redirect', async () => {
    const location = await startServer(respondWith(200, HTML, 'moved'));
    const url = await startServer(respondWith(302, { location }));

    expect(await new HttpArticleFetcher(LOOPBACK).fetchHtml(url)).toBe('moved');
  });

  it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'sends no request to the private host %s',
    async (host) => {
      const listener = vi.fn(respondWith(200, HTML));
      const url = (await startServer(listener)).replace('127.0.0.1', host);

      await expect(new HttpArticleFetcher().fetchHtml(url)).rejects.toMatchObject(REFUSAL);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('sends no request to a private address after a redirect', async () => {
    const listener = vi.fn(respondWith(200, HTML));
    // This address reaches the same loopback server, but is not in allowedAddresses.
    const location = (await startServer(listener)).replace('127.0.0.1', '[::ffff:127.0.0.1]');
    const url = await startServer(respondWith(302, { location }));

    await expect(new HttpArticleFetcher(LOOPBACK).fetchHtml(url)).rejects.toMatchObject(REFUSAL);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each(['not a url', 'data:text/html,hello'])('refuses the URL %j', async (url) => {
    await expect(new HttpArticleFetcher().fetchHtml(url)).rejects.toMatchObject(REFUSAL);
  });

  it.each<[string, RequestListener]>([
    ['an error status', respondWith(404, HTML)],
    ['content that is not HTML', respondWith(200, { 'content-type': 'application/pdf' })],
    ['an unknown charset', respondWith(200, { 'content-type': 'text/html; charset=unknown' })],
    ['a redirect loop', respondWith(302, { location: '/' })],
    ['a dropped connection', (request) => request.socket.destroy()],
  ])('refuses %s', async (_, listener) => {
    const url = await startServer(listener);

    await expect(new HttpArticleFetcher(LOOPBACK).fetchHtml(url)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a body that exceeds maxBodyBytes after decompression', async () => {
    const url = await startServer(
      respondWith(200, { ...HTML, 'content-encoding': 'gzip' }, gzipSync('a'.repeat(100_000))),
    );
    const fetcher = new HttpArticleFetcher({ ...LOOPBACK, maxBodyBytes: 1000 });

    await expect(fetcher.fetchHtml(url)).rejects.toMatchObject({
      ...REFUSAL,
      message: 'the body exceeds maxBodyBytes 1000',
    });
  });

  it.each<[string, RequestListener]>([
    ['headers', () => undefined],
    ['body', (_, response) => response.writeHead(200, HTML).write('<p>')],
  ])('refuses a response that stalls in its %s', async (_, listener) => {
    const url = await startServer(listener);

    await expect(
      new HttpArticleFetcher({ ...LOOPBACK, timeoutMs: 100 }).fetchHtml(url),
    ).rejects.toMatchObject(REFUSAL);
  });
});
