import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import Flag from 'lucide-react-native/icons/flag';
import Grip from 'lucide-react-native/icons/grip';
import History from 'lucide-react-native/icons/history';
import Pipette from 'lucide-react-native/icons/pipette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TestTube from 'lucide-react-native/icons/test-tube';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconBadge } from '../../../ui/content/Icon';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { useListNavigation } from '../listNavigation';
import type { NextStep } from './stage';

const BADGE_SIZE = 36;

const STEP_ICONS = {
  rna: TestTube,
  pipetting: Pipette,
  reconfirmation: History,
  shortage: TriangleAlert,
  layout: Grip,
  import: FileInput,
  review: Flag,
  analysis: ChartColumn,
  rerun: RefreshCw,
};

export function NextStepList({ title, steps }: { title: string; steps: readonly NextStep[] }) {
  const { openDetail, isListPane } = useListNavigation();
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListSection leadingWidth={BADGE_SIZE}>
        {steps.map((step, index) => (
          <ListRow
            key={index}
            title={step.title}
            subtitle={step.detail}
            maxSubtitleLineCount={2}
            leading={
              <IconBadge
                icon={STEP_ICONS[step.kind]}
                tone={step.isWarning ? 'warning' : 'accent'}
                size={BADGE_SIZE}
              />
            }
            hasChevron={!isListPane}
            onPress={() => openDetail(step.destination)}
          />
        ))}
      </ListSection>
    </>
  );
}
