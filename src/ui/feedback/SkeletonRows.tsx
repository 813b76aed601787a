import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ListSection } from '../content/ListSection';
import { createStylesHook } from '../theme/theme';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '../theme/tokens';

const TITLE_WIDTH_PERCENTS = [40, 30, 34, 48, 46];

/** The loading state. It appears after a delay, so that a fast load shows no flash. */
export function SkeletonRows() {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DURATION_MS.skeletonDelay);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <ListSection>
        {TITLE_WIDTH_PERCENTS.map((widthPercent) => (
          <View key={widthPercent} style={styles.row}>
            <View style={[styles.bar, { height: 14, width: `${widthPercent}%` }]} />
            <View style={[styles.bar, { height: 10, width: `${widthPercent + 20}%` }]} />
          </View>
        ))}
      </ListSection>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { padding: SIZE.screenMargin },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  bar: { borderRadius: RADIUS.full, backgroundColor: colors.controlFill },
}));
