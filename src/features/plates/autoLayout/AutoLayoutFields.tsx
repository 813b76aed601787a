import { formatCount } from '../../../domain/formatNumber';
import { listDistinctNames } from '../../../domain/names';
import { type AutoLayoutOptions, listOtherPlateWells } from '../../../domain/plates/autoLayout';
import { getGeneRole, type LayoutGene } from '../../../domain/plates/layoutGenes';
import type { LayoutSample } from '../../../domain/plates/layoutSamples';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { GeneSymbol, Text } from '../../../ui/content/Text';
import { StepperRow } from '../../../ui/controls/StepperRow';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { Banner } from '../../../ui/feedback/Banner';
import { TextField } from '../../../ui/fields/TextField';
import { Row } from '../../../ui/layout/Row';
import { RoleSwatch } from '../../../ui/plate/RoleLegend';
import { SPACING } from '../../../ui/theme/tokens';
import { FormatRow } from '../FormatRow';
import { NAME_LIST_RULES } from '../nameListRules';
import type { AutoLayoutForm, AutoLayoutPlan, AutoLayoutSheetName } from './autoLayoutForm';

type AutoLayoutFieldsProps = {
  form: AutoLayoutForm;
  plan: AutoLayoutPlan;
  hasExistingSamples: boolean;
  onOpenSheet: (name: AutoLayoutSheetName) => void;
};

const MAX_WELL_REPLICATE_COUNT = 12;
const MAX_GENE_SUMMARY_LENGTH = 14;

function formatSampleSummary(samples: readonly LayoutSample[]): string {
  const groupNames = listDistinctNames(samples.map((sample) => sample.groupName));
  if (groupNames.length === 0) return String(samples.length);
  const groupText = groupNames.length > 2 ? `${groupNames.length} groups` : groupNames.join(', ');
  return `${samples.length} in ${groupText}`;
}

function GeneSummary({ genes }: { genes: readonly LayoutGene[] }) {
  return (['target', 'reference'] as const).map((role) => {
    const names = genes.filter((gene) => getGeneRole(gene) === role).map((gene) => gene.name);
    if (names.length === 0) return null;
    const nameList = names.join(', ');
    return (
      <Row key={role} gap={SPACING.xs} style={{ maxWidth: '35%' }}>
        <RoleSwatch wellRole={role} />
        <Text
          variant="label"
          weight="400"
          color="textSecondary"
          numberOfLines={1}
          style={{ flexShrink: 1 }}
        >
          {nameList.length > MAX_GENE_SUMMARY_LENGTH ? (
            formatCount(names.length, role)
          ) : (
            <GeneSymbol>{nameList}</GeneSymbol>
          )}
        </Text>
      </Row>
    );
  });
}

/** Names the references on other plates that a layout without its own reference relies on. */
function OtherReferencesBanner({ options }: { options: AutoLayoutOptions }) {
  const { genes, samples } = options;
  if (genes.length === 0 || genes.some((gene) => gene.isReference)) return null;
  const referenceWells = listOtherPlateWells(options, 'reference');
  if (referenceWells.length === 0) return null;
  const geneNames = listDistinctNames(referenceWells.map((well) => well.geneName));
  const missingSampleCount =
    samples.length - new Set(referenceWells.map((well) => well.sampleId)).size;
  const message = (
    <>
      Uses <GeneSymbol>{geneNames.join(', ')}</GeneSymbol> from your other plates.
    </>
  );
  return missingSampleCount === 0 ? (
    <Banner tone="neutral" title="No reference on this plate" message={message} />
  ) : (
    <Banner
      tone="warning"
      title={`No reference yet for ${formatCount(missingSampleCount, 'sample')}`}
      message={message}
    />
  );
}

export function AutoLayoutFields({
  form,
  plan,
  hasExistingSamples,
  onOpenSheet,
}: AutoLayoutFieldsProps) {
  const { settings, updateSettings } = form;
  const { genes, samples } = plan.options;
  const noRtSampleCount = samples.filter((sample) => sample.hasNoRtControl).length;
  const newSampleCount = plan.draftSamples.length;
  return (
    <>
      {!hasExistingSamples && (
        <TextField
          control={form.control}
          name="groupText"
          rules={NAME_LIST_RULES}
          label="Sample groups, separated by commas"
          placeholder="e.g. Control, LPS"
          enterKeyHint="done"
        />
      )}
      <OtherReferencesBanner options={plan.options} />
      <ListSection>
        <FormatRow format={settings.format} onChange={(format) => updateSettings({ format })} />
        {hasExistingSamples && (
          <ListRow
            title="Samples"
            value={formatSampleSummary(plan.samples)}
            onPress={() => onOpenSheet('samples')}
          />
        )}
        <ListRow
          title="Genes"
          value={genes.length === 0 ? 'None yet' : undefined}
          trailing={<GeneSummary genes={genes} />}
          onPress={() => onOpenSheet('genes')}
        />
        <StepperRow
          isEditable
          title="Biological replicates"
          subtitle={
            newSampleCount > 0 ? `Creates ${formatCount(newSampleCount, 'sample')}` : undefined
          }
          value={plan.replicateCount}
          min={1}
          max={plan.maxReplicateCount}
          onChange={(biologicalReplicateCount) => updateSettings({ biologicalReplicateCount })}
        />
        <StepperRow
          isEditable
          title="Technical replicates"
          value={settings.technicalReplicateCount}
          min={1}
          max={MAX_WELL_REPLICATE_COUNT}
          onChange={(technicalReplicateCount) => updateSettings({ technicalReplicateCount })}
        />
        <StepperRow
          isEditable
          title="NTC wells per gene"
          subtitle={
            settings.ntcCountPerGene === 0 ? 'Without one, contamination goes unnoticed' : undefined
          }
          value={settings.ntcCountPerGene}
          min={0}
          max={MAX_WELL_REPLICATE_COUNT}
          onChange={(ntcCountPerGene) => updateSettings({ ntcCountPerGene })}
        />
        <ListRow
          title="No-RT controls"
          value={noRtSampleCount === 0 ? 'None' : formatCount(noRtSampleCount, 'sample')}
          onPress={() => onOpenSheet('noRt')}
        />
        <SwitchRow
          title="Split over plates if needed"
          subtitle="Each gene stays on one plate"
          value={settings.canSplit}
          onChange={(canSplit) => updateSettings({ canSplit })}
        />
      </ListSection>
    </>
  );
}
