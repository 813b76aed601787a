import { useLocalValue } from '../../data/hooks';
import { formatCount } from '../../domain/formatNumber';
import type { ResultImpact } from '../../domain/plates/layoutChanges';
import { formatPositionRanges } from '../../domain/plates/wellText';
import { Banner } from '../../ui/feedback/Banner';

export function ResultImpactBanner({ impact }: { impact: ResultImpact }) {
  const { cqTerm } = useLocalValue('units');
  const { reassignedPositions, removedPositions } = impact;
  const sentences = [
    reassignedPositions.length > 0 &&
      `${formatPositionRanges(reassignedPositions)} will count towards the new sample, gene or role.`,
    removedPositions.length > 0 &&
      `${formatPositionRanges(removedPositions)} will be left out of checks and analyses.`,
    'Saved results that use them are kept, and marked as out of date.',
  ];
  return (
    <Banner
      tone="warning"
      title={`Affects ${formatCount(reassignedPositions.length + removedPositions.length, `${cqTerm} value`)}`}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function PlatedBanner() {
  return (
    <Banner
      tone="warning"
      title="This plate is already plated"
      message="Its layout is the record of what you pipetted. Its cDNA stays used until you update the stock under Mixes."
    />
  );
}
