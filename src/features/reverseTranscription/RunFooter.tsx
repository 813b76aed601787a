import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalValue, useQuery } from '../../data/hooks';
import { sumConfirmedCdnaVolumeUl } from '../../data/queries/runSummary';
import type { RtRun } from '../../data/records/rtRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatTrimmed } from '../../domain/formatNumber';
import { sumRnaMassNg } from '../../domain/reverseTranscription/masterMixes';
import { isValidRow } from '../../domain/reverseTranscription/runRow';
import { formatMass } from '../../domain/units';
import { MetricValue } from '../../ui/content/MetricValue';
import { Button, type ButtonProps } from '../../ui/controls/Button';
import { Row } from '../../ui/layout/Row';
import { SPACING } from '../../ui/theme/tokens';
import { NextStepButton } from '../common/stages/NextStepButton';
import { getPlatesStage } from '../common/stages/platesStage';
import { getRtStage } from '../common/stages/rtStage';
import type { NextStep } from '../common/stages/stage';
import type { RunPartProps } from './runSheet';

type RunFooterProps = RunPartProps & { isCompact?: boolean; children?: ReactNode };

function getPrimaryAction({ calculation, openSheet }: RunPartProps): ButtonProps {
  const { run, rows, status, confirmation } = calculation;
  const onPress = () => openSheet({ name: 'confirm' });
  if (run.rnaInputNg === null)
    return { label: 'Set target', onPress: () => openSheet({ name: 'parameters' }) };
  if (confirmation && status === 'confirmed') {
    const label = `${formatTrimmed(sumConfirmedCdnaVolumeUl(confirmation))} µL confirmed`;
    return { label, icon: Check, variant: 'tonal', onPress };
  }
  return {
    label: status === 'stale' ? 'Reconfirm product' : 'Confirm product',
    isDisabled: !rows.some(isValidRow),
    onPress,
  };
}

/** The run's total RNA beside its primary action. */
export function RunFooter({ isCompact = false, children, ...props }: RunFooterProps) {
  const { massUnit } = useLocalValue('units');
  const { run, rows } = props.calculation;
  const validRowCount = rows.filter(isValidRow).length;
  const leftOutCount = run.rnaInputNg === null ? 0 : rows.length - validRowCount;
  return (
    <Row gap={SPACING.lg} justify="space-between" style={styles.row}>
      <MetricValue
        variant={isCompact ? 'numberMedium' : 'numberLarge'}
        label={leftOutCount > 0 ? `Total RNA, ${leftOutCount} left out` : 'Total RNA'}
        value={formatMass(validRowCount > 0 ? sumRnaMassNg(rows) : null, massUnit)}
        unit={massUnit}
      />
      <Button
        {...getPrimaryAction(props)}
        isCompact={isCompact}
        flex={isCompact ? undefined : 1}
        style={styles.button}
      />
      {children}
    </Row>
  );
}

/** A step of another run is titled by that run, because its own title would read as this run's. */
function findNextStep(reader: RecordReader, experimentId: string, runId: string): NextStep | null {
  for (const step of getRtStage(reader, experimentId).nextSteps) {
    if (step.destination.name !== 'RtRun') return step;
    const run = reader.getRecord('rtRun', step.destination.params.runId);
    if (run && run.id !== runId) return { ...step, title: `Go to ${run.name}` };
  }
  return getPlatesStage(reader, experimentId).nextSteps[0] ?? null;
}

/** Leads from a confirmed run to the next run or to the plates, if either is open. */
export function ConfirmedRunAction({ run, flex }: { run: RtRun; flex?: number }) {
  const query = useQuery(findNextStep, run.experimentId, run.id);
  if (query.status !== 'ready' || !query.value) return null;
  return <NextStepButton experimentId={run.experimentId} step={query.value} flex={flex} />;
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.xs },
  button: { maxWidth: 360 },
});
