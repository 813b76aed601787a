import History from 'lucide-react-native/icons/history';
import { updatePlatedVolumes } from '../../data/commands/plating';
import { useRepository } from '../../data/hooks';
import type { PlatePipetting } from '../../data/queries/platePipetting';
import { formatCount } from '../../domain/formatNumber';
import { listReactionWells } from '../../domain/pipetting/reactionWells';
import type { Well } from '../../domain/plates/well';
import { formatPositionRanges } from '../../domain/plates/wellText';
import { Banner } from '../../ui/feedback/Banner';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';

export function MissingGeneBanner({ wells }: { wells: readonly Well[] }) {
  const positions = listReactionWells(wells)
    .filter((well) => well.geneNames.length === 0)
    .map((well) => well.position);
  if (positions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`No gene in ${formatCount(positions.length, 'well')}`}
      message={`No mix covers ${formatPositionRanges(positions)}.`}
    />
  );
}

export function PlatingChangeBanner({ pipetting }: { pipetting: PlatePipetting }) {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  if (!pipetting.hasChangedSincePlating) return null;

  async function updateStock(): Promise<void> {
    const result = await updatePlatedVolumes(repository, pipetting.plate.id);
    if (!result.ok) showSaveFailure(result.error);
  }

  return (
    <Banner
      tone="warning"
      icon={History}
      title="Changed after plating"
      message="The stock still counts the cDNA of the earlier layout and recipe."
      action={{ label: 'Update stock', onPress: updateStock }}
    />
  );
}
