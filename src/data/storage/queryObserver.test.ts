import { openTestRepository, readQuery, seedRecords } from '../../../test/support/testRepository';
import { createQueryObserver } from './queryObserver';
import { MAX_UNUSED_JSON_LENGTH } from './scopeRegistry';

const SCOPE_IDS = ['a', 'b', 'c', 'd'];
/** Two unused scopes fit into the limit, and three do not. */
const PADDING = 'x'.repeat(0.4 * MAX_UNUSED_JSON_LENGTH);

function getGroupOrder(reader, scopeId) {
  return reader.getScopedRecord('experimentDesign', scopeId).groupOrder;
}

function putDesign(repository, id, groupOrder) {
  return seedRecords(repository, (transaction) =>
    transaction.putRecord('experimentDesign', { id, groupOrder, factorNames: [PADDING] }),
  );
}

async function openLargeScopes() {
  const { repository, database } = await openTestRepository();
  for (const id of SCOPE_IDS) await putDesign(repository, id, [id]);
  return openTestRepository({ database });
}

async function loadEachScope(repository) {
  for (const id of SCOPE_IDS) await repository.loadScopes([id]);
}

function subscribeToScope(repository, scopeId) {
  const observer = createQueryObserver(repository, (reader) => getGroupOrder(reader, scopeId));
  observer.getState();
  return observer.subscribe(() => {});
}

test('a load evicts the least recently used scope above the limit', async () => {
  const { repository } = await openLargeScopes();

  await loadEachScope(repository);

  expect(SCOPE_IDS.filter(repository.store.isScopeLoaded)).toEqual(['b', 'c', 'd']);
});

test('scopes of subscribed queries are kept above the limit', async () => {
  const { repository } = await openLargeScopes();
  for (const id of SCOPE_IDS) subscribeToScope(repository, id);

  await loadEachScope(repository);
  await repository.loadScopes(['other']);

  expect(SCOPE_IDS.filter(repository.store.isScopeLoaded)).toEqual(SCOPE_IDS);
});

test('unsubscribing makes a scope evictable', async () => {
  const { repository } = await openLargeScopes();
  const unsubscribe = subscribeToScope(repository, 'a');

  unsubscribe();
  await loadEachScope(repository);

  expect(repository.store.isScopeLoaded('a')).toBe(false);
});

test('an evicted scope is read again with its last edit', async () => {
  const { repository } = await openLargeScopes();
  await putDesign(repository, 'a', ['edited']);

  await loadEachScope(repository);

  expect(await readQuery(repository, getGroupOrder, 'a')).toEqual(['edited']);
});

test('loads that are requested together share one SQL query', async () => {
  const { repository, database } = await openLargeScopes();
  const getAllAsync = jest.spyOn(database, 'getAllAsync');

  await Promise.all(SCOPE_IDS.map((id) => repository.loadScopes([id])));

  expect(getAllAsync).toHaveBeenCalledTimes(1);
});

test('a load does not notify the listeners for commits', async () => {
  const { repository } = await openLargeScopes();
  const listener = jest.fn();
  repository.store.subscribe(listener);

  await repository.loadScopes(['a']);

  expect(listener).not.toHaveBeenCalled();
});
