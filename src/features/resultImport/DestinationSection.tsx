import { useState } from 'react';
import { useCatalogQuery } from '../../data/hooks';
import { listImports, listPlates } from '../../data/queries/catalog';
import { listActiveExperiments } from '../../data/queries/experiments';
import type { RecordReader } from '../../data/storage/recordReader';
import type { ImportTarget } from '../../domain/resultImport/importTarget';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { OptionSheet, type Option } from '../../ui/sheets/OptionSheet';
import { RenamableRow } from './RenamableRow';
import type { ImportDraft } from './useImportDraft';
import type { NewNames } from './useNewNames';

type DestinationRowProps = {
  title: string;
  /** `null` for a new item. */
  item: { id: string; name: string } | null;
  newName: string;
  options: Option<string>[];
  onSelect: (id: string | null) => void;
  onRename: (name: string) => void;
};

function listPlateOptions(reader: RecordReader, experimentId: string): Option<string>[] {
  const importedPlateIds = new Set(listImports(reader, experimentId).map(({ plateId }) => plateId));
  return listPlates(reader, experimentId).map(({ id, name }) => ({
    value: id,
    label: name,
    description: importedPlateIds.has(id) ? 'Has results' : 'No results yet',
  }));
}

function DestinationRow({
  title,
  item,
  newName,
  options,
  onSelect,
  onRename,
}: DestinationRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newItemLabel = `New ${title.toLowerCase()}`;
  return (
    <RenamableRow name={newName} onRename={item ? null : onRename}>
      <ListRow
        title={item ? title : newItemLabel}
        value={item?.name ?? newName}
        onPress={options.length > 0 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: newItemLabel }, ...options]}
          value={item?.id ?? null}
          onChange={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </RenamableRow>
  );
}

export function DestinationSection({
  target,
  newNames,
  draft,
}: {
  target: ImportTarget;
  newNames: NewNames;
  draft: ImportDraft;
}) {
  const experimentId = target.experiment?.id ?? null;
  const experiments = useCatalogQuery(listActiveExperiments);
  const plateOptions = useCatalogQuery(listPlateOptions, experimentId ?? '');
  return (
    <ListSection>
      <DestinationRow
        title="Experiment"
        item={target.experiment}
        newName={newNames.experiment}
        options={experiments.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={(id) =>
          draft.updateSelection({ destination: { experimentId: id, plateId: null } })
        }
        onRename={(experiment) => draft.setTypedNames({ ...draft.typedNames, experiment })}
      />
      <DestinationRow
        title="Plate"
        item={target.plate}
        newName={newNames.plate}
        options={plateOptions}
        onSelect={(plateId) => draft.updateSelection({ destination: { experimentId, plateId } })}
        onRename={(plate) => draft.setTypedNames({ ...draft.typedNames, plate })}
      />
    </ListSection>
  );
}
