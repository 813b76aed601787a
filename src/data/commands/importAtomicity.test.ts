import { importRows } from '../../../test/support/importedPlate';
import { createSimulatedWells } from '../../../test/support/simulatedExports';
import { failEachStatement, listRecords, openReplica } from '../../../test/support/syncRecords';

test('a write failure at any statement of an import rolls back every write', async () => {
  const device = await openReplica();
  // 120 new samples need more than one INSERT statement.
  const meanCqs = Object.fromEntries(Array.from({ length: 120 }, (_, index) => [`S${index}`, 20]));
  const wells = createSimulatedWells({ GAPDH: meanCqs }, 384);

  const failureCount = await failEachStatement(
    device,
    () => importRows(device.repository, wells),
    () => listRecords(device, 'resultImport'),
  );

  expect(failureCount).toBeGreaterThan(2);
  expect(await listRecords(device, 'resultImport')).toHaveLength(1);
});
