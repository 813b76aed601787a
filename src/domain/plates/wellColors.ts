import type { WellRole } from './well';

export type PlateColorScheme = 'light' | 'dark';

/** `activeFill` and `activeLabel` replace `fill` and `label` in a selected or highlighted well. */
export type WellColors = {
  fill: string;
  stroke: string;
  label: string;
  activeFill: string;
  activeLabel: string;
};

function createWellColors(
  fill: string,
  stroke: string,
  label: string,
  activeLabel: string,
  activeFill = stroke,
): WellColors {
  return { fill, stroke, label, activeFill, activeLabel };
}

export const ROLE_COLORS: Record<PlateColorScheme, Record<WellRole, WellColors>> = {
  light: {
    target: createWellColors('#BDECDF', '#0B7D6C', '#06463C', '#FFFFFF'),
    reference: createWellColors('#B9C2F7', '#5265C9', '#17225E', '#FFFFFF'),
    ntc: createWellColors('#FBD070', '#A96A00', '#3D2500', '#2E1C00', '#F5A800'),
    noRt: createWellColors('#E8917E', '#9E3520', '#3F0F05', '#FFFFFF', '#C2452C'),
    standard: createWellColors('#6A5C94', '#463873', '#FFFFFF', '#FFFFFF'),
    empty: createWellColors('#FFFFFF', '#8A9696', '#586565', '#101A1A'),
  },
  dark: {
    target: createWellColors('#154B41', '#55D2B7', '#C9F5EA', '#04211B'),
    reference: createWellColors('#4858B5', '#9AA8F5', '#FFFFFF', '#101A4A'),
    ntc: createWellColors('#E0A62F', '#F7CB6E', '#2E1C00', '#2E1C00'),
    noRt: createWellColors('#9A4530', '#FFA893', '#FFFFFF', '#3F0F05'),
    standard: createWellColors('#CFC6E8', '#F1ECFF', '#2A1C60', '#2A1C60'),
    empty: createWellColors('#171E1E', '#667474', '#9FADAC', '#FFFFFF'),
  },
};

/** Consecutive hues are far apart, because consecutive genes and samples are adjacent on a plate. */
const HUES_DEGREES = [168, 28, 228, 52, 292, 100, 350, 198, 258, 76, 322, 136];

/** Returns the colors of the gene or sample at `index`. They repeat after 12 entries. */
export function getCategoryColors(index: number, scheme: PlateColorScheme): WellColors {
  const getColor = (lightness: number) =>
    `hsl(${HUES_DEGREES[index % HUES_DEGREES.length]}, 68%, ${lightness}%)`;
  // Alternating lightness separates neighbors for users with a color vision deficiency.
  const lightnessOffset = (index % 2) * 9;
  return scheme === 'light'
    ? createWellColors(getColor(84 - lightnessOffset), getColor(27), getColor(12), '#FFFFFF')
    : createWellColors(getColor(18 + lightnessOffset), getColor(72), '#FFFFFF', getColor(8));
}
