import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { BatchDetail } from '../../../data/queries/batches';
import { formatCount } from '../../../domain/formatNumber';
import {
  isImported,
  isMissingVolumes,
  type PlannedRow,
} from '../../../domain/rna/planConcentrationImport';
import type { Reading } from '../../../domain/rna/readings';
import { Card } from '../../../ui/content/Card';
import { CardListItem } from '../../../ui/content/CardListItem';
import { MetricValue } from '../../../ui/content/MetricValue';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { VirtualList } from '../../../ui/content/VirtualList';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { SaveButton } from '../../common/SaveButton';
import { MeasurementFields, VOLUME_FIELDS } from '../MeasurementFields';
import { ImportOptions } from './ImportOptions';
import { PreviewRow } from './PreviewRow';
import { RowChoiceSheet } from './RowChoiceSheet';
import { useImportForm } from './useImportForm';
import { type ImportPlan, useImportPlan } from './useImportPlan';

type ImportPreviewProps = { detail: BatchDetail; readings: readonly Reading[]; header: ReactNode };

function ImportSummary({ plan, detail }: { plan: ImportPlan; detail: BatchDetail }) {
  const { rows } = plan;
  const importedCount = rows.filter(isImported).length;
  const newCount = rows.filter((row) => row.action.kind === 'create').length;
  const skippedCount = rows.length - importedCount;
  return (
    <View style={styles.summary}>
      <Card isPadded>
        <Row justify="space-between" isWrapping>
          <MetricValue label="New samples" value={String(newCount)} />
          <MetricValue label="Matched" value={String(importedCount - newCount)} />
          <MetricValue
            label="Left out"
            value={String(skippedCount)}
            color={skippedCount > 0 ? 'warning' : undefined}
          />
        </Row>
      </Card>
      {rows.some(isMissingVolumes) && <MeasurementFields fields={VOLUME_FIELDS} />}
      <ImportOptions plan={plan} samples={detail.experimentSamples} />
      <SectionHeader title="Rows" detail="Tap one to change it" />
    </View>
  );
}

export function ImportPreview({ detail, readings, header }: ImportPreviewProps) {
  const { margin } = usePane();
  const plan = useImportPlan(detail, readings);
  const { form, submitForm, saveError, discardSheet } = useImportForm(detail, plan);
  const [openRow, setOpenRow] = useState<PlannedRow | null>(null);
  const importedCount = plan.rows.filter(isImported).length;
  const footer = (
    <BottomActionBar>
      <SaveButton
        label={
          importedCount > 0
            ? `Import ${formatCount(importedCount, 'sample')}`
            : 'Every row is left out'
        }
        isDisabled={importedCount === 0}
        error={saveError}
        onPress={submitForm}
      />
    </BottomActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <VirtualList
          data={plan.rows}
          keyExtractor={(row) => String(row.reading.rowNumber)}
          estimatedItemSize={SIZE.buttonHeight}
          contentContainerStyle={{
            paddingLeft: margin,
            paddingRight: margin,
            paddingBottom: SPACING.xxl,
          }}
          ListHeaderComponent={<ImportSummary plan={plan} detail={detail} />}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === plan.rows.length - 1}>
              <PreviewRow row={item} onPress={() => setOpenRow(item)} />
            </CardListItem>
          )}
        />
      </FormProvider>
      {openRow && (
        <RowChoiceSheet
          row={openRow}
          samples={detail.samples}
          onChoose={(choice) => plan.setRowChoice(openRow.reading.rowNumber, choice)}
          onClose={() => setOpenRow(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
