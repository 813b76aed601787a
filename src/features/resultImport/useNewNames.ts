import type { ImportRequest } from '../../data/commands/importResults';
import { useCatalogQuery } from '../../data/hooks';
import { listPlates, listVisibleItems } from '../../data/queries/catalog';
import type { RecordReader } from '../../data/storage/recordReader';
import { collectNameKeys, createNumberedName, createUniqueName } from '../../domain/names';
import type { ImportTarget } from '../../domain/resultImport/importTarget';
import type { ImportDraft } from './useImportDraft';

export type NewNames = ImportRequest['newNames'];

function getDefaultNames(reader: RecordReader, fileName: string, experimentId: string): NewNames {
  const baseName = fileName.replace(/\.\w{1,5}$/, '').trim() || 'Imported results';
  return {
    experiment: createUniqueName(baseName, collectNameKeys(listVisibleItems(reader, 'experiment'))),
    plate: createNumberedName(
      'Plate',
      listPlates(reader, experimentId).map((plate) => plate.name),
    ),
  };
}

/** Returns the names for an experiment and a plate that the import creates. */
export function useNewNames(fileName: string, target: ImportTarget, draft: ImportDraft): NewNames {
  return {
    ...useCatalogQuery(getDefaultNames, fileName, target.experiment?.id ?? ''),
    ...draft.typedNames,
  };
}
