import { existsSync } from 'node:fs';
import path from 'node:path';

/** With `E2E_APP_URL` and `E2E_SERVER_URL` set, the tests use processes that are already running. */
export const USES_RUNNING_APP = process.env.E2E_APP_URL !== undefined;
export const APP_URL = process.env.E2E_APP_URL ?? 'http://127.0.0.1:18081';
export const SERVER_URL = process.env.E2E_SERVER_URL ?? 'http://127.0.0.1:18080';

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => directories.map((directory) => path.join(directory, name)))
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
