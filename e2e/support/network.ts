import type { Page } from '@playwright/test';

import { previewUrl } from './servers';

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
