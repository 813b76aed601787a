import { createResultRow } from '../../../test/support/importedPlate';
import { selectSource } from './selectSource';

test('selectSource converts well number 25 again for a 384-well plate', () => {
  const file = { rows: [createResultRow({ position: 'C01' })], numericPositionFormat: 96 };

  expect(selectSource(file, null, 384).rows).toMatchObject([{ position: 'B01' }]);
});

test('selectSource reads well number 25 as B01 if its sample is named B1', () => {
  const rows = [createResultRow({ position: 'C01', sampleName: 'B1' })];

  const source = selectSource({ rows, numericPositionFormat: 96 }, null, null);

  expect(source).toMatchObject({ rows: [{ position: 'B01' }], numericPositionFormat: 384 });
});
