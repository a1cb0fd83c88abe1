import {existsSync} from 'node:fs';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

/** Added to each port of `npm run dev`, so that the tests can run beside it. */
export const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET || 100);
export const DATABASE_NAME = `changeover_e2e_${PORT_OFFSET}`;
export const CHROMIUM_PATH = process.env.CHROMIUM_PATH;

export const PREVIEW_PORT = 5173 + PORT_OFFSET;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${8000 + PORT_OFFSET}`;
export const DEV_SERVICES_URL = `http://127.0.0.1:${8001 + PORT_OFFSET}`;
