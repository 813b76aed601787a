import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { ImportDetails } from '../../../data/queries/importDetails';
import type { Finding } from '../../../domain/dataChecks/flag';
import { formatFinding } from '../../../domain/dataChecks/flagText';
import type { WellMeasurement } from '../../../domain/resultImport/joinWellMeasurements';
import { StatusBadge } from '../../../ui/content/StatusBadge';
import { Text } from '../../../ui/content/Text';
import { Row } from '../../../ui/layout/Row';
import { useSheetContentWidth } from '../../../ui/sheets/Sheet';
import { SPACING } from '../../../ui/theme/tokens';
import { ReplicatePlot } from './ReplicatePlot';
import { RawCq } from './WellText';

type WellFindingsProps = {
  details: ImportDetails;
  measurement: WellMeasurement;
  openFindings: readonly Finding[];
  keptFindings: readonly Finding[];
};

/** A well's raw value, what the checks found in it, and its replicates. */
export function WellFindings({
  details,
  measurement,
  openFindings,
  keptFindings,
}: WellFindingsProps) {
  const { cqTerm } = useLocalValue('units');
  const width = useSheetContentWidth() - 2 * SPACING.xs;
  const isAbsent = measurement.rowIndex === null;
  const isExcluded = measurement.exclusionReason !== null;
  return (
    <View style={styles.findings}>
      <Row isWrapping align="flex-end" justify="space-between">
        <View>
          <Text variant="unit" color="textSecondary">
            {isAbsent ? `Raw ${cqTerm}` : `Raw ${cqTerm}, always kept`}
          </Text>
          <RawCq
            variant="numberDisplay"
            cq={measurement.cq}
            isAbsent={isAbsent}
            isExcluded={isExcluded}
          />
        </View>
        <View style={styles.badges}>
          {openFindings.map((finding) => (
            <StatusBadge
              key={finding.code}
              tone="warning"
              icon={TriangleAlert}
              label={formatFinding(finding, cqTerm).title}
            />
          ))}
          {keptFindings.length > 0 && <StatusBadge tone="neutral" icon={Check} label="Kept" />}
          {isExcluded && <StatusBadge tone="neutral" icon={Ban} label="Excluded" />}
        </View>
      </Row>
      {[...openFindings, ...keptFindings].map((finding) => (
        <Text key={finding.code} variant="subheadline">
          {formatFinding(finding, cqTerm).description}
        </Text>
      ))}
      {isExcluded && <Text variant="subheadline">{`Reason: ${measurement.exclusionReason}`}</Text>}
      {isAbsent && (
        <Text variant="subheadline">The file has no row for this well, so it enters no mean.</Text>
      )}
      <ReplicatePlot details={details} measurement={measurement} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  findings: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  badges: { alignItems: 'flex-end', gap: SPACING.xs, paddingBottom: 6 },
});
