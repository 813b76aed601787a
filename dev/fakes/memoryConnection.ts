import type { PeerConnection } from '../../src/services/PeerLink';

/** Receives the bytes of one `send` call and returns the chunks to deliver instead. */
export type TrafficFilter = (bytes: Uint8Array) => Uint8Array[];

function createPipe() {
  const chunks: Uint8Array[] = [];
  let isClosed = false;
  let notifyReader = () => {};
  return {
    write(newChunks: Uint8Array[]): void {
      if (isClosed) throw new Error('The connection is closed');
      chunks.push(...newChunks);
      notifyReader();
    },
    async read(): Promise<Uint8Array> {
      while (chunks.length === 0 && !isClosed) {
        await new Promise<void>((resolve) => (notifyReader = resolve));
      }
      const chunk = chunks.shift();
      if (!chunk) throw new Error('The connection is closed');
      return chunk;
    },
    close(): void {
      isClosed = true;
      notifyReader();
    },
  };
}

type Pipe = ReturnType<typeof createPipe>;

function createConnection(input: Pipe, output: Pipe, filter: TrafficFilter): PeerConnection {
  return {
    send: async (bytes) => output.write(filter(bytes)),
    receive: () => input.read(),
    close() {
      input.close();
      output.close();
    },
  };
}

/** Returns both ends of an in-memory byte stream. Bytes sent before a close are still delivered. */
export function createConnectionPair(filter: TrafficFilter = (bytes) => [bytes]) {
  const clientInput = createPipe();
  const serverInput = createPipe();
  return {
    client: createConnection(clientInput, serverInput, filter),
    server: createConnection(serverInput, clientInput, filter),
  };
}
