import { View } from 'react-native';
import { formatWellStatus } from '../../../domain/dataChecks/wellStatusText';
import { formatCq, formatFieldText } from '../../../domain/formatNumber';
import type { Well } from '../../../domain/plates/well';
import { isMeasurementRole, ROLE_NAMES } from '../../../domain/plates/wellRoles';
import type { PlateSamplesById } from '../../../domain/plates/wellText';
import { GeneSymbol, Text, type TextVariant } from '../../../ui/content/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/theme/tokens';

export const POSITION_BADGE_WIDTH = SIZE.minTouchTarget;

/** Names a well's template: `LPS 2`, `NTC`, `No-RT LPS 2` or `Standard 100`. */
export function formatTemplateName(
  { role, sampleId, quantity }: Well,
  samplesById: PlateSamplesById,
): string {
  const sampleName = samplesById.get(sampleId ?? '')?.name;
  if (isMeasurementRole(role)) return sampleName ?? 'No sample';
  return `${ROLE_NAMES[role]} ${sampleName ?? formatFieldText(quantity)}`.trim();
}

/** The content of a `Text`: `LPS 2 · Il6`. */
export function WellName({ well, samplesById }: { well: Well; samplesById: PlateSamplesById }) {
  return (
    <>
      {`${formatTemplateName(well, samplesById)} · `}
      {well.geneName === '' ? 'No gene' : <GeneSymbol>{well.geneName}</GeneSymbol>}
    </>
  );
}

type PositionBadgeProps = { position: string; variant: 'plain' | 'flagged' | 'excluded' };

export function PositionBadge({ position, variant }: PositionBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[variant]]}>
      <Text
        variant="label"
        color={variant === 'flagged' ? 'warning' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {position}
      </Text>
    </View>
  );
}

type RawCqProps = {
  cq: number | null;
  isAbsent?: boolean;
  isExcluded?: boolean;
  variant?: TextVariant;
};

/** A raw value, struck through if excluded, or the reason why there is none. */
export function RawCq({
  cq,
  isAbsent = false,
  isExcluded = false,
  variant = 'numberMedium',
}: RawCqProps) {
  const styles = useStyles();
  const hasValue = cq !== null;
  const statusVariant = variant === 'numberDisplay' ? 'title' : 'subheadline';
  return (
    <Text
      variant={hasValue ? variant : statusVariant}
      color={hasValue && !isExcluded ? 'textPrimary' : 'textSecondary'}
      style={isExcluded && styles.struckThrough}
    >
      {hasValue ? formatCq(cq) : formatWellStatus(isAbsent ? 'absent' : 'notDetected')}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: POSITION_BADGE_WIDTH,
    minHeight: 36,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tableCell,
  },
  plain: { backgroundColor: colors.controlFill },
  flagged: { backgroundColor: colors.warningSubtle },
  excluded: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlBorder },
  struckThrough: { textDecorationLine: 'line-through' },
}));
