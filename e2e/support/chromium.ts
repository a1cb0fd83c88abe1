import {existsSync} from 'node:fs';
import path from 'node:path';
import {CHROMIUM_PATH} from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the installed Chromium, because Playwright downloads none. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath = CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.',
    );
  }
  return executablePath;
}
