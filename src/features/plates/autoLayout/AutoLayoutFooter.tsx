import type { LayoutDraft } from '../../../data/commands/plateLayouts';
import type { StorageError } from '../../../data/storage/storageError';
import { formatCount } from '../../../domain/formatNumber';
import {
  countRequiredWells,
  createAutoLayout,
  type InputProblem,
  listInputProblems,
  splitGenes,
} from '../../../domain/plates/autoLayout';
import { Button } from '../../../ui/controls/Button';
import { ValidationSummaryBar } from '../../../ui/feedback/ValidationSummaryBar';
import { FieldError } from '../../../ui/fields/FieldError';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Row } from '../../../ui/layout/Row';
import { SaveButton } from '../../common/SaveButton';
import type { AutoLayoutForm, AutoLayoutPlan, AutoLayoutSheetName } from './autoLayoutForm';

type AutoLayoutFooterProps = {
  form: AutoLayoutForm;
  plan: AutoLayoutPlan;
  hasExperiment: boolean;
  saveError: StorageError | null;
  onOpenSheet: (name: AutoLayoutSheetName) => void;
  onSave: (draft: LayoutDraft) => Promise<void>;
  onAddSamples: () => void;
};

const PROBLEM_LABELS: Record<InputProblem['code'], string> = {
  missingSamples: 'Add samples',
  missingGenes: 'Add genes',
  missingReferenceGene: 'Add a reference gene',
  missingTargetGene: 'Add a target gene',
  emptyName: 'Name every gene',
  nameTooLong: 'Shorten a gene name',
};

function CapacityOffers({ form, plan }: AutoLayoutFooterProps) {
  const plateCount = splitGenes({ ...plan.options, canSplit: true }).length;
  const canEnlarge = plan.options.format === 96;
  if (!canEnlarge && plateCount === 1) {
    return (
      <FieldError message="One gene alone overfills a plate. Use fewer samples or replicates." />
    );
  }
  const buttonProps = { flex: 1, variant: 'tonal', isCompact: true } as const;
  return (
    <Row align="stretch">
      {canEnlarge && (
        <Button
          {...buttonProps}
          label="Use 384 wells"
          onPress={() => form.updateSettings({ format: 384 })}
        />
      )}
      {plateCount > 1 && (
        <Button
          {...buttonProps}
          label={`Split over ${plateCount} plates`}
          onPress={() => form.updateSettings({ canSplit: true })}
        />
      )}
    </Row>
  );
}

function listOpenItems({ plan, hasExperiment, onOpenSheet, onAddSamples }: AutoLayoutFooterProps) {
  const items = listInputProblems(plan.options).map(({ code }) => ({
    key: code,
    label: PROBLEM_LABELS[code],
    onPress: code === 'missingSamples' ? onAddSamples : () => onOpenSheet('genes'),
  }));
  const experimentItem = {
    key: 'experiment',
    label: 'Name the experiment',
    onPress: () => onOpenSheet('experiment'),
  };
  return hasExperiment ? items : [experimentItem, ...items];
}

function formatSubmitLabel({ options }: AutoLayoutPlan): string {
  const plateCount = splitGenes(options).length;
  if (plateCount > 1) return `Fill ${plateCount} plates`;
  const wellCount = countRequiredWells(options).total;
  return wellCount === 0 ? 'Fill wells' : `Fill ${formatCount(wellCount, 'well')}`;
}

export function AutoLayoutFooter(props: AutoLayoutFooterProps) {
  const { options, draftSamples } = props.plan;
  const layout = createAutoLayout(options);
  return (
    <BottomActionBar>
      <ValidationSummaryBar title="Still needed" items={listOpenItems(props)} />
      {!layout.ok && layout.error.code === 'overCapacity' && <CapacityOffers {...props} />}
      <SaveButton
        label={formatSubmitLabel(props.plan)}
        error={props.saveError}
        isDisabled={!layout.ok || !props.hasExperiment}
        onPress={() =>
          layout.ok &&
          props.onSave({ format: options.format, wellsByPlate: layout.value, draftSamples })
        }
      />
    </BottomActionBar>
  );
}
