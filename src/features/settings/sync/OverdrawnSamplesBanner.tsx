import {
  listOverdrawnSamples,
  type OverdrawnSample,
} from '../../../data/sync/listOverdrawnSamples';
import { formatCount, formatTrimmed } from '../../../domain/formatNumber';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { Banner } from '../../../ui/feedback/Banner';
import { useStackNavigation } from '../../common/routes';
import { useDatabaseQuery } from '../useDatabaseQuery';

const MAX_LISTED_SAMPLE_COUNT = 5;

export function formatOverdrawnTitle(samples: readonly OverdrawnSample[]): string {
  return `${formatCount(samples.length, 'sample is', 'samples are')} overdrawn`;
}

export function OverdrawnSamplesBanner() {
  const navigation = useStackNavigation();
  const samples = useDatabaseQuery(listOverdrawnSamples);
  if (samples.status !== 'ready' || samples.value.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        title={formatOverdrawnTitle(samples.value)}
        message="RT runs confirmed on your devices use more RNA than there was. Undo a confirmation, or correct the usable volume."
      />
      <ListSection>
        {samples.value.slice(0, MAX_LISTED_SAMPLE_COUNT).map((sample) => (
          <ListRow
            key={sample.id}
            title={sample.name}
            subtitle={`${formatTrimmed(sample.consumedVolumeUl)} µL used of ${formatTrimmed(sample.usableVolumeUl)} µL`}
            onPress={() => navigation.navigate('BatchDetail', { batchId: sample.batchId })}
          />
        ))}
      </ListSection>
    </>
  );
}
