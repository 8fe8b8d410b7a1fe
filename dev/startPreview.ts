import type { Server } from 'node:http';
import path from 'node:path';
import { createServer } from 'vite';

import { getErrorDetail } from '@/domain/errors';

import { prepareEngine } from './host/prepareEngine';
import { startHost } from './host/startHost';

const DEFAULT_PORT = 5173;

async function createPageHandler(server: Server) {
  const vite = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: { middlewareMode: true, ws: { server } },
  });
  return vite.middlewares;
}

async function startPreview(): Promise<void> {
  console.log('Building the audio engine. The first build takes a few minutes.');
  const engineNotice = await prepareEngine();
  const origin = await startHost({
    dataDirectory: path.resolve(__dirname, '../.preview-data'),
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    engineNotice,
    createPageHandler,
  });
  console.log(`Undertone is running${engineNotice ? ' without sound' : ''} at ${origin}`);
}

startPreview().catch((error: unknown) => {
  console.error(`The preview did not start: ${getErrorDetail(error)}`);
  process.exit(1);
});
