import type { PlateFormat } from '../../domain/plates/positions';

/** Parses a 1-based well or tube number that fits a 384-well plate. */
export function parseWellNumber(text: string): number | null {
  const wellNumber = /^\d{1,3}(\.0+)?$/.test(text) ? Number(text) : 0;
  return wellNumber >= 1 && wellNumber <= 384 ? wellNumber : null;
}

/** Returns `preferredFormat` if it holds every well number, and otherwise 384. */
export function selectNumericPositionFormat(
  positionTexts: readonly string[],
  preferredFormat: PlateFormat = 96,
): PlateFormat {
  const isTooSmall = positionTexts.some((text) => (parseWellNumber(text) ?? 0) > preferredFormat);
  return isTooSmall ? 384 : preferredFormat;
}
