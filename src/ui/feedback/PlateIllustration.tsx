import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const VIEW_WIDTH = 322;
const VIEW_HEIGHT = 222;
const WELL_PITCH = 24;
const ROW_COUNT = 8;
const OUTLINE_PATH = 'M24 1H307Q321 1 321 15V207Q321 221 307 221H15Q1 221 1 207V24Z';

/** For each column, the row that an amplification curve passes through. */
const CURVE_ROW_INDEXES = [7, 7, 7, 7, 6, 4, 3, 1, 0, 0, 0, 0];
/** The steep part of the curve covers a second row in these columns. */
const EXTRA_CURVE_ROW_INDEXES = new Map([
  [5, 5],
  [6, 2],
]);

type WellRegion = 'above' | 'curve' | 'below';

function getWellRegion(rowIndex: number, columnIndex: number, curveRowIndex: number): WellRegion {
  if (rowIndex === curveRowIndex || rowIndex === EXTRA_CURVE_ROW_INDEXES.get(columnIndex))
    return 'curve';
  return rowIndex < curveRowIndex ? 'above' : 'below';
}

function createWellPaths(): Record<WellRegion, string> {
  const paths = { above: '', curve: '', below: '' };
  CURVE_ROW_INDEXES.forEach((curveRowIndex, columnIndex) => {
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex += 1) {
      const start = `M${20 + columnIndex * WELL_PITCH} ${27 + rowIndex * WELL_PITCH}`;
      paths[getWellRegion(rowIndex, columnIndex, curveRowIndex)] +=
        `${start}a9 9 0 1 0 18 0a9 9 0 1 0 -18 0`;
    }
  });
  return paths;
}

const WELL_PATHS = createWellPaths();

/** A 96-well plate whose wells trace an amplification curve, or are all grey if `isBlank`. */
export function PlateIllustration({ width, isBlank }: { width: number; isBlank: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path
          d={OUTLINE_PATH}
          fill={colors.surface}
          stroke={colors.separator}
          strokeWidth={isBlank ? 2 : 1}
        />
        <Path d={WELL_PATHS.above} fill={colors.controlFill} fillOpacity={isBlank ? 1 : 0.6} />
        <Path d={WELL_PATHS.curve} fill={isBlank ? colors.controlFill : colors.accent} />
        <Path
          d={WELL_PATHS.below}
          fill={isBlank ? colors.controlFill : colors.accent}
          fillOpacity={isBlank ? 1 : 0.2}
        />
      </Svg>
    </View>
  );
}
