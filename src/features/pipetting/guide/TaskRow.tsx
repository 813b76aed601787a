import type { ReactNode } from 'react';
import { useQuery } from '../../../data/hooks';
import { getGuideMark } from '../../../data/queries/platePipetting';
import { formatPipettedVolume } from '../../../domain/formatNumber';
import { getTaskState, type GuideMark, type GuideTask } from '../../../domain/pipetting/guideSteps';
import { formatPositionRanges } from '../../../domain/plates/wellText';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Span } from '../../../ui/content/Text';
import { ChoiceRow } from '../../../ui/controls/ChoiceRow';
import { MARK_COLORS } from '../../common/markAppearance';
import type { Guide } from './useGuide';

type TaskRowProps = { guide: Guide; task: GuideTask; title: ReactNode; subtitle?: string };

function describeChangedMark({ addedVolumeUl, positions }: GuideMark): string {
  const destinationText = positions.length > 0 ? ` to ${formatPositionRanges(positions)}` : '';
  return `Changed since you added ${formatPipettedVolume(addedVolumeUl)} µL${destinationText}`;
}

/** A volume to pipette, with a tick that is saved. */
export function TaskRow({ guide, task, title, subtitle }: TaskRowProps) {
  const query = useQuery(getGuideMark, guide.plate.id, task.key);
  const mark = query.status === 'ready' ? query.value : null;
  const state = getTaskState(task, mark);
  return (
    <ChoiceRow
      role="checkbox"
      title={title}
      subtitle={
        mark && state === 'changed' ? (
          <Span color="warning">{describeChangedMark(mark)}</Span>
        ) : (
          subtitle
        )
      }
      trailing={
        <MetricValue
          value={formatPipettedVolume(task.volumeUl)}
          unit="µL"
          color={MARK_COLORS[state]}
        />
      }
      isChecked={state === 'added'}
      onPress={() => guide.markTask(task, state !== 'added')}
    />
  );
}
