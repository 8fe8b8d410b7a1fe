import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';

import { createNodeEngine } from '../engine/createNodeEngine';
import { connectRpc } from '../rpc/connectRpc';
import { ROUTES, type ControlEvents, type ControlFunctions } from '../rpc/protocol';
import { startAppSession, type AppSession } from './appSession';
import { startAudioClock } from './audioClock';
import { createHttpApp, isOwnOrigin } from './createHttpApp';
import { createSilentEngine } from './silentEngine';
import { createStandIns } from './standIns';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface HostOptions {
  /** An absolute path. */
  dataDirectory: string;
  /** 0 selects a free port. */
  port: number;
  /** Null runs the real engine; a text runs the silent one and is shown in the panel. */
  engineNotice: string | null;
  createPageHandler(server: Server): Promise<RequestHandler>;
}

/** Serves the page, the app's services and the engine's output. Resolves to the origin. */
export async function startHost(options: HostOptions): Promise<string> {
  const { dataDirectory, engineNotice } = options;
  const standIns = createStandIns(dataDirectory, engineNotice);
  const audioSockets = new Set<WebSocket>();
  let session: AppSession | null = null;

  function endSession(): void {
    session?.endSession();
    session = null;
  }

  const socketHandlers: Record<string, (socket: WebSocket) => void> = {
    [ROUTES.app](socket) {
      endSession();
      const engine = engineNotice === null ? createNodeEngine() : createSilentEngine();
      session = startAppSession(socket, engine, standIns, dataDirectory);
      socket.on('close', () => session?.socket === socket && endSession());
    },
    [ROUTES.control](socket) {
      const client = connectRpc<ControlEvents, ControlFunctions>(socket, standIns.controls);
      const subscription = standIns.onStateChange(client.handleStateChange.asEvent);
      socket.on('close', subscription.remove);
    },
    [ROUTES.audio](socket) {
      audioSockets.add(socket);
      socket.on('close', () => audioSockets.delete(socket));
    },
  };

  const app = createHttpApp(dataDirectory);
  const server = createServer(app);
  const socketServer = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, connection, head) => {
    // Vite's own listener handles the remaining upgrade, which is for hot reloading.
    const handleSocket = socketHandlers[request.url ?? ''];
    if (!isOwnOrigin(request)) {
      connection.destroy();
    } else if (handleSocket) {
      socketServer.handleUpgrade(request, connection, head, handleSocket);
    }
  });
  app.use(await options.createPageHandler(server));
  await once(server.listen(options.port, LOOPBACK_ADDRESS), 'listening');

  startAudioClock((frameCount) => {
    const samples = session?.engine.renderFrames(frameCount);
    if (samples) {
      audioSockets.forEach((socket) => socket.send(samples));
    }
  });
  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}
