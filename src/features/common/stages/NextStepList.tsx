import { IconBadge } from '../../../ui/content/Icon';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { useListNavigation } from '../listNavigation';
import type { NextStep } from './stage';

const BADGE_SIZE = 36;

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
                icon={step.icon}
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
