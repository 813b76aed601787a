import { formatCq, formatFoldChange } from '../../../domain/formatNumber';
import type { SampleRow } from '../../../formats/exports/sampleTable';
import { ListBlock } from '../ElementList';
import { useOpenResult } from '../resultContext';
import { TableCard, TableSection } from '../tables/TableCard';
import type { TableCell } from '../tables/tableModel';

type SampleTableCardProps = {
  heading: string;
  rows: SampleRow[];
  onPressRow: (row: SampleRow) => void;
};

function listCells({ expression }: SampleRow): TableCell[] {
  return [
    { text: formatCq(expression?.deltaCq ?? null) },
    { text: formatCq(expression?.deltaDeltaCq ?? null) },
    {
      text: formatFoldChange(expression?.foldChange ?? null),
      detail: expression ? undefined : 'Left out',
      emphasis: 'strong',
    },
  ];
}

export function SampleTableCard({ heading, rows, onPressRow }: SampleTableCardProps) {
  const { cqTerm } = useOpenResult();
  const table = {
    labelTitle: 'Sample',
    columns: [`Δ${cqTerm}`, `ΔΔ${cqTerm}`, 'Fold change'].map((title) => ({ title })),
    rows: rows.map((row) => ({
      label: { text: row.sample.name },
      detail: row.sample.sourceName ?? undefined,
      cells: listCells(row),
      onPress: () => onPressRow(row),
    })),
  };
  return (
    <ListBlock>
      <TableCard>
        <TableSection heading={heading} table={table} />
      </TableCard>
    </ListBlock>
  );
}
