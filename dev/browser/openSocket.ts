export function openSocket(route: string): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${location.host}${route}`);
  return new Promise((resolve, reject) => {
    socket.addEventListener('open', () => resolve(socket));
    socket.addEventListener('error', () => reject(new Error(`Cannot connect to ${socket.url}`)));
  });
}
