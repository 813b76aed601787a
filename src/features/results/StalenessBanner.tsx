import History from 'lucide-react-native/icons/history';
import type { QueryState } from '../../data/storage/queryObserver';
import { formatInputChange } from '../../domain/analysis/inputChangeText';
import type { InputChange } from '../../domain/analysis/inputDigest';
import { formatCount } from '../../domain/formatNumber';
import { Banner } from '../../ui/feedback/Banner';
import { ListBlock } from './ElementList';

/** The state of the query `getResultStaleness`. */
export type Staleness = QueryState<InputChange[]>;

const MAX_LISTED_CHANGE_COUNT = 3;

export function isResultStale(staleness: Staleness): boolean {
  return staleness.status === 'ready' && staleness.value.length > 0;
}

function formatChanges(changes: InputChange[]): string {
  const sentences = changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(formatInputChange);
  const unlistedCount = changes.length - sentences.length;
  if (unlistedCount > 0) sentences.push(`${formatCount(unlistedCount, 'more thing')} changed.`);
  return sentences.join(' ');
}

/** Says what has changed since a result was saved, or that this is unknown. */
export function StalenessBanner({ staleness }: { staleness: Staleness }) {
  if (staleness.status === 'error') {
    return (
      <ListBlock>
        <Banner
          tone="warning"
          title="This result may be out of date"
          message="The experiment’s current data couldn’t be loaded."
          action={{ label: 'Try again', onPress: staleness.retry }}
        />
      </ListBlock>
    );
  }
  if (staleness.status === 'loading' || staleness.value.length === 0) return null;
  return (
    <ListBlock>
      <Banner
        tone="warning"
        icon={History}
        title="This result is out of date"
        message={`${formatChanges(staleness.value)} Rerunning keeps this version in History.`}
      />
    </ListBlock>
  );
}
