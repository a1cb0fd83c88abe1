import path from 'node:path';
import {API_URL} from './support/environment';
import {expect, test as base} from './support/test';

const CONNECT_PACKET_PATTERN = /^40\{"sid"/;

// The other tests use the built preview. `npm run dev` serves it unbundled, with more library code.
const test = base.extend({
  baseURL: async ({baseURL: _builtPreviewUrl}, provide) => {
    const {createServer} = await import('vite');
    const server = await createServer({
      configFile: 'dev/preview/vite.config.mts',
      // A shared cache would be rewritten under a running `npm run dev`.
      cacheDir: path.resolve('build/vite-test-cache'),
      server: {port: 0, strictPort: false, proxy: {'/api/': {target: API_URL}}},
    });
    await server.listen();
    await provide(server.resolvedUrls?.local[0]);
    await server.close();
  },
});

test('the development preview connects to the live score socket', async ({
  page,
  phone,
}) => {
  const frames: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) => frames.push(String(payload))),
  );

  await phone.launch();

  await expect
    .poll(() => frames)
    .toContainEqual(expect.stringMatching(CONNECT_PACKET_PATTERN));
});
