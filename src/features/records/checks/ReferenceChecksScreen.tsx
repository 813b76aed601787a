import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useQuery } from '../../../data/hooks';
import { getReferenceChecks } from '../../../data/queries/dataChecks';
import { getExperiment } from '../../../data/queries/experiments';
import type { Experiment } from '../../../data/records/experimentRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import type { ReferenceChecks } from '../../../domain/dataChecks/referenceChecks';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { Banner } from '../../../ui/feedback/Banner';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { AgreementCard, DriftCard } from './ReferenceCards';

type ExperimentChecks = { experiment: Experiment; checks: ReferenceChecks };

const TITLE = 'References';

function getExperimentChecks(reader: RecordReader, experimentId: string): ExperimentChecks | null {
  const experiment = getExperiment(reader, experimentId);
  return experiment && { experiment, checks: getReferenceChecks(reader, experimentId) };
}

function CheckSections({ checks }: { checks: ReferenceChecks }) {
  return (
    <ScrollContent>
      <SectionHeader title="Drift" detail="Dots are samples, lines are means" />
      {checks.geneNames.map((geneName) => {
        const drift = checks.drifts.find((candidate) => candidate.geneName === geneName);
        return drift ? (
          <DriftCard
            key={geneName}
            drift={drift}
            thresholdCycles={checks.thresholds.referenceDriftCycles}
          />
        ) : (
          <Banner
            key={geneName}
            tone="neutral"
            title={`${geneName} can’t be checked yet`}
            message="Drift needs detected values in at least two groups."
          />
        );
      })}
      <SectionHeader title="Agreement" detail="Lower is more stable" />
      {checks.agreements.length > 0 ? (
        <AgreementCard checks={checks} />
      ) : (
        <Banner
          tone="neutral"
          title="Agreement can’t be checked yet"
          message="It needs two or more reference genes, all detected in at least two samples."
        />
      )}
    </ScrollContent>
  );
}

function ReferenceChecksContent({ experiment, checks }: ExperimentChecks) {
  const navigation = useStackNavigation();
  const params = { experimentId: experiment.id };
  const thresholdsButton = (
    <IconButton
      icon={SlidersHorizontal}
      accessibilityLabel="Edit thresholds"
      onPress={() => navigation.navigate('CheckThresholds', params)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={experiment.name} actions={thresholdsButton} />}
    >
      {checks.geneNames.length > 0 ? (
        <CheckSections checks={checks} />
      ) : (
        <EmptyState
          icon={Scale}
          title="No reference gene yet"
          message="Give a gene’s wells the Reference role on a plate that has results."
        >
          <Button
            label="Open plates"
            onPress={() => navigation.navigate('ExperimentPlates', params)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function ReferenceChecksScreen({ route }: ScreenProps<'ReferenceChecks'>) {
  return (
    <QueryScreen query={useQuery(getExperimentChecks, route.params.experimentId)} title={TITLE}>
      {(value) => <ReferenceChecksContent {...value} />}
    </QueryScreen>
  );
}
