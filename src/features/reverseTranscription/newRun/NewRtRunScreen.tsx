import { formatCount } from '../../../domain/formatNumber';
import { ListSection } from '../../../ui/content/ListSection';
import { Text } from '../../../ui/content/Text';
import { NumberField } from '../../../ui/fields/NumberField';
import { TextField } from '../../../ui/fields/TextField';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { ExperimentPickerRow } from '../../common/ExperimentPickerRow';
import type { ScreenProps } from '../../common/routes';
import { SaveButton } from '../../common/SaveButton';
import { RNA_INPUT_RULES } from '../fields/fieldRules';
import { TemplatePickerRow } from '../fields/TemplatePickerRow';
import { SampleSelection } from './SampleSelection';
import { useNewRunForm } from './useNewRunForm';

function formatSelection(experimentId: string | null, sampleCount: number): string {
  if (experimentId === null) return 'Choose an experiment first';
  if (sampleCount === 0) return 'Choose at least one measured sample';
  return `${formatCount(sampleCount, 'sample')}, 1 portion each`;
}

export function NewRtRunScreen({ route, navigation }: ScreenProps<'NewRtRun'>) {
  const newRun = useNewRunForm(route.params);
  const { experimentId, samples, massUnit } = newRun;
  const { control } = newRun.form;
  const footer = (
    <BottomActionBar>
      <Text variant="subheadline" color="textSecondary" align="center">
        {formatSelection(experimentId, samples.length)}
      </Text>
      <SaveButton
        label="Create run"
        error={newRun.saveError}
        isDisabled={samples.length === 0}
        onPress={newRun.submitForm}
      />
    </BottomActionBar>
  );
  return (
    <Screen header={<ScreenHeader title="New RT run" backStyle="close" />} footer={footer}>
      <ScrollContent>
        <TextField control={control} name="name" label="Name" placeholder={newRun.defaultName} />
        <NumberField
          control={control}
          name="rnaInputText"
          label="Target RNA"
          unit={`${massUnit} per reaction`}
          rules={RNA_INPUT_RULES}
        />
        <ListSection>
          <ExperimentPickerRow experimentId={experimentId} onChange={newRun.changeExperiment} />
          <TemplatePickerRow protocol={newRun.protocol} onChange={newRun.setProtocol} />
        </ListSection>
        {experimentId !== null && (
          <SampleSelection
            candidates={newRun.candidates}
            sampleIds={samples.map((sample) => sample.id)}
            onChange={newRun.setSampleIds}
            onCreateBatch={() => navigation.replace('NewBatch', { experimentId })}
          />
        )}
      </ScrollContent>
      {newRun.discardSheet}
    </Screen>
  );
}
