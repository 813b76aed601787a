import { toggleElement } from '../../domain/collections';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/formatNumber';
import type { ImportConfirmation } from '../../domain/resultImport/importChoices';
import type { ImportTarget } from '../../domain/resultImport/importTarget';
import { countConflicts, type ImportPlan } from '../../domain/resultImport/planImport';
import { useServices } from '../../services/Services';
import { ListSection } from '../../ui/content/ListSection';
import { ChoiceRow } from '../../ui/controls/ChoiceRow';
import { SELECTION_INDICATOR_SIZE } from '../../ui/controls/SelectionIndicator';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { formatTruncatedList } from './importText';
import { PreviewSection, type JumpTargetProps } from './PreviewSection';
import type { SectionProps } from './useImportDraft';

const TITLES: Record<ImportConfirmation, string> = {
  wellOnly: 'Match by well only',
  partialImport: 'Partial import',
  replacement: 'Replace old results',
};

function describeWellOnlyMatch(plan: ImportPlan): string {
  const conflictCount = countConflicts(plan);
  if (conflictCount === 0) return 'The file has no sample or gene names';
  return `Keep the plate’s layout despite ${formatCount(conflictCount, 'conflict')}`;
}

function describePartialImport(plan: ImportPlan): string {
  const assignedPositions = new Set(plan.assignments.map(({ well }) => well.position));
  const labels = new Set(
    plan.missingWells.map(({ position, geneName }) =>
      assignedPositions.has(position) ? `${geneName} in ${position}` : position,
    ),
  );
  return `${formatTruncatedList([...labels])} ${labels.size === 1 ? 'is' : 'are'} not in the file`;
}

export function ConfirmationSection({
  ref,
  plan,
  target,
  draft,
}: SectionProps & JumpTargetProps & { target: ImportTarget }) {
  const { clock } = useServices();
  const { requiredConfirmations, unchangedExclusions } = plan;
  if (requiredConfirmations.length === 0) return null;
  const checkedConfirmations = requiredConfirmations.filter((name) =>
    draft.choices.confirmations.includes(name),
  );
  const subtitles = {
    wellOnly: describeWellOnlyMatch(plan),
    partialImport: describePartialImport(plan),
    replacement:
      target.activeImport &&
      `The ${formatDate(target.activeImport.runDate, clock.getTimeMs())} import stays in Records`,
  };

  function toggleConfirmation(name: ImportConfirmation): void {
    draft.updateChoices({ confirmations: toggleElement(checkedConfirmations, name) });
  }

  return (
    <PreviewSection
      ref={ref}
      title="Confirm"
      detail={`${checkedConfirmations.length} of ${requiredConfirmations.length}`}
    >
      <ListSection leadingWidth={SELECTION_INDICATOR_SIZE}>
        {requiredConfirmations.map((name) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={TITLES[name]}
            subtitle={subtitles[name]}
            isChecked={checkedConfirmations.includes(name)}
            onPress={() => toggleConfirmation(name)}
          />
        ))}
      </ListSection>
      {unchangedExclusions.length > 0 && (
        <ListSection>
          <SwitchRow
            title={`Carry over ${formatCount(unchangedExclusions.length, 'exclusion')}`}
            subtitle="For wells whose value is unchanged"
            value={draft.choices.isCarryingOverExclusions}
            onChange={(isCarryingOverExclusions) =>
              draft.updateChoices({ isCarryingOverExclusions })
            }
          />
        </ListSection>
      )}
    </PreviewSection>
  );
}
