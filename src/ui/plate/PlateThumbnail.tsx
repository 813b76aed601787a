import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { memoize } from '../../domain/memoize';
import { PLATE_DIMENSIONS, type PlateFormat } from '../../domain/plates/positions';
import type { Well, WellRole } from '../../domain/plates/well';
import { ROLE_COLORS } from '../../domain/plates/wellColors';
import { createWellLayers, WELL_PITCH, type WellAppearances } from '../../domain/plates/wellPaths';
import { ROLE_SHAPES } from '../../domain/plates/wellRoles';
import { createStylesHook, useTheme } from '../theme/theme';
import { WellPath } from './WellLayers';

type ThumbnailProps = { format: PlateFormat; width?: number };

const DEFAULT_WIDTH = 100;
const PADDING = 4;
const BORDER_WIDTH = 1;

/** A static, decorative plate without labels or marks. */
export const PlateThumbnail = memo(function PlateThumbnail({
  format,
  appearances,
  width = DEFAULT_WIDTH,
}: ThumbnailProps & { appearances: WellAppearances }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  const svgWidth = width - 2 * (PADDING + BORDER_WIDTH);
  const layers = createWellLayers(format, appearances, {
    shape: 'circle',
    fill: colors.controlFill,
  });
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={svgWidth}
        height={(svgWidth * rowCount) / columnCount}
        viewBox={`0 0 ${columnCount * WELL_PITCH} ${rowCount * WELL_PITCH}`}
      >
        {layers.map(({ key, ...layer }) => (
          <WellPath key={key} {...layer} strokeWidth={10} />
        ))}
      </Svg>
    </View>
  );
});

/** A `PlateThumbnail` colored by role. */
export const LayoutThumbnail = memo(function LayoutThumbnail({
  wells,
  ...thumbnailProps
}: ThumbnailProps & { wells: readonly Well[] }) {
  const { scheme } = useTheme();
  const getAppearance = memoize((role: WellRole) => {
    const { fill, activeFill } = ROLE_COLORS[scheme][role];
    // Without a stroke, the target's `fill` is too close to that of an empty well.
    return { shape: ROLE_SHAPES[role], fill: role === 'target' ? activeFill : fill };
  });
  const appearances = new Map(wells.map((well) => [well.position, getAppearance(well.role)]));
  return <PlateThumbnail {...thumbnailProps} appearances={appearances} />;
});

const useStyles = createStylesHook((colors) => ({
  frame: {
    padding: PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: 6,
    borderColor: `${colors.controlBorder}73`,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
