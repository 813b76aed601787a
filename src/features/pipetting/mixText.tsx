import { formatCount } from '../../domain/formatNumber';
import type { QpcrMixComponent } from '../../domain/pipetting/qpcrMixes';
import { GeneSymbol } from '../../ui/content/Text';
import { formatLossPercent } from '../common/numberRules';

export function formatMixSize(wellCount: number, lossFactor: number): string {
  return `${formatCount(wellCount, 'well')} + ${formatLossPercent(lossFactor)}% loss`;
}

/** A component's name inside a `Text`, with its gene in a multiplex mix. */
export function ComponentName({ component: { name, geneName } }: { component: QpcrMixComponent }) {
  if (geneName === null) return name;
  return (
    <>
      {`${name}, `}
      <GeneSymbol>{geneName}</GeneSymbol>
    </>
  );
}
