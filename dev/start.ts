import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { API_PORT, PHONE_DEV_SERVER_PORT, PREVIEW_PORT } from './ports';

const POLL_INTERVAL_MS = 500;
const READINESS_URLS = [
  `http://localhost:${API_PORT}/health`,
  `http://localhost:${PHONE_DEV_SERVER_PORT}/status`,
  `http://localhost:${PREVIEW_PORT}/status`,
];

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitUntilResponding(url: string): Promise<void> {
  while (!(await isResponding(url))) {
    // An unreferenced timer lets this process exit when a server fails to start.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all(READINESS_URLS.map(waitUntilResponding));
  console.log(`
Rehear is running. Ctrl-C stops it.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone dev server  http://${getLanAddress()}:${PHONE_DEV_SERVER_PORT} (enter it in a development build)
  API               http://localhost:${API_PORT}
`);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server', env: { PORT: String(API_PORT) } },
    {
      name: 'phone',
      command: `expo start dev --dev-client --port ${PHONE_DEV_SERVER_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    { name: 'preview', command: `expo start dev/browser --port ${PREVIEW_PORT}`, env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
);

void printAddressesWhenReady();

// concurrently has already printed the output and the exit code of the process that failed.
result.catch(() => process.exit(1));
