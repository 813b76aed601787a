import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getRoleAppearance } from '../../domain/plates/layoutAppearances';
import type { PlateFormat } from '../../domain/plates/positions';
import { createOutlinePath } from '../../domain/plates/selectionOutline';
import {
  createBadgePath,
  createMarkPath,
  createWellLayers,
  type WellAppearance,
  type WellAppearances,
} from '../../domain/plates/wellPaths';
import { useTheme } from '../theme/theme';

export type WellLayersProps = {
  format: PlateFormat;
  /** Each distinct fill and stroke costs one native view, so quantize a continuous color scale. */
  appearances: WellAppearances;
  /** These wells get an outline, and their row and column labels are bold. */
  selectedPositions?: ReadonlySet<string>;
};

type WellPathProps = { appearance: WellAppearance; pathData: string; strokeWidth?: number };

const DASH_PATTERN = [11, 8];

export function WellPath({ appearance, pathData, strokeWidth = 3.5 }: WellPathProps) {
  return (
    <Path
      d={pathData}
      fill={appearance.fill}
      stroke={appearance.stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={appearance.isDashed ? DASH_PATTERN : undefined}
    />
  );
}

function LinePath({ pathData, color, width }: { pathData: string; color: string; width: number }) {
  if (pathData === '') return null;
  return <Path d={pathData} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

function WellMarks({ format, appearances }: WellLayersProps) {
  const { colors } = useTheme();
  const listMarkedPositions = (mark: keyof WellAppearance) =>
    [...appearances.keys()].filter((position) => appearances.get(position)?.[mark]);
  const flaggedPositions = listMarkedPositions('isFlagged');
  const strikePath = createMarkPath('strikeThrough', listMarkedPositions('isStruckThrough'));
  const dotPath = createMarkPath('multiplexDot', listMarkedPositions('isMultiplex'));
  const ringPath = createMarkPath('flagRing', flaggedPositions);
  const badgePath = createBadgePath('disc', flaggedPositions, format);
  const glyphPath = createBadgePath('glyph', flaggedPositions, format);
  return (
    <>
      <LinePath pathData={strikePath} color={colors.textSecondary} width={3.5} />
      {dotPath !== '' && (
        <Path d={dotPath} fill={colors.textPrimary} stroke={colors.surface} strokeWidth={5} />
      )}
      <LinePath pathData={ringPath} color={colors.warningIndicator} width={9} />
      {badgePath !== '' && (
        <Path d={badgePath} fill={colors.warning} stroke={colors.surface} strokeWidth={4} />
      )}
      <LinePath pathData={glyphPath} color={colors.surface} width={5.5} />
    </>
  );
}

/** Everything on a plate that does not depend on the viewport. */
export const WellLayers = memo(function WellLayers({
  format,
  appearances,
  selectedPositions,
}: WellLayersProps) {
  const { scheme, colors } = useTheme();
  const layers = createWellLayers(format, appearances, getRoleAppearance('empty', scheme));
  const outlinePath = selectedPositions ? createOutlinePath(selectedPositions) : '';
  return (
    <>
      {layers.map(({ key, ...layer }) => (
        <WellPath key={key} {...layer} />
      ))}
      <WellMarks format={format} appearances={appearances} />
      <LinePath pathData={outlinePath} color={colors.selectionOutline} width={7} />
    </>
  );
});
