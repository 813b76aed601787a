import { useLocalValue } from '../../../data/hooks';
import type { ResultImpact } from '../../../domain/plates/layoutChanges';
import { formatPositionRanges } from '../../../domain/plates/wellText';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { PlatedBanner, ResultImpactBanner } from '../LayoutChangeBanners';

type ChangeConfirmationSheetProps = {
  /** `null` for a plate that is plated and has no results yet. */
  impact: ResultImpact | null;
  overwrittenPositions: readonly string[];
  onConfirm: () => Promise<void>;
  onClose: () => void;
};

export function ChangeConfirmationSheet({
  impact,
  overwrittenPositions,
  ...sheetProps
}: ChangeConfirmationSheetProps) {
  const { cqTerm } = useLocalValue('units');
  if (!impact) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title="Change plated wells?"
        message={`This changes ${formatPositionRanges(overwrittenPositions)}.`}
        confirmLabel="Change wells"
      >
        <PlatedBanner />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Change wells that have results?"
      message={`The raw ${cqTerm} values stay with their wells and are never changed.`}
      confirmLabel="Change wells"
    >
      <ResultImpactBanner impact={impact} />
    </ConfirmSheet>
  );
}
