import { subtractDecimals } from '../../domain/decimalArithmetic';
import { formatPipettedVolume } from '../../domain/formatNumber';
import type { MarkState } from '../../domain/markState';
import type { ColorName } from '../../ui/theme/tokens';

export const MARK_COLORS: Record<MarkState, ColorName> = {
  unmarked: 'textPrimary',
  added: 'accent',
  changed: 'warning',
};

/** Values for `aria-checked`. */
export const MARK_CHECKED_VALUES = { unmarked: false, added: true, changed: 'mixed' } as const;

/** Formats as `8.00 µL added, 2.40 µL too much`. */
export function formatVolumeChange(addedVolumeUl: number, volumeUl: number): string {
  const differenceText = formatPipettedVolume(Math.abs(subtractDecimals(addedVolumeUl, volumeUl)));
  const direction = addedVolumeUl > volumeUl ? 'too much' : 'too little';
  return `${formatPipettedVolume(addedVolumeUl)} µL added, ${differenceText} µL ${direction}`;
}
