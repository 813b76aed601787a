import { inflateRawSync } from 'node:zlib';
import { createConnectionPair } from '../../dev/fakes/memoryConnection';
import { readChangePage } from '../../src/data/sync/readChangePage';
import { runSync } from '../../src/sync/syncEngine';
import { catchSyncError } from '../../src/sync/syncError';
import { openPeerTransport, serveConnection } from '../support/peerTransport';
import {
  createPrimer,
  dumpTables,
  getPendingCount,
  listPrimerNames,
  openPairedReplicas,
  putPrimer,
} from '../support/syncRecords';
import { unwrapResult } from '../support/testRepository';

/** The client sends: opening message, hello, fetch, push, fetch, and the final empty push. */
const FETCH_FRAME_INDEX = 2;
const PUSH_FRAME_INDEX = 3;

let phone, tablet;

beforeEach(async () => {
  ({ phone, tablet } = await openPairedReplicas());
  await putPrimer(phone, 'primer-id', 'Interleukin');
});

/** Syncs while `replaceFrame(frame, frameIndex, frames)` chooses the bytes that the tablet receives. */
async function syncOverLink({ replaceFrame = (frame) => frame, credentials = undefined } = {}) {
  const traffic = [];
  const clientFrames = [];
  const { client, server } = createConnectionPair((bytes) => {
    traffic.push(bytes);
    return [bytes];
  });
  const send = (frame) => {
    clientFrames.push(frame);
    return client.send(replaceFrame(frame, clientFrames.length - 1, clientFrames));
  };
  const serverResult = serveConnection(server, tablet);
  await catchSyncError(async () =>
    runSync(phone, await openPeerTransport({ ...client, send }, credentials)),
  );
  return { errorCode: (await serverResult).error?.code, traffic, clientFrames };
}

function replaceFrameAt(targetIndex, createFrame) {
  return (frame, frameIndex, frames) =>
    frameIndex === targetIndex ? createFrame(frame, frames) : frame;
}

/** Compression alone would also hide text from a search. */
function tryInflatePayload(frame) {
  try {
    return inflateRawSync(frame.subarray(4));
  } catch {
    return frame;
  }
}

test('no record text appears in the bytes on the link', async () => {
  await putPrimer(tablet, 'second-id', 'Necrosis');

  const { traffic } = await syncOverLink();

  expect(await listPrimerNames(phone)).toEqual(['Interleukin', 'Necrosis']);
  expect(
    Buffer.concat([...traffic, ...traffic.map(tryInflatePayload)]).toString('latin1'),
  ).not.toMatch(/Interleukin|Necrosis|primer-id|primerTemplate|changeToken/);
});

test('reassembles frames that arrive one byte at a time', async () => {
  const { client, server } = createConnectionPair((bytes) =>
    Array.from(bytes, (byte) => Uint8Array.of(byte)),
  );
  const serverResult = serveConnection(server, tablet);

  await runSync(phone, await openPeerTransport(client));

  expect((await serverResult).ok).toBe(true);
  expect(await listPrimerNames(tablet)).toEqual(['Interleukin']);
});

test.each([
  ['another key', { key: new Uint8Array(32) }],
  ["the server's own role", { role: 'host' }],
])('a client with %s receives only a public key and changes nothing', async (_, credentials) => {
  const expectedTables = await dumpTables(tablet);

  const { errorCode, traffic, clientFrames } = await syncOverLink({ credentials });

  expect(errorCode).toBe('authenticationFailed');
  expect(traffic.length - clientFrames.length).toBe(1);
  expect(await dumpTables(tablet)).toEqual(expectedTables);
});

test.each([4, 60, -1])('a push altered at byte %d is refused and stays queued', async (index) => {
  const flipBit = (frame) => frame.with(index, frame.at(index) ^ 1);

  const { errorCode } = await syncOverLink({
    replaceFrame: replaceFrameAt(PUSH_FRAME_INDEX, flipBit),
  });

  expect(errorCode).toBe('authenticationFailed');
  expect(await listPrimerNames(tablet)).toEqual([]);
  expect(await getPendingCount(phone)).toBe(1);
});

test('a frame replayed within its connection is refused', async () => {
  const replaceFrame = replaceFrameAt(PUSH_FRAME_INDEX, (_, frames) => frames[FETCH_FRAME_INDEX]);

  expect((await syncOverLink({ replaceFrame })).errorCode).toBe('authenticationFailed');
});

test('a replayed connection changes nothing', async () => {
  const { clientFrames } = await syncOverLink();
  ({ tablet } = await openPairedReplicas());
  const expectedTables = await dumpTables(tablet);

  const { errorCode } = await syncOverLink({ replaceFrame: (_, index) => clientFrames[index] });

  expect(errorCode).toBe('authenticationFailed');
  expect(await dumpTables(tablet)).toEqual(expectedTables);
});

test.each([
  ['1 KiB + 1 before authentication', 1, [0, 0, 4, 1]],
  ['16 MiB + 1 after authentication', PUSH_FRAME_INDEX, [1, 0, 0, 1]],
])('a frame of %s is refused from its header', async (_, frameIndex, header) => {
  const replaceFrame = replaceFrameAt(frameIndex, () => Uint8Array.from(header));

  expect((await syncOverLink({ replaceFrame })).errorCode).toBe('invalidMessage');
  expect(await listPrimerNames(tablet)).toEqual([]);
});

test.each([
  ['a field of the wrong type', { json: JSON.stringify(createPrimer('primer-id', 42)) }],
  ['malformed JSON', { json: '{"id":' }],
  ['an id that differs from its content', { id: 'other-id' }],
  ['the wrong scope', { scopeId: 'other-scope' }],
  ['an unknown type', { type: 'constructor' }],
  ['a negative modifiedAt', { modifiedAt: -1 }],
])('a page in which one record has %s is refused as a whole', async (_, changes) => {
  const page = unwrapResult(await readChangePage(phone.repository, phone.random, 'initial'));
  const { client, server } = createConnectionPair();
  void serveConnection(server, tablet);
  const transport = await openPeerTransport(client);

  const push = transport.pushChanges({
    ...page,
    rows: [...page.rows, { ...page.rows[0], ...changes }],
  });

  await expect(push).rejects.toMatchObject({ code: 'invalidMessage' });
  expect(await listPrimerNames(tablet)).toEqual([]);
});
