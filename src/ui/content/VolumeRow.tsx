import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPipettedVolume } from '../../domain/formatNumber';
import { useFieldFill } from '../theme/surface';
import { RADIUS, SPACING } from '../theme/tokens';
import { ListRow } from './ListRow';
import { MetricValue } from './MetricValue';

type VolumeRowProps = {
  title: ReactNode;
  subtitle?: ReactNode;
  volumeUl: number;
  isTotal?: boolean;
};

const TINTED_ROW_STYLE = {
  marginHorizontal: -SPACING.sm,
  paddingHorizontal: SPACING.sm,
  borderRadius: RADIUS.control,
};

/** Highlights the last row of a flat list while keeping its text aligned with the rows above. */
export function TintedRow({ children }: { children: ReactNode }) {
  const backgroundColor = useFieldFill();
  return <View style={[TINTED_ROW_STYLE, { backgroundColor }]}>{children}</View>;
}

/** A reagent with the volume to pipette, or the total of a mix. */
export function VolumeRow({ title, subtitle, volumeUl, isTotal = false }: VolumeRowProps) {
  const volume = (
    <MetricValue
      value={formatPipettedVolume(volumeUl)}
      unit="µL"
      color={isTotal ? 'accent' : undefined}
    />
  );
  return (
    <View accessible>
      <ListRow title={title} subtitle={subtitle} trailing={volume} />
    </View>
  );
}
