import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useLocalValue, useQuery } from '../../../data/hooks';
import { getCheckThresholds } from '../../../data/queries/dataChecks';
import { getExperiment } from '../../../data/queries/experiments';
import type { Experiment } from '../../../data/records/experimentRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import {
  type CheckThresholds,
  DEFAULT_CHECK_THRESHOLDS,
} from '../../../domain/dataChecks/checkThresholds';
import { formatThreshold } from '../../../domain/dataChecks/flagText';
import { listThresholdTexts } from '../../../domain/dataChecks/thresholdText';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { FieldHint } from '../../../ui/fields/FieldHint';
import { NumberField } from '../../../ui/fields/NumberField';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { SPACING } from '../../../ui/theme/tokens';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import { SaveButton } from '../../common/SaveButton';
import { createThresholdRules, useThresholdsForm } from './useThresholdsForm';

type ExperimentThresholds = { experiment: Experiment; thresholds: CheckThresholds };

const TITLE = 'Thresholds';

function getExperimentThresholds(
  reader: RecordReader,
  experimentId: string,
): ExperimentThresholds | null {
  const experiment = getExperiment(reader, experimentId);
  return experiment && { experiment, thresholds: getCheckThresholds(reader, experimentId) };
}

function ThresholdsForm({ experiment, thresholds }: ExperimentThresholds) {
  const { cqTerm } = useLocalValue('units');
  const form = useThresholdsForm(experiment.id, thresholds);
  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={experiment.name} backStyle="cancel" />}
      footer={
        <BottomActionBar>
          <SaveButton label="Save thresholds" error={form.saveError} onPress={form.submitForm} />
        </BottomActionBar>
      }
    >
      <ScrollContent>
        <Banner
          tone="neutral"
          title="Checks flag; they never exclude"
          message="These apply to every plate of this experiment. Saved results keep their own."
        />
        <View style={styles.fields}>
          {listThresholdTexts(cqTerm).map(({ name, label, unit, description }) => (
            <View key={name} style={styles.field}>
              <NumberField
                control={form.control}
                name={name}
                rules={createThresholdRules(name)}
                label={label}
                unit={unit}
                variant="numberMedium"
              />
              <FieldHint>
                {`${description} Default: ${formatThreshold(DEFAULT_CHECK_THRESHOLDS[name])}.`}
              </FieldHint>
            </View>
          ))}
        </View>
        <Button
          isCompact
          variant="secondary"
          icon={RotateCcw}
          label="Reset to defaults"
          onPress={form.resetToDefaults}
        />
      </ScrollContent>
      {form.discardSheet}
    </Screen>
  );
}

export function CheckThresholdsScreen({ route }: ScreenProps<'CheckThresholds'>) {
  return (
    <QueryScreen query={useQuery(getExperimentThresholds, route.params.experimentId)} title={TITLE}>
      {(value) => <ThresholdsForm {...value} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: SPACING.xs },
});
