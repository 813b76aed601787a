import { groupBy } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatNumber';
import type { ReplicateSample } from '../../../domain/rna/sampleNames';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { formatAbridgedList } from '../designText';

export function NamePreview({ samples }: { samples: readonly ReplicateSample[] }) {
  const samplesByGroupName = groupBy(samples, (sample) => sample.groupName);
  return (
    <>
      <SectionHeader title="Sample names" detail={formatCount(samples.length, 'sample')} />
      <ListSection>
        {[...samplesByGroupName].map(([groupName, groupSamples]) => (
          <ListRow
            key={groupName}
            title={groupName || 'No group'}
            subtitle={formatAbridgedList(groupSamples.map((sample) => sample.name))}
          />
        ))}
      </ListSection>
    </>
  );
}
