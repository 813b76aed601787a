import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Grip from 'lucide-react-native/icons/grip';
import type { LayoutDraft } from '../../../data/commands/plateLayouts';
import type { LayoutChoices } from '../../../data/queries/plates';
import type { LayoutSample } from '../../../domain/plates/layoutSamples';
import type { PlateFormat } from '../../../domain/plates/positions';
import { MenuSheet } from '../../../ui/sheets/MenuSheet';
import { MultiOptionSheet } from '../../../ui/sheets/OptionSheet';
import { NewExperimentSheet } from '../../common/NewExperimentSheet';
import { GeneSheet } from '../GeneSheet';
import type { AutoLayoutForm, AutoLayoutPlan, AutoLayoutSheetName } from './autoLayoutForm';

type AutoLayoutSheetProps = {
  name: AutoLayoutSheetName;
  form: AutoLayoutForm;
  plan: AutoLayoutPlan;
  choices: LayoutChoices;
  onChangeExperiment: (experimentId: string) => void;
  onSave: (draft: LayoutDraft) => Promise<void>;
  onClose: () => void;
};

function createSampleOption({ id, name, groupName }: LayoutSample) {
  return { value: id, label: name, description: groupName };
}

function SampleSheet({ form, choices, onClose }: AutoLayoutSheetProps) {
  function invertSelection(sampleIds: readonly string[]): string[] {
    const selectedIds = new Set(sampleIds);
    return choices.samples.map((sample) => sample.id).filter((id) => !selectedIds.has(id));
  }
  return (
    <MultiOptionSheet
      title="Samples"
      options={choices.samples.map(createSampleOption)}
      values={invertSelection(form.settings.excludedSampleIds)}
      onChange={(sampleIds) =>
        form.updateSettings({
          excludedSampleIds: invertSelection(sampleIds),
          biologicalReplicateCount: null,
        })
      }
      onClose={onClose}
    />
  );
}

function EmptyPlateSheet({ onSave, onClose }: AutoLayoutSheetProps) {
  const createPlate = (format: PlateFormat) =>
    onSave({ format, wellsByPlate: [[]], draftSamples: [] });
  const actions = [
    { label: '96 wells', icon: Grip, onPress: () => createPlate(96) },
    { label: '384 wells', icon: Grid3x3, onPress: () => createPlate(384) },
  ];
  return <MenuSheet title="Empty plate" actions={actions} onClose={onClose} />;
}

export function AutoLayoutSheet(props: AutoLayoutSheetProps) {
  const { form, plan, choices, onClose } = props;
  switch (props.name) {
    case 'experiment':
      return <NewExperimentSheet onCreated={props.onChangeExperiment} onClose={onClose} />;
    case 'emptyPlate':
      return <EmptyPlateSheet {...props} />;
    case 'samples':
      return <SampleSheet {...props} />;
    case 'genes':
      return (
        <GeneSheet
          title="Genes"
          genes={plan.options.genes}
          knownGenes={choices.knownGenes}
          onChange={(genes) => form.updateSettings({ genes })}
          onClose={onClose}
        />
      );
    case 'noRt':
      return (
        <MultiOptionSheet
          title="No-RT controls"
          subtitle="Each chosen sample gets one no-RT well per gene"
          options={plan.samples.map(createSampleOption)}
          values={form.settings.noRtSampleIds}
          onChange={(noRtSampleIds) => form.updateSettings({ noRtSampleIds })}
          onClose={onClose}
        />
      );
  }
}
