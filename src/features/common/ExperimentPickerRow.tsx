import { useState } from 'react';
import { useCatalogQuery } from '../../data/hooks';
import { getExperiment, listActiveExperiments } from '../../data/queries/experiments';
import { ListRow } from '../../ui/content/ListRow';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { NewExperimentSheet } from './NewExperimentSheet';

type ExperimentPickerRowProps = {
  experimentId: string | null;
  onChange: (experimentId: string) => void;
};

const NEW_EXPERIMENT_OPTION = { value: 'new', label: 'New experiment…' };

/** A form row that chooses an experiment or creates one. */
export function ExperimentPickerRow({ experimentId, onChange }: ExperimentPickerRowProps) {
  const experiments = useCatalogQuery(listActiveExperiments);
  const experiment = useCatalogQuery(getExperiment, experimentId ?? '');
  const [openSheet, setOpenSheet] = useState<'picker' | 'newExperiment' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectOption(value: string) {
    if (value === NEW_EXPERIMENT_OPTION.value) setOpenSheet('newExperiment');
    else onChange(value);
  }

  return (
    <>
      <ListRow
        title="Experiment"
        value={experiment?.name ?? 'Choose'}
        valueColor={experiment ? undefined : 'warning'}
        onPress={() => setOpenSheet(experiments.length > 0 ? 'picker' : 'newExperiment')}
      />
      {openSheet === 'picker' && (
        <OptionSheet
          title="Experiment"
          options={[
            NEW_EXPERIMENT_OPTION,
            ...experiments.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={experimentId}
          onChange={selectOption}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newExperiment' && (
        <NewExperimentSheet onCreated={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
