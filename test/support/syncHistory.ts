// The steps of a random two-device history. Each edit writes a unique text, `Edit N`, and
// `history.expectedTexts` holds the texts that no user has knowingly replaced or purged.
import { createBatch } from '../../src/data/commands/batches';
import { excludeWell, restoreWell } from '../../src/data/commands/dataChecks';
import { createExperiment } from '../../src/data/commands/experiments';
import { renameItem } from '../../src/data/commands/listItems';
import { saveLayoutDraft } from '../../src/data/commands/plateLayouts';
import { purgeItems } from '../../src/data/commands/purgeItems';
import { saveSamples } from '../../src/data/commands/saveSamples';
import { restoreItems, trashItems } from '../../src/data/commands/trash';
import { listVisibleItems } from '../../src/data/queries/catalog';
import { listSamples } from '../../src/data/queries/samples';
import { listTrashEntries } from '../../src/data/queries/trash';
import { isItemType } from '../../src/data/records/listRecords';
import { restoreOverwrittenEdit } from '../../src/data/sync/overwrittenEdits';
import { createWell } from '../../src/domain/plates/well';
import { SyncError } from '../../src/sync/syncError';
import { createOpenBackup, restoreToDevice } from './backupFiles';
import {
  dumpRecords,
  dumpTables,
  listEdits,
  markAsPaired,
  rollBackDatabase,
  syncReplicas,
} from './syncRecords';
import { readQuery, unwrapResult } from './testRepository';

const CONTENT_TYPES = { plate: ['plateLayout', 'plateRecipe'], resultImport: ['cqTable'] };

/** Returns the live rows whose owner or content is missing. */
export function listIncompleteRows(rows) {
  const liveRows = rows.filter(({ type, json }) => json && type !== 'trashEntry');
  const keys = new Set(liveRows.map(({ type, id }) => `${type}/${id}`));
  const ownerIds = new Set(
    liveRows.filter((row) => row.scope_id === 'catalog').map(({ id }) => id),
  );
  return liveRows.filter(({ type, id, scope_id: scopeId, json }) => {
    const { experimentId, batchId, plateId } = JSON.parse(json);
    const hasOwners = [scopeId, experimentId, batchId, plateId].every(
      (ownerId) => ownerId === undefined || ownerId === 'catalog' || ownerIds.has(ownerId),
    );
    const hasContent = (CONTENT_TYPES[type] ?? []).every((contentType) =>
      keys.has(`${contentType}/${id}`),
    );
    return !hasOwners || !hasContent;
  });
}

export function listEditTexts(rows) {
  return rows.flatMap(({ json }) => json?.match(/Edit \d+/g) ?? []);
}

function listCandidates(reader, type) {
  if (type === 'trashEntry') return listTrashEntries(reader);
  if (type !== 'rnaSample') return listVisibleItems(reader, type);
  return listVisibleItems(reader, 'experiment').flatMap(({ id }) => listSamples(reader, id));
}

/** Purging an item also discards its children that were waiting in `deleted_records`. */
async function listRecoverableChildIds({ database }, ownerIds) {
  const rows = await database.getAllAsync('SELECT id, json FROM deleted_records');
  return rows
    .filter(({ json }) => {
      const { experimentId, batchId, plateId } = JSON.parse(json) ?? {};
      return [experimentId, batchId, plateId].some((ownerId) => ownerIds.includes(ownerId));
    })
    .map(({ id }) => id);
}

/** Removes the texts that a command replaced, and the overwritten edits of the items it purged. */
async function updateExpectedTexts({ history, device, peer, text }, previousRows) {
  const rows = await dumpRecords(device);
  const liveKeys = new Set(rows.filter(({ json }) => json).map(({ type, id }) => `${type}/${id}`));
  const purgedIds = previousRows
    .filter(({ type, id, json }) => isItemType(type) && json && !liveKeys.has(`${type}/${id}`))
    .map(({ id }) => id);
  purgedIds.push(...(await listRecoverableChildIds(device, purgedIds)));
  const texts = listEditTexts(rows.filter((row) => !purgedIds.includes(row.scope_id)));
  const purgedEdits = [...(await listEdits(device)), ...(await listEdits(peer))].filter(
    ({ id, scopeId }) => purgedIds.includes(id) || purgedIds.includes(scopeId),
  );
  for (const previousText of listEditTexts([...previousRows, ...purgedEdits])) {
    if (!texts.includes(previousText)) history.expectedTexts.delete(previousText);
  }
  if (texts.includes(text)) history.expectedTexts.add(text);
}

/** The step runs `runCommand` on one visible item of `type`, by default of the step's `itemType`. */
function createCommandStep(type, runCommand) {
  return async (step) => {
    const { repository } = step.device;
    const items = await readQuery(repository, listCandidates, type ?? step.itemType);
    if (items.length === 0) return;
    const previousRows = await dumpRecords(step.device);
    await runCommand(repository, items[step.count % items.length], step);
    await updateExpectedTexts(step, previousRows);
  };
}

function renameSampleOrItem(repository, item, { itemType, text }) {
  if (itemType !== 'rnaSample') return renameItem(repository, itemType, item.id, text);
  const batch = { id: item.batchId, experimentId: item.experimentId };
  return saveSamples(repository, batch, {
    updates: [{ sampleId: item.id, changes: { name: text } }],
  });
}

function saveLayout(repository, experimentId, plate, geneName) {
  const wellsByPlate = [[createWell('A01', { geneName, role: 'ntc' })]];
  return saveLayoutDraft(
    repository,
    { experimentId, plate },
    { format: 96, wellsByPlate, draftSamples: [] },
  );
}

export const EDIT_STEPS = {
  rename: createCommandStep(null, renameSampleOrItem),
  async addExperiment({ history, device, text }) {
    unwrapResult(await createExperiment(device.repository, { name: text }));
    history.expectedTexts.add(text);
  },
  addBatch: createCommandStep('experiment', (repository, { id }, { text }) =>
    createBatch(repository, { experimentId: id, name: text, extractionDate: '2027-01-09' }),
  ),
  addSample: createCommandStep('rnaBatch', (repository, batch, { text }) =>
    saveSamples(repository, batch, { newSamples: [{ name: text }] }),
  ),
  addPlate: createCommandStep('experiment', (repository, { id }, { text }) =>
    saveLayout(repository, id, null, text),
  ),
  editLayout: createCommandStep('plate', (repository, plate, { text }) =>
    saveLayout(repository, plate.experimentId, plate, text),
  ),
  excludeWell: createCommandStep('resultImport', (repository, { id }, { text }) =>
    excludeWell(repository, { importId: id, rowIndex: 0, reason: text }),
  ),
  restoreWell: createCommandStep('resultImport', (repository, { id }) =>
    restoreWell(repository, { importId: id, rowIndex: 0 }),
  ),
};

export const TRASH_STEPS = {
  trash: createCommandStep(null, (repository, item, { itemType }) =>
    trashItems(repository, itemType, [item]),
  ),
  trashAndPurge: createCommandStep(null, async (repository, item, { itemType }) => {
    await trashItems(repository, itemType, [item]);
    await purgeItems(repository, [item.id]);
  }),
  purge: createCommandStep('trashEntry', (repository, { id }) => purgeItems(repository, [id])),
  restoreFromTrash: createCommandStep('trashEntry', (repository, { id }) =>
    restoreItems(repository, [id]),
  ),
};

async function ignoreSyncError(pendingSync) {
  await pendingSync.catch((error) => {
    if (!(error instanceof SyncError)) throw error;
  });
}

export const SYNC_STEPS = {
  sync: ({ device, peer }) => syncReplicas(device, peer),
  dropConnection: ({ device, peer, count }) => ignoreSyncError(syncReplicas(device, peer, count)),
  async failWrite({ device, peer, count, isAlternative }) {
    const { database } = isAlternative ? peer : device;
    database.failWrites(count);
    await ignoreSyncError(syncReplicas(device, peer));
    database.allowWrites();
  },
};

export const DEVICE_STEPS = {
  shiftClock: ({ device, offsetMs }) => device.clock.advanceTime(offsetMs),
  pairAgain: ({ device, peer }) => markAsPaired(device, peer),
  async createBackup({ history, device }) {
    // A backup cannot hold the part of an item that has not arrived yet.
    if (listIncompleteRows(await dumpRecords(device)).length > 0) return;
    history.backup = await createOpenBackup(device);
  },
  async restoreBackup({ history, device, isAlternative }) {
    unwrapResult(
      await restoreToDevice(device, history.backup, isAlternative ? 'backup' : 'device'),
    );
  },
  async restoreEdit({ device }) {
    const edit = (await listEdits(device)).find(({ canRestore }) => canRestore);
    if (!edit) return;
    unwrapResult(await restoreOverwrittenEdit(device.repository, edit, device.clock.getTimeMs()));
  },
};

/** The operating system replaces a database with an earlier copy, which can lose edits. */
export const ROLLBACK_STEPS = {
  async copyDatabase({ history, device }) {
    history.databaseCopies.set(device, await dumpTables(device));
  },
  async rollBack({ history, device }) {
    await rollBackDatabase(device, history.databaseCopies.get(device));
  },
};
