import { spawn } from 'node:child_process';
import process from 'node:process';
import { setTimeout as sleep } from 'node:timers/promises';

export const DEV_SERVER_URL = 'http://localhost:8081';
const STARTUP_TIMEOUT_MS = 120_000;

function isDevServerReady(): Promise<boolean> {
  return fetch(`${DEV_SERVER_URL}/status`).then(response => response.ok, () => false);
}

/** Runs `npm run dev`, unless it is running already. Resolves to a function that stops what it started. */
export async function startDevServer(): Promise<() => void> {
  if (await isDevServerReady()) {
    return () => {};
  }
  const { pid } = spawn('npm', ['run', 'dev'], { detached: true, stdio: ['ignore', 'ignore', 'inherit'] });
  const stopProcessGroup = (): void => void process.kill(-Number(pid));

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!await isDevServerReady()) {
    if (Date.now() > deadline) {
      stopProcessGroup();
      throw new Error(`${DEV_SERVER_URL} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(500);
  }
  return stopProcessGroup;
}
