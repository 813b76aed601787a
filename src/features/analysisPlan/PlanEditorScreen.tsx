import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useQuery } from '../../data/hooks';
import { getPlanEditorData, type PlanEditorData } from '../../data/queries/analysisPlans';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { TextField } from '../../ui/fields/TextField';
import { DeferredContent } from '../../ui/layout/DeferredContent';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { QueryScreen } from '../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../common/routes';
import { IncludedDataSection, RunsSection } from './DataSections';
import { DesignSections } from './DesignSections';
import { EfficiencySection } from './EfficiencySection';
import { GenesSection } from './GenesSection';
import { PlanFooter } from './PlanFooter';
import { PlanNotices } from './PlanNotices';
import { QuestionSection } from './QuestionSection';
import { PlanFormContext, usePlanForm } from './usePlanForm';
import { usePlanSubmission } from './usePlanSubmission';

const TITLE = 'Analysis plan';

function NoResultsScreen({ data: { experiment } }: { data: PlanEditorData }) {
  const navigation = useStackNavigation();
  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={experiment.name} />}>
      <EmptyState
        icon={FileChartColumn}
        title="Nothing to analyse yet"
        message="Import a plate’s results, and the plan fills itself in from them."
      >
        <Button
          label="Import results"
          onPress={() => navigation.navigate('ResultImport', { experimentId: experiment.id })}
        />
      </EmptyState>
    </Screen>
  );
}

function PlanEditor({ data }: { data: PlanEditorData }) {
  const planForm = usePlanForm(data);
  const { saveDraft, runDraft, saveError, discardSheet } = usePlanSubmission(planForm);
  const saveButton = <TextButton label="Save" accessibilityLabel="Save plan" onPress={saveDraft} />;
  return (
    <PlanFormContext value={planForm}>
      <Screen
        header={<ScreenHeader title={TITLE} subtitle={data.experiment.name} actions={saveButton} />}
        footer={<PlanFooter saveError={saveError} onRun={runDraft} />}
      >
        <ScrollContent>
          <QuestionSection />
          <PlanNotices />
          <DesignSections />
          <GenesSection />
          <DeferredContent>
            <EfficiencySection />
            <IncludedDataSection />
            <RunsSection />
            <TextField
              control={planForm.form.control}
              name="name"
              label="Plan name"
              placeholder={planForm.automaticName}
            />
          </DeferredContent>
        </ScrollContent>
        {discardSheet}
      </Screen>
    </PlanFormContext>
  );
}

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>) {
  const query = useQuery(getPlanEditorData, route.params.experimentId, route.params.planId ?? null);
  return (
    <QueryScreen query={query} title={TITLE}>
      {(data) =>
        data.experimentData.runs.length === 0 ? (
          <NoResultsScreen data={data} />
        ) : (
          <PlanEditor key={data.plan?.id} data={data} />
        )
      }
    </QueryScreen>
  );
}
