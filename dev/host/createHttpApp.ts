import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import express, { type Express } from 'express';

import { ROUTES } from '../rpc/protocol';
import { storeUpload } from './uploads';

/** Checking Host stops DNS rebinding; checking Origin stops other sites' sockets and uploads. */
export function isOwnOrigin({ headers, socket, method }: IncomingMessage): boolean {
  const ownHosts = [`127.0.0.1:${socket.localPort}`, `localhost:${socket.localPort}`];
  const isPlainGet = method === 'GET' && !headers.upgrade && !headers.origin;
  return (
    ownHosts.includes(headers.host ?? '') &&
    (isPlainGet || headers.origin === `http://${headers.host}`)
  );
}

export function createHttpApp(dataDirectory: string): Express {
  const app = express();
  app.use((request, response, next) => (isOwnOrigin(request) ? next() : response.sendStatus(403)));
  app.post(ROUTES.uploads, async (request, response) => {
    const content = await buffer(request);
    response.json(await storeUpload(dataDirectory, String(request.query.name), content));
  });
  app.use(ROUTES.files, express.static(dataDirectory, { dotfiles: 'allow' }));
  return app;
}
