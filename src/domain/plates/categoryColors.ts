import { createWellColors, type PlateColorScheme, type WellColors } from './wellRoles';

/** Consecutive hues are far apart, because consecutive genes and samples are adjacent on a plate. */
const HUES = [168, 28, 228, 52, 292, 100, 350, 198, 258, 76, 322, 136];

/** Returns the colors of the gene or sample at `index`. They repeat after 12 entries. */
export function getCategoryColors(index: number, scheme: PlateColorScheme): WellColors {
  const getColor = (lightness: number) => `hsl(${HUES[index % HUES.length]}, 68%, ${lightness}%)`;
  // Alternating lightness separates neighbours for users with a color vision deficiency.
  const lightnessOffset = (index % 2) * 9;
  return scheme === 'light'
    ? createWellColors(getColor(84 - lightnessOffset), getColor(27), getColor(12), '#FFFFFF')
    : createWellColors(getColor(18 + lightnessOffset), getColor(72), '#FFFFFF', getColor(8));
}
