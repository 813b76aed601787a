import { memo } from 'react';
import type { PlateFormat } from '../../domain/plates/positions';
import type { WellAppearance } from '../../domain/plates/wellPaths';
import { PlateThumbnail } from '../plate/PlateThumbnail';
import { getCqColors } from './cqColors';

type CqThumbnailProps = {
  format: PlateFormat;
  rows: readonly { position: string; cq: number | null }[];
  width?: number;
};

/** Each distinct fill is a native view, and a list shows ten thumbnails. */
const CYCLES_PER_FILL = 2;

/** A small heatmap. A multiplex well shows its first detected value. */
export const CqThumbnail = memo(function CqThumbnail({
  rows,
  ...thumbnailProps
}: CqThumbnailProps) {
  const appearances = new Map<string, WellAppearance>();
  for (const { position, cq } of rows) {
    if (cq === null || appearances.has(position)) continue;
    const { fill } = getCqColors(Math.round(cq / CYCLES_PER_FILL) * CYCLES_PER_FILL);
    appearances.set(position, { shape: 'cell', fill });
  }
  return <PlateThumbnail {...thumbnailProps} appearances={appearances} />;
});
