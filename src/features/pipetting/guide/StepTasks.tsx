import { View } from 'react-native';
import { formatCount, formatPipettedVolume } from '../../../domain/formatNumber';
import { getComponentTask, type GuideStep } from '../../../domain/pipetting/guideSteps';
import { formatPositionRanges } from '../../../domain/plates/wellText';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { TintedRow } from '../../../ui/content/VolumeRow';
import { ComponentName, formatMixSize } from '../mixText';
import { TaskRow } from './TaskRow';
import type { Guide } from './useGuide';

const LIQUID_NAMES: Record<GuideStep['kind'], string> = {
  mix: 'Mix',
  rt: 'cDNA',
  noRt: 'No-RT product',
  unassigned: 'Sample',
  standard: 'Standard',
  ntc: 'Water',
};

export function StepTasks({ guide, step }: { guide: Guide; step: GuideStep }) {
  const wellCount = step.positions.length;
  const positionsText = formatPositionRanges(step.positions);
  const isMix = step.kind === 'mix';
  return (
    <>
      <SectionHeader
        title={isMix ? `Master mix, ${formatPipettedVolume(step.mix.totalVolumeUl)} µL` : step.name}
        detail={
          isMix ? formatMixSize(wellCount, guide.recipe.lossFactor) : formatCount(wellCount, 'well')
        }
      />
      <View>
        {isMix && (
          <ListSection>
            {step.mix.components.map((component) => (
              <TaskRow
                key={component.key}
                guide={guide}
                task={getComponentTask(step, component)}
                title={<ComponentName component={component} />}
              />
            ))}
          </ListSection>
        )}
        <TintedRow>
          <TaskRow
            guide={guide}
            task={step}
            title={`${LIQUID_NAMES[step.kind]} into each well`}
            subtitle={positionsText}
          />
        </TintedRow>
      </View>
    </>
  );
}
