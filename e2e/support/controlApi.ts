import { expect } from '@playwright/test';

import { apiUrl } from './servers';

const SIGN_IN_CODE = /\d{6}/;

/** Calls the e2e server's control API, which is in server/dev/e2e/. A `body` makes the request a POST. */
export async function callControlApi(path: string, body?: object) {
  const response = await fetch(
    `${apiUrl}/e2e${path}`,
    body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) },
  );
  if (!response.ok) {
    throw new Error(`control API ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/** The code in the latest e-mail that the server has sent to `email` over SMTP. */
export async function readSignInCode(email: string): Promise<string> {
  const readMessages = () => callControlApi(`/messages?${new URLSearchParams({ email })}`);
  await expect.poll(readMessages).not.toHaveLength(0);
  return (await readMessages()).at(-1).subject.match(SIGN_IN_CODE)[0];
}
