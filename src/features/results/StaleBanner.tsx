import History from 'lucide-react-native/icons/history';
import { useQuery } from '../../data/hooks';
import { getResultStaleness } from '../../data/queries/resultStaleness';
import { formatInputChange } from '../../domain/analysis/inputDigest';
import { formatCount } from '../../domain/formatNumber';
import { Banner } from '../../ui/feedback/Banner';
import { ListBlock } from './ElementList';

const MAX_LISTED_CHANGE_COUNT = 3;

/** Returns the sentences that name what has changed, or `null` unless the result is stale. */
export function useStaleMessage(resultId: string): string | null {
  const changes = useQuery(getResultStaleness, resultId);
  if (changes.status !== 'ready' || changes.value.length === 0) return null;
  const sentences = changes.value.slice(0, MAX_LISTED_CHANGE_COUNT).map(formatInputChange);
  const unlistedCount = changes.value.length - sentences.length;
  if (unlistedCount > 0) sentences.push(`${formatCount(unlistedCount, 'more thing')} changed.`);
  return sentences.join(' ');
}

export function StaleBanner({ message }: { message: string }) {
  return (
    <ListBlock>
      <Banner
        tone="warning"
        icon={History}
        title="This result is out of date"
        message={`${message} Rerunning keeps this version in History.`}
      />
    </ListBlock>
  );
}
