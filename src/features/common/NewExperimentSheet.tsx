import { createExperiment } from '../../data/commands/experiments';
import { useRepository } from '../../data/hooks';
import { NameSheet } from './NameSheet';

type NewExperimentSheetProps = { onCreated: (experimentId: string) => void; onClose: () => void };

export function NewExperimentSheet({ onCreated, onClose }: NewExperimentSheetProps) {
  const repository = useRepository();
  return (
    <NameSheet
      title="New experiment"
      placeholder="LPS response in BMDM"
      submitLabel="Create experiment"
      saveName={(name) => createExperiment(repository, { name })}
      onSaved={(experiment) => onCreated(experiment.id)}
      onClose={onClose}
    />
  );
}
