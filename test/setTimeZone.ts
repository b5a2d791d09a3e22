import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the real one changes the time zone of Date.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zone applies to the whole worker process, so a test file that sets it needs `afterEach(resetTimeZone)`. */
export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}

export function resetTimeZone() {
  setTimeZone(SYSTEM_TIME_ZONE);
}
