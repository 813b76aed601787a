import { View } from 'react-native';
import { Text } from '../../ui/content/Text';
import { usePane } from '../../ui/layout/pane';
import { createStylesHook, useTheme } from '../../ui/theme/theme';
import { type ColorName, RADIUS, SPACING } from '../../ui/theme/tokens';
import { type Stage, STAGE_LABELS, type StageState } from '../common/stages/stage';

type SegmentStyle = {
  width: `${number}%`;
  fill: ColorName;
  labelColor?: ColorName;
  description: string;
};

const SEGMENT_STYLES: Record<StageState, SegmentStyle> = {
  notStarted: { width: '0%', fill: 'accent', description: 'not started' },
  skipped: { width: '0%', fill: 'accent', description: 'not recorded' },
  inProgress: { width: '45%', fill: 'accent', labelColor: 'accent', description: 'in progress' },
  done: { width: '100%', fill: 'accent', description: 'done' },
  stale: {
    width: '100%',
    fill: 'warningIndicator',
    labelColor: 'warning',
    description: 'out of date',
  },
};

/** Five segments, one per stage. `stages` is empty while the experiment loads. */
export function WorkflowProgress({ stages }: { stages: readonly Stage[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isListPane } = usePane();
  const description = stages
    .map(({ label, state }) => `${label} ${SEGMENT_STYLES[state].description}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={description || 'Progress'} style={styles.row}>
      {STAGE_LABELS.map((label, index) => {
        const { width, fill, labelColor } = SEGMENT_STYLES[stages[index]?.state ?? 'notStarted'];
        return (
          <View key={label} style={[styles.segment, !isListPane && styles.equalWidth]}>
            <View style={[styles.bar, styles.track]}>
              <View style={[styles.bar, { width, backgroundColor: colors[fill] }]} />
            </View>
            <Text
              variant="caption"
              color={labelColor ?? 'textSecondary'}
              weight={labelColor ? '700' : '500'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.sm },
  segment: { flexGrow: 1, gap: 5 },
  equalWidth: { flexBasis: 0 },
  bar: { height: 4, borderRadius: RADIUS.full },
  track: { backgroundColor: colors.controlFill },
}));
