import Check from 'lucide-react-native/icons/check';
import { useQuery } from '../../data/hooks';
import { getVisibleItem } from '../../data/queries/catalog';
import { countOpenFlags } from '../../data/queries/dataChecks';
import { listWellMeasurements } from '../../data/queries/importMeasurements';
import { listPlatesWithoutResults } from '../../data/queries/importTarget';
import type { ResultImport } from '../../data/records/importRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatCount } from '../../domain/formatNumber';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { formatPlateQcLabel } from '../common/plateQcLabel';
import { QueryScreen } from '../common/QueryScreen';
import type { Destination } from '../common/routes';
import { getAnalysisDestination } from '../common/stages/analysisStage';
import { useWorkflowNavigation } from '../common/useWorkflowNavigation';
import { getCountNoun } from './importText';

type ImportOutcome = NonNullable<ReturnType<typeof getImportOutcome>>;
type Link = { label: string; destination: Destination };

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
    analysisDestination: getAnalysisDestination(reader, experimentId),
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
  return sentences.join(' ');
}

/** Returns the links in the order of the work: other plates, open flags, analysis. */
function listLinks(
  { id: importId, experimentId, plateId }: ResultImport,
  outcome: ImportOutcome,
): Link[] {
  const { flagCount, pendingPlateCount, analysisDestination } = outcome;
  const nextImport: Link = {
    label: 'Import the next plate',
    destination: { name: 'ResultImport', params: { experimentId } },
  };
  const checks: Link = {
    label: formatPlateQcLabel(flagCount),
    destination: { name: 'PlateQc', params: { importId } },
  };
  const analysis: Link = { label: 'Open analysis', destination: analysisDestination };
  return [
    ...(pendingPlateCount > 0 ? [nextImport] : []),
    ...(flagCount > 0 ? [checks, analysis] : [analysis, checks]),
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
