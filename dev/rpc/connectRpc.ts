import { createBirpc } from 'birpc';
import { SuperJSON } from 'superjson';

import { AppError, type ErrorCode } from '@/domain/errors';

/** What the browser's WebSocket and that of the `ws` package have in common. */
export interface MessageSocket {
  readonly readyState: number;
  readonly OPEN: number;
  send(data: string): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

const serializer = new SuperJSON();
serializer.registerCustom<AppError, { code: ErrorCode; message: string }>(
  {
    isApplicable: (value) => value instanceof AppError,
    serialize: ({ code, message }) => ({ code, message }),
    deserialize: ({ code, message }) => new AppError(code, message),
  },
  'AppError',
);

/** Calls start on the other side in call order, and an `AppError` arrives as an `AppError`. */
export function connectRpc<Remote extends object, Local extends object>(
  socket: MessageSocket,
  functions: Local,
) {
  return createBirpc<Remote, Local>(functions, {
    post(data) {
      if (socket.readyState === socket.OPEN) {
        socket.send(data);
      }
    },
    on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
    serialize: (message) => serializer.stringify(message),
    deserialize: (text) => serializer.parse(text),
    // An export may take minutes.
    timeout: -1,
  });
}
