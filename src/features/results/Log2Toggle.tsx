import { saveChartOptions } from '../../data/commands/chartOptions';
import { useRepository } from '../../data/hooks';
import { Chip } from '../../ui/controls/Chip';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';
import { useOpenResult } from './resultContext';

export function Log2Toggle() {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  const { item, options } = useOpenResult();

  async function toggleLog2(): Promise<void> {
    const outcome = await saveChartOptions(repository, item.planId, { isLog2: !options.isLog2 });
    if (!outcome.ok) showSaveFailure(outcome.error);
  }

  return <Chip role="checkbox" label="Log₂" isSelected={options.isLog2} onPress={toggleLog2} />;
}
