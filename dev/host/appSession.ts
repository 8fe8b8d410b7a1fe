import path from 'node:path';
import type { WebSocket } from 'ws';

import type { NodeEngine } from '../engine/createNodeEngine';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import { createNodeMediaFiles } from '../node/nodeMediaFiles';
import { createNodeSqlite } from '../node/nodeSqlite';
import type { HostServices } from '../rpc/protocol';
import { exposeServices } from '../rpc/remoteServices';
import { confineServices } from './confineServices';
import type { StandIns } from './standIns';

export interface AppSession {
  socket: WebSocket;
  engine: NodeEngine;
  /** Does to the services what the death of the app's process does on a phone. */
  endSession(): void;
}

/** Serves one launch of the app, with its own engine and database connection. */
export function startAppSession(
  socket: WebSocket,
  engine: NodeEngine,
  standIns: StandIns,
  dataDirectory: string,
): AppSession {
  const fileServices = {
    audioEngine: engine.audioEngine,
    fileSystem: createNodeFileSystem(dataDirectory),
    mediaFiles: createNodeMediaFiles(standIns.modes),
  };
  const services: HostServices = {
    ...standIns.services,
    ...confineServices(fileServices, dataDirectory),
    sqlite: createNodeSqlite(path.join(dataDirectory, 'undertone.sqlite')),
  };
  const listeners = exposeServices(socket, services);

  return {
    socket,
    engine,
    endSession() {
      socket.terminate();
      listeners.remove();
      engine.dispose();
      void services.mediaSession.setState(null);
    },
  };
}
