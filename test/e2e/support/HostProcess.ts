import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { BirpcReturn } from 'birpc';
import { WebSocket } from 'ws';

import { connectRpc } from '../../../dev/rpc/connectRpc';
import { ROUTES, type ControlEvents, type ControlFunctions } from '../../../dev/rpc/protocol';
import { AudioRecorder } from './AudioRecorder';

async function openSocket(origin: string, route: string): Promise<WebSocket> {
  const socket = new WebSocket(origin.replace('http', 'ws') + route, { origin });
  await once(socket, 'open');
  return socket;
}

/** A preview host in a child process, on a free port. */
export class HostProcess {
  private constructor(
    private readonly child: ChildProcess,
    readonly origin: string,
    readonly controls: BirpcReturn<ControlFunctions, ControlEvents>,
    readonly audio: AudioRecorder,
  ) {}

  static async start(dataDirectory: string): Promise<HostProcess> {
    const child = fork(path.join(__dirname, 'hostMain.ts'), [dataDirectory], {
      cwd: path.resolve(__dirname, '../../..'),
      execArgv: ['--require', 'tsx/cjs'],
    });
    const origin = await new Promise<string>((resolve, reject) => {
      child.once('message', resolve);
      child.once('exit', (code) => reject(new Error(`The host exited with code ${code}`)));
    });
    const controls = connectRpc<ControlFunctions, ControlEvents>(
      await openSocket(origin, ROUTES.control),
      { handleStateChange() {} },
    );
    const audio = new AudioRecorder(await openSocket(origin, ROUTES.audio));
    return new HostProcess(child, origin, controls, audio);
  }

  /** Kills the process without any cleanup, as a phone does. Throws when it has crashed before. */
  async kill(): Promise<void> {
    const earlierExit = this.child.exitCode ?? this.child.signalCode;
    if (earlierExit !== null) {
      throw new Error(`The host crashed (${earlierExit})`);
    }
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }
}
