import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useQuery } from '../../data/hooks';
import { getVisibleItem } from '../../data/queries/catalog';
import { countOpenFlags } from '../../data/queries/dataChecks';
import { listWellMeasurements } from '../../data/queries/importMeasurements';
import type { ResultImport } from '../../data/records/importRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatCount } from '../../domain/formatNumber';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { QueryScreen } from '../common/QueryScreen';
import { useStackNavigation } from '../common/routes';
import { getCountNoun } from './importText';
import { useReturnToPlate } from './useReturnToPlate';

function getImportOutcome(reader: RecordReader, resultImport: ResultImport) {
  const plate = getVisibleItem(reader, 'plate', resultImport.plateId);
  if (!plate) return null;
  const wells = listWellMeasurements(reader, resultImport)
    .filter(({ rowIndex }) => rowIndex !== null)
    .map(({ well }) => well);
  return { plateName: plate.name, wells, flagCount: countOpenFlags(reader, resultImport) };
}

function describeFlags(flagCount: number): string {
  if (flagCount === 0) return 'No well was flagged.';
  return `The data checks raised ${formatCount(flagCount, 'flag')} to review.`;
}

export function ImportDoneView({ resultImport }: { resultImport: ResultImport }) {
  const navigation = useStackNavigation();
  const returnToPlate = useReturnToPlate();
  const { id: importId, experimentId, plateId, fileName } = resultImport;
  return (
    <QueryScreen query={useQuery(getImportOutcome, resultImport)} title="Import results">
      {({ plateName, wells, flagCount }) => (
        <Screen
          header={<ScreenHeader title="Import results" subtitle={fileName} backStyle="close" />}
        >
          <EmptyState
            icon={Check}
            title={`${formatCount(wells.length, getCountNoun(wells))} imported`}
            message={`Saved to ${plateName}. ${describeFlags(flagCount)}`}
          >
            <Button
              label="Open analysis"
              onPress={() => navigation.replace('PlanEditor', { experimentId })}
            />
            <Button
              variant={flagCount > 0 ? 'warning' : 'tonal'}
              icon={flagCount > 0 ? Flag : undefined}
              label="Data checks"
              onPress={() => navigation.replace('PlateQc', { importId })}
            />
            <Button
              variant="tonal"
              label="Go to the plate"
              onPress={() => returnToPlate(plateId)}
            />
          </EmptyState>
        </Screen>
      )}
    </QueryScreen>
  );
}
