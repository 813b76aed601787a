import { useState } from 'react';
import { type LayoutDraft, saveLayoutDraft } from '../../data/commands/plateLayouts';
import { useRepository } from '../../data/hooks';
import type { LayoutDestination, PlateDetail } from '../../data/queries/plates';
import type { StorageError } from '../../data/storage/storageError';
import { formatCount } from '../../domain/formatNumber';
import { findResultImpact } from '../../domain/plates/layoutChanges';
import { countWells } from '../../domain/plates/wellText';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { useStackNavigation } from '../common/routes';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { useWorkflowNavigation } from '../common/useWorkflowNavigation';
import { PlatedBanner, ResultImpactBanner } from './LayoutChangeBanners';

type ReplaceSheetProps = {
  detail: PlateDetail;
  draft: LayoutDraft;
  onConfirm: () => Promise<void>;
  onClose: () => void;
};

function ReplaceLayoutSheet({ detail, draft, ...sheetProps }: ReplaceSheetProps) {
  const { plate, layout, cqRows } = detail;
  const impact = findResultImpact(layout.wells, draft.wellsByPlate[0] ?? [], cqRows);
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Replace the layout?"
      message={`This replaces the ${formatCount(countWells(layout.wells), 'well')} now on ${plate.name}.`}
      confirmLabel="Replace"
      isDestructive
    >
      {detail.status === 'plated' && <PlatedBanner />}
      {impact && <ResultImpactBanner impact={impact} />}
    </ConfirmSheet>
  );
}

/** Saves a draft and opens its plate. It asks before it replaces wells. Render `sheets`. */
export function useSaveLayoutDraft(
  { experiment, plateDetail }: LayoutDestination,
  isDirty: boolean,
) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const { openNextStep } = useWorkflowNavigation();
  const showSnackbar = useSnackbar();
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty);
  const [saveError, setSaveError] = useState<StorageError | null>(null);
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<LayoutDraft | null>(null);

  async function commitDraft(draft: LayoutDraft): Promise<void> {
    if (!experiment) throw new Error('saveDraft requires a destination with an experiment');
    const destination = { experimentId: experiment.id, plate: plateDetail?.plate ?? null };
    const result = await saveLayoutDraft(repository, destination, draft);
    setUnconfirmedDraft(null);
    if (!result.ok) return setSaveError(result.error);
    allowLeaving();
    const plateCount = draft.wellsByPlate.length;
    if (plateCount > 1) {
      showSnackbar({ message: `Laid out on ${plateCount} plates` });
      const { experimentId } = destination;
      return openNextStep(experimentId, { name: 'ExperimentPlates', params: { experimentId } });
    }
    const params = { plateId: result.value.plate.id };
    if (plateDetail) navigation.popTo('PlateEditor', params);
    else navigation.replace('PlateEditor', params);
  }

  async function saveDraft(draft: LayoutDraft): Promise<void> {
    if (plateDetail && plateDetail.layout.wells.length > 0) setUnconfirmedDraft(draft);
    else await commitDraft(draft);
  }

  const sheets = (
    <>
      {unconfirmedDraft && plateDetail && (
        <ReplaceLayoutSheet
          detail={plateDetail}
          draft={unconfirmedDraft}
          onConfirm={() => commitDraft(unconfirmedDraft)}
          onClose={() => setUnconfirmedDraft(null)}
        />
      )}
      {discardSheet}
    </>
  );
  return { saveDraft, saveError, sheets };
}
