import type { Page } from '@playwright/test';

import { apiUrl, previewUrl } from './servers';

/** Airplane mode. The preview's own files still load, as an installed app's do, so `page.reload()` is a cold start. */
export async function goOffline(page: Page) {
  await page
    .context()
    .route(`${previewUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  // Chromium treats a page that a route has fulfilled as public, and it then needs this to reach the loopback API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** Leaves every API request pending. After a call to the returned function, they all get a 500 response. */
export async function suspendApi(page: Page) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${apiUrl}/**`, async (route) => {
    await failure;
    await route.fulfill({
      status: 500,
      json: { code: 'internalError', message: 'scripted failure', details: {} },
    });
  });
  return failRequests;
}

/** Overrides fields of the API's response, for a state that the server leaves too soon or reaches too late. */
export async function overrideResponse(page: Page, path: string, fields: object) {
  await page.context().route(`${apiUrl}${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
