import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useQuery } from '../../../data/hooks';
import { getSampleEntry, type SampleEntry } from '../../../data/queries/batches';
import { KeyboardToolbar } from '../../../ui/fields/KeyboardToolbar';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { MenuButton } from '../../../ui/sheets/MenuSheet';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import { SaveErrorBanner } from '../../common/SaveButton';
import { useDeleteItems } from '../../common/useDeleteItems';
import { SampleFormFields } from './SampleFormFields';
import { type SampleEntryController, useSampleEntry } from './useSampleEntry';

type SampleHeaderProps = { entry: SampleEntry; controller: SampleEntryController };
type SampleEntryContentProps = {
  entry: SampleEntry;
  setSampleId: (sampleId: string | null) => void;
};

function SampleHeader({ entry: { sample, samples }, controller }: SampleHeaderProps) {
  const name = useWatch({ control: controller.form.control, name: 'name' });
  const { deleteItems } = useDeleteItems('rnaSample', controller.closeScreen);
  if (!sample) return <ScreenHeader title={name} subtitle="New sample" />;
  const deleteAction = {
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: () => deleteItems([sample]),
  };
  return (
    <ScreenHeader
      title={name}
      subtitle={`Sample ${controller.sampleIndex + 1} of ${samples.length}`}
      actions={<MenuButton title={sample.name} actions={[deleteAction]} />}
    />
  );
}

function SampleEntryContent({ entry, setSampleId }: SampleEntryContentProps) {
  const controller = useSampleEntry(entry, setSampleId);
  const toolbar = (
    <KeyboardToolbar {...controller.toolbarActions}>
      <SaveErrorBanner error={controller.saveError} />
    </KeyboardToolbar>
  );
  return (
    <Screen header={<SampleHeader entry={entry} controller={controller} />} footer={toolbar}>
      <ScrollContent>
        <FormProvider {...controller.form}>
          <SampleFormFields entry={entry} controller={controller} />
        </FormProvider>
      </ScrollContent>
      {controller.discardSheet}
    </Screen>
  );
}

export function SampleEntryScreen({ route }: ScreenProps<'SampleEntry'>) {
  const [sampleId, setSampleId] = useState(route.params.sampleId ?? null);
  const query = useQuery(getSampleEntry, route.params.batchId, sampleId);
  return (
    <QueryScreen query={query} title="Sample">
      {(entry) => <SampleEntryContent entry={entry} setSampleId={setSampleId} />}
    </QueryScreen>
  );
}
