import Check from 'lucide-react-native/icons/check';
import { useQuery } from '../../data/hooks';
import { getVisibleItem, listPlans } from '../../data/queries/catalog';
import { countOpenFlags } from '../../data/queries/dataChecks';
import { listWellMeasurements } from '../../data/queries/importMeasurements';
import { listPlatesWithoutResults } from '../../data/queries/importTarget';
import type { ResultImport } from '../../data/records/importRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { includesName } from '../../domain/analysis/designVariables';
import { listPlanGeneNames } from '../../domain/analysis/planGenes';
import { formatCount } from '../../domain/formatNumber';
import type { Well } from '../../domain/plates/well';
import { isMeasurementRole } from '../../domain/plates/wellRoles';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { findOtherFlaggedPlate, formatPlateQcLabel, type Link } from '../common/plateQcLinks';
import { QueryScreen } from '../common/QueryScreen';
import type { Destination } from '../common/routes';
import { getAnalysisDestination } from '../common/stages/analysisStage';
import { useWorkflowNavigation } from '../common/useWorkflowNavigation';
import { getCountNoun } from './importText';

type ImportOutcome = NonNullable<ReturnType<typeof getImportOutcome>>;

/** A saved result would not show genes that its plan lacks, so those lead to the plan instead. */
function getDestinationForWells(
  reader: RecordReader,
  experimentId: string,
  wells: readonly Well[],
): Destination {
  const plan = listPlans(reader, experimentId).at(-1);
  const planGeneNames = plan ? listPlanGeneNames(plan.settings) : [];
  const hasNewGenes = wells.some(
    ({ role, geneName }) => isMeasurementRole(role) && !includesName(planGeneNames, geneName),
  );
  return hasNewGenes
    ? { name: 'PlanEditor', params: { experimentId, planId: plan?.id } }
    : getAnalysisDestination(reader, experimentId);
}

function getImportOutcome(reader: RecordReader, resultImport: ResultImport) {
  const plate = getVisibleItem(reader, 'plate', resultImport.plateId);
  if (!plate) return null;
  const wells = listWellMeasurements(reader, resultImport)
    .filter(({ rowIndex }) => rowIndex !== null)
    .map(({ well }) => well);
  const { experimentId } = resultImport;
  return {
    plateName: plate.name,
    wells,
    flagCount: countOpenFlags(reader, resultImport),
    pendingPlateCount: listPlatesWithoutResults(reader, experimentId).length,
    otherFlaggedPlate: findOtherFlaggedPlate(reader, resultImport),
    analysisDestination: getDestinationForWells(reader, experimentId, wells),
  };
}

function describeOutcome({ plateName, flagCount, pendingPlateCount }: ImportOutcome): string {
  const sentences = [
    `Saved to ${plateName}.`,
    flagCount === 0
      ? 'No well was flagged.'
      : `The data checks raised ${formatCount(flagCount, 'flag')}.`,
  ];
  if (pendingPlateCount > 0)
    sentences.push(`${formatCount(pendingPlateCount, 'plate')} still to import.`);
  return sentences.join('\n');
}

/** Returns the links in the order of the work: other plates, open flags, analysis. */
function listLinks(
  { id: importId, experimentId, plateId }: ResultImport,
  outcome: ImportOutcome,
): Link[] {
  const { flagCount, pendingPlateCount, otherFlaggedPlate, analysisDestination } = outcome;
  const nextImport: Link = {
    label: 'Import the next plate',
    destination: { name: 'ResultImport', params: { experimentId } },
  };
  const checks: Link = {
    label: formatPlateQcLabel(flagCount),
    destination: { name: 'PlateQc', params: { importId } },
  };
  const analysis: Link = { label: 'Open analysis', destination: analysisDestination };
  const review = flagCount > 0 ? checks : otherFlaggedPlate;
  return [
    ...(pendingPlateCount > 0 ? [nextImport] : []),
    ...(review ? [review, analysis] : [analysis, checks]),
    { label: 'Go to the plate', destination: { name: 'PlateEditor', params: { plateId } } },
  ];
}

export function ImportDoneView({ resultImport }: { resultImport: ResultImport }) {
  const { openNextStep } = useWorkflowNavigation();
  const { experimentId, fileName } = resultImport;
  return (
    <QueryScreen query={useQuery(getImportOutcome, resultImport)} title="Import results">
      {(outcome) => (
        <Screen
          header={<ScreenHeader title="Import results" subtitle={fileName} backStyle="close" />}
        >
          <EmptyState
            icon={Check}
            title={`${formatCount(outcome.wells.length, getCountNoun(outcome.wells))} imported`}
            message={describeOutcome(outcome)}
          >
            {listLinks(resultImport, outcome).map(({ label, destination }, index) => (
              <Button
                key={label}
                variant={index === 0 ? 'primary' : 'tonal'}
                label={label}
                onPress={() => openNextStep(experimentId, destination)}
              />
            ))}
          </EmptyState>
        </Screen>
      )}
    </QueryScreen>
  );
}
