import FileInput from 'lucide-react-native/icons/file-input';
import Grip from 'lucide-react-native/icons/grip';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutDestination } from '../../../data/queries/plates';
import { Button } from '../../../ui/controls/Button';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { ExperimentPickerRow } from '../../common/ExperimentPickerRow';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { type DestinationParams, useLayoutDestination } from '../useLayoutDestination';
import { useSaveLayoutDraft } from '../useSaveLayoutDraft';
import { AutoLayoutFields } from './AutoLayoutFields';
import { AutoLayoutFooter } from './AutoLayoutFooter';
import {
  type AutoLayoutForm,
  type AutoLayoutSheetName,
  createAutoLayoutPlan,
  useAutoLayoutForm,
} from './autoLayoutForm';
import { AutoLayoutPreview } from './AutoLayoutPreview';
import { AutoLayoutSheet } from './AutoLayoutSheet';

type ContentProps = {
  title: string;
  form: AutoLayoutForm;
  destination: LayoutDestination;
  onChangeExperiment: (experimentId: string) => void;
};

type NewPlateChoicesProps = ContentProps & { onOpenSheet: (name: AutoLayoutSheetName) => void };

const PHONE_PREVIEW_HEIGHT = 206;
const WIDE_PREVIEW_WIDTH_FRACTION = 0.54;

/** The experiment of a new plate, and the alternatives to auto layout until genes are chosen. */
function NewPlateChoices({
  form,
  destination,
  onChangeExperiment,
  onOpenSheet,
}: NewPlateChoicesProps) {
  const navigation = useStackNavigation();
  const experimentId = destination.experiment?.id;
  const buttonProps = { flex: 1, variant: 'secondary', isCompact: true } as const;
  return (
    <View style={styles.section}>
      <ExperimentPickerRow experimentId={experimentId ?? null} onChange={onChangeExperiment} />
      {form.settings.genes.length === 0 && (
        <Row align="stretch">
          <Button
            {...buttonProps}
            icon={Grip}
            label="Empty plate"
            onPress={() => onOpenSheet(experimentId ? 'emptyPlate' : 'experiment')}
          />
          <Button
            {...buttonProps}
            icon={FileInput}
            label="From a file"
            onPress={() => navigation.replace('LayoutImport', { experimentId })}
          />
        </Row>
      )}
    </View>
  );
}

function AutoLayoutContent(props: ContentProps) {
  const { title, form, destination, onChangeExperiment } = props;
  const { choices, experiment, plateDetail } = destination;
  const { width, isWide, isTablet } = usePane();
  const [openSheet, setOpenSheet] = useState<AutoLayoutSheetName | null>(null);
  const { saveDraft, saveError, sheets } = useSaveLayoutDraft(destination, form.isDirty);
  const plan = createAutoLayoutPlan(form, destination);
  const hasExistingSamples = choices.samples.length > 0;
  const sharedProps = { form, plan, onOpenSheet: setOpenSheet };
  const footer = (
    <AutoLayoutFooter
      {...sharedProps}
      hasExperiment={experiment !== null}
      saveError={saveError}
      onSave={saveDraft}
      onAddSamples={hasExistingSamples ? () => setOpenSheet('samples') : form.focusGroupField}
    />
  );
  return (
    <Screen
      surface="surface"
      header={<ScreenHeader title={title} subtitle={plateDetail?.plate.name} backStyle="close" />}
      footer={footer}
    >
      <ScrollContent isFullWidth>
        {!plateDetail && <NewPlateChoices {...props} onOpenSheet={setOpenSheet} />}
        <View style={isWide && styles.columns}>
          <AutoLayoutPreview
            plan={plan}
            width={isWide ? width * WIDE_PREVIEW_WIDTH_FRACTION : width}
            maxHeight={isTablet ? Infinity : PHONE_PREVIEW_HEIGHT}
          />
          <View style={[styles.section, isWide && styles.fill]}>
            <AutoLayoutFields {...sharedProps} hasExistingSamples={hasExistingSamples} />
          </View>
        </View>
      </ScrollContent>
      {openSheet && (
        <AutoLayoutSheet
          name={openSheet}
          form={form}
          plan={plan}
          choices={choices}
          onChangeExperiment={onChangeExperiment}
          onSave={saveDraft}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {sheets}
    </Screen>
  );
}

/** Holds the form above the query, so that choosing another experiment keeps the typed values. */
function AutoLayoutContainer({ title, params }: { title: string; params: DestinationParams }) {
  const { query, setExperimentId } = useLayoutDestination(params);
  const form = useAutoLayoutForm(query.status === 'ready' ? query.value : null);
  return (
    <QueryScreen query={query} title={title} surface="surface">
      {(destination) => (
        <AutoLayoutContent
          title={title}
          form={form}
          destination={destination}
          onChangeExperiment={setExperimentId}
        />
      )}
    </QueryScreen>
  );
}

export function NewPlateScreen({ route }: ScreenProps<'NewPlate'>) {
  return <AutoLayoutContainer title="New plate" params={route.params} />;
}

export function AutoLayoutScreen({ route }: ScreenProps<'AutoLayout'>) {
  return <AutoLayoutContainer title="Auto layout" params={route.params} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', paddingTop: SPACING.sm },
  section: { gap: SPACING.xs, paddingHorizontal: SIZE.screenMargin, paddingBottom: SPACING.sm },
});
