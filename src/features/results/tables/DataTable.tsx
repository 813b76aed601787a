import { useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getMaxFontScale } from '../../../ui/content/Text';
import { SurfaceContext } from '../../../ui/theme/surface';
import { SPACING } from '../../../ui/theme/tokens';
import { useContentWidth } from '../ElementList';
import { layoutTable } from './layoutTable';
import { TableBlock } from './TableBlock';
import type { Table } from './tableModel';

/** A wide table continues below itself. Scrolling sideways would cut a number at the edge. */
export function DataTable({ table }: { table: Table }) {
  const padding = useContext(SurfaceContext) === 'card' ? SPACING.lg : 0;
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('numberSmall'));
  const { labelWidth, blocks } = layoutTable(table, useContentWidth() - 2 * padding, fontScale);
  return (
    <View style={{ gap: SPACING.lg }}>
      {blocks.map((columns, index) => (
        <TableBlock key={index} table={table} columns={columns} labelWidth={labelWidth} />
      ))}
    </View>
  );
}
