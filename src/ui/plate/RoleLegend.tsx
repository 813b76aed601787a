import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getRoleAppearance } from '../../domain/plates/layoutAppearances';
import type { Well, WellRole } from '../../domain/plates/well';
import { createShapePath, WELL_PITCH, type WellAppearance } from '../../domain/plates/wellPaths';
import { listUsedRoles, ROLE_NAMES, ROLE_SHAPES } from '../../domain/plates/wellRoles';
import { countWells } from '../../domain/plates/wellText';
import { Text } from '../content/Text';
import { Row } from '../layout/Row';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { WellPath } from './WellLayers';

type LegendItem = { key: string; label: ReactNode; appearance: WellAppearance };

type RoleLegendProps = {
  wells: readonly Well[];
  /** For a plate whose colors show something other than roles. */
  isShapeOnly?: boolean;
};

function WellSwatch({ appearance, size = 15 }: { appearance: WellAppearance; size?: number }) {
  const pathData = createShapePath(appearance.shape, 'A01');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${WELL_PITCH} ${WELL_PITCH}`}>
        <WellPath appearance={appearance} pathData={pathData} strokeWidth={WELL_PITCH / size} />
      </Svg>
    </View>
  );
}

export function RoleSwatch({ wellRole, size }: { wellRole: WellRole; size?: number }) {
  const { scheme } = useTheme();
  return <WellSwatch appearance={getRoleAppearance(wellRole, scheme)} size={size} />;
}

export function WellLegend({ items }: { items: readonly LegendItem[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ key, label, appearance }) => (
        <Row key={key} gap={SPACING.xs} style={styles.item}>
          <WellSwatch appearance={appearance} />
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

/** Names the roles and marks that occur in `wells`. */
export function RoleLegend({ wells, isShapeOnly = false }: RoleLegendProps) {
  const { scheme, colors } = useTheme();
  const roles: WellRole[] = [...listUsedRoles(wells), 'empty'];
  const items: LegendItem[] = roles.map((role) => ({
    key: role,
    label: ROLE_NAMES[role],
    appearance: {
      ...getRoleAppearance(isShapeOnly ? 'empty' : role, scheme),
      shape: ROLE_SHAPES[role],
    },
  }));
  if (wells.some((well) => well.skipNote !== null)) {
    const { fill, stroke } = getRoleAppearance('empty', scheme);
    const appearance = { shape: 'circle', fill, stroke, isDashed: true } as const;
    items.push({ key: 'skipped', label: 'Skipped', appearance });
  }
  if (countWells(wells) < wells.length) {
    const appearance = { shape: 'smallCircle', fill: colors.textPrimary } as const;
    items.push({ key: 'multiplex', label: 'Multiplex', appearance });
  }
  return <WellLegend items={items} />;
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  item: { maxWidth: '100%' },
  label: { flexShrink: 1 },
});
