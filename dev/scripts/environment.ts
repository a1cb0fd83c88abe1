import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}
