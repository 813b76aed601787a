import { View } from 'react-native';
import type {
  Measurement,
  ResultContent,
  ResultWell,
} from '../../../domain/analysis/resultContent';
import { getElement } from '../../../domain/collections';
import { formatWellStatus } from '../../../domain/dataChecks/wellStatusText';
import { formatCq } from '../../../domain/formatNumber';
import { getConditionLabel } from '../../../domain/results/resultDesign';
import type { SampleRow } from '../../../formats/exports/sampleTable';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { MetricValue } from '../../../ui/content/MetricValue';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { GeneSymbol, Text } from '../../../ui/content/Text';
import { Banner } from '../../../ui/feedback/Banner';
import { Row } from '../../../ui/layout/Row';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SPACING } from '../../../ui/theme/tokens';
import { useOpenResult } from '../resultContext';

/** Returns the measurements behind a sample's value, or all candidates if it has no value. */
function listMeasurements(
  result: ResultContent,
  { gene, sample, expression }: SampleRow,
): Measurement[] {
  if (expression) {
    const indexes = [expression.targetMeasurementIndex, ...expression.referenceMeasurementIndexes];
    return indexes.map((index) => getElement(result.measurements, index));
  }
  const geneNames = [gene.geneName, ...result.settings.referenceGeneNames];
  return result.measurements.filter(
    ({ sampleIndex, geneName }) =>
      result.samples[sampleIndex] === sample && geneNames.includes(geneName),
  );
}

function WellRow({ well }: { well: ResultWell }) {
  const isUsed = well.status === 'detected';
  const status = [formatWellStatus(well.status), well.exclusionReason].filter(Boolean).join(': ');
  return (
    <ListRow
      title={well.position}
      subtitle={isUsed ? undefined : status}
      trailing={
        <Text
          variant="numberSmall"
          color={isUsed ? 'textPrimary' : 'textSecondary'}
          style={well.status === 'excluded' && { textDecorationLine: 'line-through' }}
        >
          {formatCq(well.cq)}
        </Text>
      }
    />
  );
}

/** The wells behind one sample's value for one gene. */
export function SampleWellsSheet({ row, onClose }: { row: SampleRow; onClose: () => void }) {
  const { result, cqTerm } = useOpenResult();
  const { sample, expression, note } = row;
  const details = [getConditionLabel(result, row.conditionIndex), sample.sourceName];
  return (
    <Sheet title={sample.name} subtitle={details.filter(Boolean).join(' · ')} onClose={onClose}>
      {note !== null && <Banner tone={expression ? 'neutral' : 'warning'} title={note} />}
      {expression && (
        <Row justify="space-between" isWrapping style={{ paddingHorizontal: SPACING.xs }}>
          <MetricValue label={`Target ${cqTerm}`} value={formatCq(expression.targetCq)} />
          <MetricValue label={`Reference ${cqTerm}`} value={formatCq(expression.referenceCq)} />
          <MetricValue label={`Δ${cqTerm}`} value={formatCq(expression.deltaCq)} />
        </Row>
      )}
      {expression && result.calibrations.length > 0 && (
        <Banner
          tone="neutral"
          title="Inter-run calibration"
          message="The values above are after any calibration. The wells below are raw."
        />
      )}
      {listMeasurements(result, row).map(({ geneName, runIndex, meanCq, wells }, index) => (
        <View key={index} style={{ gap: SPACING.xs }}>
          <SectionHeader
            title={<GeneSymbol>{geneName}</GeneSymbol>}
            detail={`Mean ${formatCq(meanCq)} · ${getElement(result.runs, runIndex).plateName}`}
          />
          <ListSection>
            {wells.map((well) => (
              <WellRow key={well.position} well={well} />
            ))}
          </ListSection>
        </View>
      ))}
    </Sheet>
  );
}
