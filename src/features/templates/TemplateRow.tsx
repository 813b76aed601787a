import type { PrimerTemplate, QpcrTemplate, RtTemplate } from '../../data/records/templateRecords';
import { formatCount, formatFixed, formatTrimmed } from '../../domain/formatNumber';
import {
  formatDuration,
  sumDurationSeconds,
} from '../../domain/reverseTranscription/thermalProfile';
import { HighlightedText } from '../../ui/content/HighlightedText';
import { ListRow } from '../../ui/content/ListRow';
import { MetricValue } from '../../ui/content/MetricValue';
import { GeneSymbol, Text } from '../../ui/content/Text';
import { RoleSwatch } from '../../ui/plate/RoleLegend';
import type { Template } from './templateSections';

type RowProps<Item> = { template: Item; onPress: () => void };

export const SWATCH_SIZE = 20;

function formatPrimerDetails({
  ampliconLengthBp,
  forwardSequence,
  reverseSequence,
}: PrimerTemplate): string {
  if (ampliconLengthBp !== null) return `${ampliconLengthBp} bp amplicon`;
  return forwardSequence || reverseSequence ? 'With sequences' : 'No sequences';
}

function formatProtocolDetails(template: RtTemplate | QpcrTemplate): string {
  if ('masterMixName' in template) {
    return `${template.masterMixName} · ${formatTrimmed(template.cdnaVolumeUl)} µL cDNA`;
  }
  const reagentsText = template.kitName || formatCount(template.components.length, 'reagent');
  return `${reagentsText} · ${formatDuration(sumDurationSeconds(template.program))}`;
}

function PrimerRow({ template, onPress }: RowProps<PrimerTemplate>) {
  const { name, isReference, efficiencyPercent } = template;
  return (
    <ListRow
      leading={<RoleSwatch wellRole={isReference ? 'reference' : 'target'} size={SWATCH_SIZE} />}
      title={
        <GeneSymbol>
          <HighlightedText text={name} isItalic />
        </GeneSymbol>
      }
      subtitle={formatPrimerDetails(template)}
      trailing={
        efficiencyPercent === null ? (
          <Text color="textSecondary">Not set</Text>
        ) : (
          <MetricValue variant="numberMedium" value={formatFixed(efficiencyPercent, 1)} unit="%" />
        )
      }
      onPress={onPress}
    />
  );
}

export function TemplateRow({ template, onPress }: RowProps<Template>) {
  if ('isReference' in template) return <PrimerRow template={template} onPress={onPress} />;
  const volumeText = formatTrimmed(template.reactionVolumeUl);
  return (
    <ListRow
      title={<HighlightedText text={template.name} />}
      subtitle={formatProtocolDetails(template)}
      trailing={<MetricValue variant="numberMedium" value={volumeText} unit="µL" />}
      onPress={onPress}
    />
  );
}
