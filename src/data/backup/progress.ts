/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const MAX_REPORT_COUNT = 50;

/** Each report renders the screen, so a backup with many entries skips most of them. */
export function reportProgress(
  onProgress: ProgressListener | undefined,
  entryIndex: number,
  entryCount: number,
): void {
  const remainingCount = entryCount - entryIndex - 1;
  const isDue = remainingCount % Math.ceil(entryCount / MAX_REPORT_COUNT) === 0;
  if (isDue) onProgress?.((entryIndex + 1) / entryCount);
}
