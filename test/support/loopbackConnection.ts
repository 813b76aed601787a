import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

function createSocketConnection(socket) {
  const chunks = socket[Symbol.asyncIterator]();
  // Errors reach the caller through `send` and `receive`.
  socket.on('error', () => {});
  return {
    send: (bytes) =>
      new Promise((resolve, reject) => {
        socket.write(bytes, (error) => (error ? reject(error) : resolve()));
      }),
    async receive() {
      const { value, done } = await chunks.next();
      if (done) throw new Error('The connection is closed');
      return new Uint8Array(value);
    },
    close: () => socket.destroy(),
  };
}

/** Opens a listener on a free loopback port, and returns both ends of one TCP connection to it. */
export async function openLoopbackConnectionPair() {
  const listener = createServer({ noDelay: true }).listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const socket = connect({ host: LOOPBACK_HOST, port: listener.address().port, noDelay: true });
  const [acceptedSocket] = await once(listener, 'connection');
  listener.close();
  return { client: createSocketConnection(socket), server: createSocketConnection(acceptedSocket) };
}
