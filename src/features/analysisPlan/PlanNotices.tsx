import { formatSkipReason } from '../../domain/analysis/analysisText';
import { includesName } from '../../domain/analysis/designVariables';
import { applyQuestion } from '../../domain/analysis/planFactors';
import { listPlanGeneNames } from '../../domain/analysis/planGenes';
import { hasRepeatedSources } from '../../domain/analysis/planProblems';
import { listUnassignedSamples } from '../../domain/analysis/planReview';
import { getVariableLabels } from '../../domain/analysis/planText';
import { formatCount } from '../../domain/formatNumber';
import { GeneSymbol } from '../../ui/content/Text';
import { Banner } from '../../ui/feedback/Banner';
import { useStackNavigation } from '../common/routes';
import { usePlanFormContext } from './usePlanForm';
import { useSkippedGenes } from './useSkippedGenes';

function UnassignedSamplesNotice() {
  const navigation = useStackNavigation();
  const { data, design, settings } = usePlanFormContext();
  const sampleCount = listUnassignedSamples(design, settings).length;
  if (sampleCount === 0) return null;
  const levelLabels = settings.factors.map(({ variable }) => getVariableLabels(variable).level);
  return (
    <Banner
      tone="warning"
      title={`${formatCount(sampleCount, 'sample')} without a ${levelLabels.join(' or ')}`}
      message="A sample needs one to be analysed."
      action={{
        label: 'Assign',
        onPress: () => navigation.navigate('DesignTable', { experimentId: data.experiment.id }),
      }}
    />
  );
}

/** A plan that was saved before a plate was imported lacks that plate's genes. */
function UnusedGenesNotice() {
  const { data, wellIndex, settings, updateSettings } = usePlanFormContext();
  if (!data.plan) return null;
  const usedNames = [data.plan.settings, settings].flatMap(listPlanGeneNames);
  const geneNames = [...wellIndex.values()]
    .filter((gene) => !gene.hasReferenceWells && !includesName(usedNames, gene.name))
    .map((gene) => gene.name);
  if (geneNames.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      title={`${formatCount(geneNames.length, 'measured target')} not in this plan`}
      action={{
        label: 'Add',
        onPress: () =>
          updateSettings({ targetGeneNames: [...settings.targetGeneNames, ...geneNames] }),
      }}
    />
  );
}

function UnmatchedSourcesNotice() {
  const { design, settings, updateSettings } = usePlanFormContext();
  if (
    settings.isMatchedBySource ||
    settings.factors.length === 2 ||
    !hasRepeatedSources(design.samples, settings)
  )
    return null;
  const question = settings.question === 'twoGroups' ? 'paired' : settings.question;
  return (
    <Banner
      tone="warning"
      title="Donors appear in several conditions"
      message="This test treats their samples as independent."
      action={{
        label: 'Match',
        onPress: () => updateSettings(applyQuestion(settings, design, question)),
      }}
    />
  );
}

function SkippedTestsNotice() {
  const { data, settings } = usePlanFormContext();
  const [firstGene, ...otherGenes] = useSkippedGenes(data.experimentData, settings);
  if (!firstGene) return null;
  const { cause, remedy } = formatSkipReason(firstGene.reason);
  const title = (
    <>
      No test will run for <GeneSymbol>{firstGene.geneName}</GeneSymbol>
      {otherGenes.length > 0 && ` and ${formatCount(otherGenes.length, 'other gene')}`}
    </>
  );
  return <Banner tone="warning" title={title} message={`${cause} ${remedy}`} />;
}

/** Warnings that do not block the run. */
export function PlanNotices() {
  const { problems } = usePlanFormContext();
  const isDesignComplete = problems.every(({ code }) => code === 'missingEfficiency');
  return (
    <>
      <UnassignedSamplesNotice />
      <UnusedGenesNotice />
      <UnmatchedSourcesNotice />
      {isDesignComplete && <SkippedTestsNotice />}
    </>
  );
}
