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

/** A small heatmap. A multiplex well shows its first detected value. */
export const CqThumbnail = memo(function CqThumbnail({
  rows,
  ...thumbnailProps
}: CqThumbnailProps) {
  const appearances = new Map<string, WellAppearance>();
  for (const { position, cq } of rows) {
    if (cq === null || appearances.has(position)) continue;
    appearances.set(position, { shape: 'cell', fill: getCqColors(cq).fill });
  }
  return <PlateThumbnail {...thumbnailProps} appearances={appearances} />;
});
