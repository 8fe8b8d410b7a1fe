import { openSocket } from '../../browser/openSocket';
import { ROUTES } from '../../rpc/protocol';

// Forwards each block from the host to the port of the audio worklet.
addEventListener('message', async ({ ports: [processorPort] }) => {
  const socket = await openSocket(ROUTES.audio);
  socket.binaryType = 'arraybuffer';
  socket.addEventListener('message', ({ data }) => processorPort?.postMessage(data, [data]));
});
