import { groupBy } from '../collections';
import { multiplyDecimals, subtractDecimals, sumDecimals } from '../decimalArithmetic';
import { createInputCache } from '../memoize';
import type { Well } from '../plates/well';
import { getProductKey, type RowType } from '../reverseTranscription/runRow';
import { groupWellsByProduct, listReactionWells } from './reactionWells';

export type ProductVolume = { sampleId: string; rowType: RowType; volumeUl: number };

/**
 * - `unconfirmed`: the demand is covered only if a stale run is reconfirmed.
 * - `noStock`: no run has recorded this product, so the demand cannot be checked.
 */
export type StockStatus = 'sufficient' | 'short' | 'unconfirmed' | 'noStock';

export type CdnaBalance = {
  sampleId: string;
  sampleName: string;
  rowType: RowType;
  demandUl: number;
  /** Confirmed working stock after plated plates; never negative. */
  stockUl: number;
  /** What reconfirming stale runs would add to `stockUl`. */
  unconfirmedStockUl: number;
  /** The demand that `stockUl` does not cover. */
  shortageUl: number;
  status: StockStatus;
};

type CdnaVolumes = Record<
  'confirmed' | 'unconfirmed' | 'used' | 'demand',
  readonly ProductVolume[]
>;

const ROW_TYPES: RowType[] = ['rt', 'noRt'];
const getCachedDemand = createInputCache<ProductVolume[]>();

/** Returns the cDNA that one plate takes from each product. */
export function calculatePlateDemand(
  wells: readonly Well[],
  cdnaVolumeUl: number,
): ProductVolume[] {
  return getCachedDemand(wells, [cdnaVolumeUl], () =>
    groupWellsByProduct(listReactionWells(wells)).map(({ sampleId, rowType, positions }) => ({
      sampleId,
      rowType,
      volumeUl: multiplyDecimals(cdnaVolumeUl, positions.length),
    })),
  );
}

function sumVolumesByProduct(volumes: readonly ProductVolume[]): Map<string, number> {
  return new Map(
    [...groupBy(volumes, getProductKey)].map(([key, group]) => [
      key,
      sumDecimals(group.map(({ volumeUl }) => volumeUl)),
    ]),
  );
}

export function areProductVolumesEqual(
  first: readonly ProductVolume[],
  second: readonly ProductVolume[],
): boolean {
  const volumesUl = sumVolumesByProduct(first);
  return (
    first.length === second.length &&
    second.every((product) => volumesUl.get(getProductKey(product)) === product.volumeUl)
  );
}

function subtractSaturating(minuend: number, subtrahend: number): number {
  return Math.max(subtractDecimals(minuend, subtrahend), 0);
}

function getRecordedStockStatus(shortageUl: number, unconfirmedStockUl: number): StockStatus {
  if (shortageUl === 0) return 'sufficient';
  return shortageUl <= unconfirmedStockUl ? 'unconfirmed' : 'short';
}

/** Returns a balance for each product of `samples` that has a demand or a recorded stock. */
export function calculateCdnaBalances(
  samples: readonly { id: string; name: string }[],
  cdnaVolumes: CdnaVolumes,
): CdnaBalance[] {
  const confirmedVolumesUl = sumVolumesByProduct(cdnaVolumes.confirmed);
  const recordedVolumesUl = sumVolumesByProduct([
    ...cdnaVolumes.confirmed,
    ...cdnaVolumes.unconfirmed,
  ]);
  const usedVolumesUl = sumVolumesByProduct(cdnaVolumes.used);
  const demandsUl = sumVolumesByProduct(cdnaVolumes.demand);
  const products = samples.flatMap(({ id, name }) =>
    ROW_TYPES.map((rowType) => ({ sampleId: id, sampleName: name, rowType })),
  );
  return products.flatMap((product) => {
    const key = getProductKey(product);
    const isRecorded = recordedVolumesUl.has(key);
    if (!isRecorded && !demandsUl.has(key)) return [];
    const demandUl = demandsUl.get(key) ?? 0;
    const usedUl = usedVolumesUl.get(key) ?? 0;
    const stockUl = subtractSaturating(confirmedVolumesUl.get(key) ?? 0, usedUl);
    const recordedStockUl = subtractSaturating(recordedVolumesUl.get(key) ?? 0, usedUl);
    const unconfirmedStockUl = subtractDecimals(recordedStockUl, stockUl);
    const shortageUl = subtractSaturating(demandUl, stockUl);
    const status = isRecorded ? getRecordedStockStatus(shortageUl, unconfirmedStockUl) : 'noStock';
    return { ...product, demandUl, stockUl, unconfirmedStockUl, shortageUl, status };
  });
}

/** Returns the balance whose demand takes the largest share of its stock, or `null` without demand. */
export function findLimitingBalance(balances: readonly CdnaBalance[]): CdnaBalance | null {
  const getDemandRatio = (balance: CdnaBalance) => balance.demandUl / balance.stockUl;
  return balances
    .filter((balance) => balance.demandUl > 0)
    .reduce<CdnaBalance | null>(
      (limiting, balance) =>
        limiting && getDemandRatio(limiting) >= getDemandRatio(balance) ? limiting : balance,
      null,
    );
}
