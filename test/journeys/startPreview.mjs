import { createServer } from 'vite';

export default async function startPreview() {
  const server = await createServer({
    configFile: 'dev/vite.config.mjs',
    cacheDir: '../node_modules/.vite-journeys',
    logLevel: 'error',
    server: { host: '127.0.0.1', port: 5199, watch: null },
  });
  await server.listen();
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  global.previewServer = server;
  return server;
}
