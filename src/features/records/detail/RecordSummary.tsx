import { StyleSheet, View } from 'react-native';
import type { ImportDetails } from '../../../data/queries/importDetails';
import { formatDate, formatDateTime } from '../../../domain/dates';
import { formatFixed } from '../../../domain/formatNumber';
import { useServices } from '../../../services/Services';
import { Card } from '../../../ui/content/Card';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { MetricValue } from '../../../ui/content/MetricValue';
import { StatusBadge } from '../../../ui/content/StatusBadge';
import { CqThumbnail } from '../../../ui/heatmap/CqThumbnail';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { useWorkflowNavigation } from '../../common/useWorkflowNavigation';
import { listImportBadges } from '../importBadges';
import { ReplacedBanner } from '../ReplacedBanner';

const THUMBNAIL_WIDTH_FRACTION = 0.36;
const MAX_THUMBNAIL_WIDTH = 170;

function ValueCountCard({
  details: { rows, layout, checks, replacement },
}: {
  details: ImportDetails;
}) {
  const thumbnailWidth = Math.min(usePane().width * THUMBNAIL_WIDTH_FRACTION, MAX_THUMBNAIL_WIDTH);
  return (
    <Card isPadded>
      <Row>
        <View style={styles.counts}>
          <MetricValue
            label="Values in the file"
            variant="numberDisplay"
            value={formatFixed(rows.length, 0)}
          />
          <Row gap={6} isWrapping>
            {listImportBadges(replacement !== null, checks.openFlags.length).map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </Row>
        </View>
        <CqThumbnail format={layout.format} rows={rows} width={thumbnailWidth} />
      </Row>
    </Card>
  );
}

/** The status and origin of an import. */
export function RecordSummary({ details }: { details: ImportDetails }) {
  const { openScreen } = useWorkflowNavigation();
  const nowMs = useServices().clock.getTimeMs();
  const { replacement } = details;
  const { fileName, sheetName, runDate, createdAt, plateId } = details.resultImport;
  return (
    <>
      {replacement && (
        <ReplacedBanner
          replacement={replacement}
          onOpen={() => openScreen({ name: 'RecordDetail', params: { importId: replacement.id } })}
        />
      )}
      <ValueCountCard details={details} />
      <ListSection>
        <ListRow
          title="Source file"
          subtitle={sheetName === null ? fileName : `${fileName}, sheet “${sheetName}”`}
        />
        <ListRow title="Run date" value={formatDate(runDate, nowMs)} />
        <ListRow title="Imported" value={formatDateTime(createdAt, nowMs)} />
        <ListRow
          title="Plate"
          value={details.plateName}
          onPress={() => openScreen({ name: 'PlateEditor', params: { plateId } })}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({ counts: { flex: 1, gap: SPACING.sm } });
