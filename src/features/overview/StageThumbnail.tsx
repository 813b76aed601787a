import { View } from 'react-native';
import { ThermalProfileThumbnail } from '../../ui/charts/ThermalProfileChart';
import { LayoutThumbnail } from '../../ui/plate/PlateThumbnail';
import { createStylesHook } from '../../ui/theme/theme';
import { ImportThumbnail } from '../common/ImportThumbnail';
import type { ThumbnailContent } from '../common/stages/stage';

const WIDTH = 82;
const BAR_HEIGHT = 40;
const MAX_BAR_COUNT = 12;

function YieldBars({ yieldsNg }: { yieldsNg: readonly number[] }) {
  const styles = useStyles();
  const shownYieldsNg = yieldsNg.slice(0, MAX_BAR_COUNT);
  const maxYieldNg = Math.max(...shownYieldsNg, 1);
  return (
    <View style={styles.bars}>
      {shownYieldsNg.map((yieldNg, index) => (
        <View key={index} style={[styles.bar, { height: (BAR_HEIGHT * yieldNg) / maxYieldNg }]} />
      ))}
    </View>
  );
}

export function StageThumbnail({ content }: { content: ThumbnailContent }) {
  switch (content.kind) {
    case 'yields':
      return <YieldBars yieldsNg={content.yieldsNg} />;
    case 'program':
      return (
        <ThermalProfileThumbnail program={content.program} width={WIDTH} height={BAR_HEIGHT} />
      );
    case 'layout':
      return (
        <LayoutThumbnail
          format={content.layout.format}
          wells={content.layout.wells}
          width={WIDTH}
        />
      );
    case 'heatmap':
      return <ImportThumbnail importId={content.resultImport.id} width={WIDTH} />;
  }
}

const useStyles = createStylesHook((colors) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    width: WIDTH,
    height: BAR_HEIGHT,
  },
  bar: { flex: 1, maxWidth: 8, minHeight: 3, borderRadius: 3, backgroundColor: colors.accent },
}));
