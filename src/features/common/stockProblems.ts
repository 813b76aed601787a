import { formatCount } from '../../domain/formatNumber';
import { formatNameList } from '../../domain/names';
import type { CdnaBalance } from '../../domain/pipetting/cdnaBalance';
import { formatProductName, type RowType } from '../../domain/reverseTranscription/runRow';

const MAX_LISTED_NAME_COUNT = 3;

/** In order of severity. */
const PROBLEM_KINDS = [
  { status: 'short', tone: 'error', title: 'Not enough cDNA' },
  { status: 'unconfirmed', tone: 'warning', title: 'Stock not confirmed' },
  { status: 'noStock', tone: 'warning', title: 'No stock recorded' },
] as const;

/** Names the first products and counts the rest: `Fed 1, Fed 2 and 4 others`. */
export function formatProductNames(
  products: readonly { sampleName: string; rowType: RowType }[],
): string {
  const names = products.slice(0, MAX_LISTED_NAME_COUNT).map(formatProductName);
  if (products.length <= MAX_LISTED_NAME_COUNT) return formatNameList(names);
  const listedNames = names.slice(0, -1);
  return formatNameList([
    ...listedNames,
    formatCount(products.length - listedNames.length, 'other'),
  ]);
}

/** Groups the balances whose demand is not covered by confirmed stock, the most severe first. */
export function listStockProblems(balances: readonly CdnaBalance[]) {
  return PROBLEM_KINDS.flatMap((kind) => {
    const affectedBalances = balances.filter((balance) => balance.status === kind.status);
    return affectedBalances.length > 0
      ? { ...kind, namesText: formatProductNames(affectedBalances) }
      : [];
  });
}
