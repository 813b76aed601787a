import { useState } from 'react';
import type { RnaSample } from '../../../data/records/rnaRecords';

export type SampleSelection = ReturnType<typeof useSampleSelection>;

export function useSampleSelection(samples: readonly RnaSample[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function isSelected(subset: readonly RnaSample[]): boolean {
    return subset.every((sample) => selectedIds.has(sample.id));
  }

  function selectSamples(subset: readonly RnaSample[]): void {
    setSelectedIds(new Set([...selectedIds, ...subset.map((sample) => sample.id)]));
  }

  /** Deselects `subset` if all of it is selected, and otherwise selects it. */
  function toggleSamples(subset: readonly RnaSample[]): void {
    if (!isSelected(subset)) return selectSamples(subset);
    const remainingIds = new Set(selectedIds);
    for (const sample of subset) remainingIds.delete(sample.id);
    setSelectedIds(remainingIds);
  }

  /** Selects from the sample that was selected last, or else from the first, to `endIndex`. */
  function selectRange(endIndex: number): void {
    const lastId = [...selectedIds].at(-1);
    const startIndex = Math.max(
      samples.findIndex((sample) => sample.id === lastId),
      0,
    );
    selectSamples(
      samples.slice(Math.min(startIndex, endIndex), Math.max(startIndex, endIndex) + 1),
    );
  }

  return {
    selectedSamples: samples.filter((sample) => selectedIds.has(sample.id)),
    isSelected,
    toggleSamples,
    selectRange,
    clearSelection: () => setSelectedIds(new Set()),
  };
}
