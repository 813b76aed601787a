import type { PlateFormat } from '../../domain/plates/positions';

/** Parses a 1-based well or tube number that fits a 384-well plate. */
export function parseWellNumber(text: string): number | null {
  const wellNumber = /^\d{1,3}(\.0+)?$/.test(text) ? Number(text) : 0;
  return wellNumber >= 1 && wellNumber <= 384 ? wellNumber : null;
}

/** Returns the smallest format that holds every well number. */
export function selectNumericPositionFormat(positionTexts: readonly string[]): PlateFormat {
  return positionTexts.some((text) => (parseWellNumber(text) ?? 0) > 96) ? 384 : 96;
}
