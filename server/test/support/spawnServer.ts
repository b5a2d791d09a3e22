import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFailed, onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';

export const POLL_OPTIONS = { timeout: 50_000, interval: 50 };

/** Starts a server process on the database of `server`. The process is killed when the current test ends. */
export async function spawnServer(server, environment = {}, entryPoint = 'test/support/serverProcess.ts') {
  const { DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM, SIGNING_SECRET, HOST } = server.context.config;
  const config = { DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM, SIGNING_SECRET, HOST, PORT: '0' };
  const child = spawn(process.execPath, ['--import', './dev/registerTypeScript.js', entryPoint], {
    env: { ...process.env, ...config, MEDIA_DIRECTORY: await createTemporaryDirectory(), ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const errorOutput = text(child.stderr);
  onTestFailed(async () => console.error(await errorOutput));
  const exit = once(child, 'exit');
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  /** Resolves with the exit code. */
  async function sendSignal(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  function waitForLogEntry(message) {
    return vi.waitUntil(() => logEntries.find((entry) => entry.msg === message), POLL_OPTIONS);
  }

  onTestFinished(() => sendSignal('SIGKILL'));
  const { port } = await waitForLogEntry('started');
  return { url: `http://127.0.0.1:${port}`, child, logEntries, sendSignal, waitForLogEntry };
}
