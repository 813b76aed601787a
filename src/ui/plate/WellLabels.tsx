import { memo } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { getWellCoordinates } from '../../domain/plates/positions';
import { isWellVisible, type PlateFrame, type Viewport } from '../../domain/plates/viewport';
import {
  getLabelFontSize,
  getWellCenter,
  WELL_PITCH,
  type WellAppearances,
} from '../../domain/plates/wellPaths';
import { getFontFamily } from '../theme/fonts';
import { useTheme } from '../theme/theme';

type WellLabelProps = { position: string; label: string; color: string };
type WellLabelsProps = { appearances: WellAppearances; frame: PlateFrame; viewport: Viewport };

const MIN_FONT_SIZE_PT = 7.5;
/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

const WellLabel = memo(function WellLabel({ position, label, color }: WellLabelProps) {
  const { x, y } = getWellCenter(position);
  const fontSize = getLabelFontSize(label);
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      fill={color}
      fontFamily={getFontFamily('600')}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {label}
    </SvgText>
  );
});

/** Each label is a native view, so only those that are visible and large enough are rendered. */
export function WellLabels({ appearances, frame, viewport }: WellLabelsProps) {
  const { colors } = useTheme();
  const minFontSize = (MIN_FONT_SIZE_PT * WELL_PITCH) / (frame.pitchPt * viewport.zoom);
  return [...appearances].map(([position, { label, labelColor = colors.textPrimary }]) => {
    if (!label || getLabelFontSize(label) < minFontSize) return null;
    if (!isWellVisible(viewport, frame, getWellCoordinates(position))) return null;
    return <WellLabel key={position} position={position} label={label} color={labelColor} />;
  });
}
