import { createTestApp, type TestApp } from '@test/createTestApp';

import { unwrapResponse } from '../apiClient';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await app.start();
  await jest.advanceTimersByTimeAsync(0);
});

function requestLedger(signal?: AbortSignal) {
  return unwrapResponse(app.services.api.GET('/account/ledger', { signal }));
}

it('sends the session token as a bearer token', async () => {
  app.api.setResponse('GET /account/ledger', { entries: [] });

  await requestLedger();

  expect(app.api.getRequests('GET /account/ledger')[0].authorization).toBe('Bearer token-1');
});

it('rejects with the status, code and details of an error response', async () => {
  app.api.setError('GET /account/ledger', 429, 'rateLimited', { retryAfterSec: 60 });

  await expect(requestLedger()).rejects.toMatchObject({
    status: 429,
    code: 'rateLimited',
    details: { retryAfterSec: 60 },
  });
});

it('treats the error page of a proxy as an internalError', async () => {
  app.api.setProxyError('GET /account/ledger', 502);

  await expect(requestLedger()).rejects.toMatchObject({
    status: 502,
    code: 'internalError',
  });
});

it('rejects with NetworkError when a request gets no response in 15 seconds', async () => {
  app.api.setPending('GET /account/ledger');

  const [result] = await Promise.allSettled([requestLedger(), jest.advanceTimersByTimeAsync(15_000)]);

  expect(result).toMatchObject({ reason: { name: 'NetworkError' } });
});

it('goes offline when a request times out', async () => {
  app.api.setPending('GET /account/ledger');

  await Promise.allSettled([requestLedger(), jest.advanceTimersByTimeAsync(15_000)]);

  expect(app.services.connectivity.isOffline()).toBe(true);
});

it('stays online when the caller aborts a request', async () => {
  app.api.setPending('GET /account/ledger');
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 100);

  await Promise.allSettled([requestLedger(controller.signal), jest.advanceTimersByTimeAsync(100)]);

  expect(app.services.connectivity.isOffline()).toBe(false);
});
