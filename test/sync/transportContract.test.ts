import { createFakeSyncTransport } from '../../dev/fakes/fakeSyncTransport';
import { readChangePage } from '../../src/data/sync/readChangePage';
import { runSync } from '../../src/sync/syncEngine';
import { openLoopbackConnectionPair } from '../support/loopbackConnection';
import { openPeerTransport, serveConnection } from '../support/peerTransport';
import {
  dumpRecords,
  getPendingCount,
  listPrimerNames,
  openPairedReplicas,
  PAGE_FILLING_SEQUENCE,
  purgePrimer,
  putPrimer,
} from '../support/syncRecords';
import { unwrapResult } from '../support/testRepository';

async function connectFakeTransport(peer) {
  return { transport: createFakeSyncTransport(peer), disconnect: async () => {} };
}

async function connectTcpTransport(peer) {
  const { client, server } = await openLoopbackConnectionPair();
  const serverResult = serveConnection(server, peer);
  const disconnect = () => {
    client.close();
    return serverResult;
  };
  return { transport: await openPeerTransport(client), disconnect };
}

const listIds = (page) => page.rows.map(({ id }) => id);

describe.each([
  ['the fake transport', connectFakeTransport],
  ['the peer transport over loopback TCP', connectTcpTransport],
])('%s', (_, connectTransport) => {
  let phone, tablet, transport, disconnect, initialToken;

  const readPhonePage = async () =>
    unwrapResult(await readChangePage(phone.repository, phone.random, initialToken));

  beforeEach(async () => {
    ({ phone, tablet } = await openPairedReplicas());
    ({ transport, disconnect } = await connectTransport(tablet));
    initialToken = phone.repository.store.getLocalValue('peerChangeToken');
  });

  afterEach(() => disconnect());

  test('returns an empty page with the same token when nothing has changed', async () => {
    const page = await transport.fetchChanges(initialToken);

    expect(page).toMatchObject({ rows: [], changeToken: initialToken, isRestart: false });
  });

  test('returns only the changes after the token', async () => {
    await putPrimer(tablet, 'a', 'Il6');
    const firstPage = await transport.fetchChanges(initialToken);
    await putPrimer(tablet, 'b', 'Tnf');

    expect(listIds(await transport.fetchChanges(firstPage.changeToken))).toEqual(['b']);
  });

  test('keeps a page queued until its token is presented', async () => {
    await putPrimer(tablet, 'a', 'Il6');
    await transport.fetchChanges(initialToken);

    const repeatedPage = await transport.fetchChanges(initialToken);
    expect(listIds(repeatedPage)).toEqual(['a']);
    expect(await getPendingCount(tablet)).toBe(1);

    await transport.fetchChanges(repeatedPage.changeToken);
    expect(await getPendingCount(tablet)).toBe(0);
  });

  test('restarts from zero for an unknown token', async () => {
    await putPrimer(tablet, 'a', 'Il6');
    await transport.fetchChanges((await transport.fetchChanges(initialToken)).changeToken);

    const page = await transport.fetchChanges('unknown');

    expect([listIds(page), page.isRestart]).toEqual([['a'], true]);
  });

  test('limits the size of a page and counts the remaining changes', async () => {
    for (const id of ['a', 'b', 'c']) {
      await putPrimer(tablet, id, 'Il6', { forwardSequence: PAGE_FILLING_SEQUENCE });
    }

    const page = await transport.fetchChanges(initialToken);

    expect([listIds(page), page.remainingCount]).toEqual([['a'], 2]);
  });

  test('saves and deletes the records of a pushed page', async () => {
    await putPrimer(tablet, 'a', 'Il6');
    await putPrimer(phone, 'a', 'Il6');
    await purgePrimer(phone, 'a');
    await putPrimer(phone, 'b', 'Tnf');

    await transport.pushChanges(await readPhonePage());

    expect(await listPrimerNames(tablet)).toEqual(['Tnf']);
  });

  test('rejects a push with peerStorageFailed when the peer cannot commit', async () => {
    await putPrimer(phone, 'a', 'Il6');
    tablet.database.failWrites();

    await expect(transport.pushChanges(await readPhonePage())).rejects.toMatchObject({
      code: 'peerStorageFailed',
    });
  });

  test('preserves punctuation, Unicode and unknown fields in both directions', async () => {
    await putPrimer(phone, 'a', 'IL-1β,, "α" \\ 🧬', { futureField: [1, { key: ',' }] });
    await putPrimer(tablet, 'b', 'Unpaired surrogate \ud83e');

    await runSync(phone, transport);

    expect(await listPrimerNames(tablet)).toEqual([
      'IL-1β,, "α" \\ 🧬',
      'Unpaired surrogate \ud83e',
    ]);
    expect(await dumpRecords(tablet)).toEqual(await dumpRecords(phone));
  });
});
