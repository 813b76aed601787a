import type { Sheet } from '../containers/workbook';
import { getCell } from '../tables/cellValues';
import { DYE_CQ_PATTERN } from '../tables/columnAliases';
import { findColumn, getHeaderKey } from '../tables/findColumns';
import type { Table } from '../tables/readTable';
import type { ResultField } from './resultFile';

/** Rotor-Gene and Mic name the channel only in a title above each block of rows. */
const BLOCK_TITLE_PATTERN =
  /analysis (?:of|-) Cycling(?: [A-Z]\.|[ :-]+)(.+?)(?: \(Page \d+\)| Results?)?$/i;
const MAX_TITLE_DISTANCE = 60;

/** A Cq column with the columns and constants that belong to it. */
export type Channel = {
  cqColumn: number | undefined;
  geneColumn: number | undefined;
  dyeName: string | null;
  isReference: boolean;
};

/** Returns the table's Cq columns: one per dye (Eppendorf), per gene type (qTOWER), or just one. */
export function listChannels({ headerCells, columns }: Table<ResultField>): Channel[] {
  const headerKeys = headerCells.map(getHeaderKey);
  const cqKey = getCell(headerKeys, columns.cq);
  const channel = {
    cqColumn: columns.cq,
    geneColumn: columns.gene,
    dyeName: null,
    isReference: false,
  };
  if (cqKey === 'ctgoi') {
    const cqColumn = findColumn(headerKeys, ['ctrefgene']);
    const geneColumn = findColumn(headerKeys, ['referencegene', 'refgene']);
    if (cqColumn !== undefined)
      return [channel, { ...channel, cqColumn, geneColumn, isReference: true }];
  }
  if (!DYE_CQ_PATTERN.test(cqKey)) return [channel];
  return headerKeys.flatMap((key, cqColumn) => {
    if (!DYE_CQ_PATTERN.test(key)) return [];
    const dyeName = getCell(headerCells, cqColumn)
      .replace(/^C[tqp]|C[tqp]$|[()_]/gi, '')
      .trim();
    const geneColumn =
      cqColumn === columns.cq
        ? columns.gene
        : findColumn(headerKeys, [`target${getHeaderKey(dyeName)}`]);
    return [{ ...channel, cqColumn, geneColumn, dyeName }];
  });
}

/** Returns the channel name in the nearest title above the header at `headerRowNumber`. */
export function findBlockChannelName(sheet: Sheet, headerRowNumber: number): string | null {
  const headerRowIndex = Math.max(0, headerRowNumber - sheet.firstRowNumber);
  const names = sheet.rows
    .slice(Math.max(0, headerRowIndex - MAX_TITLE_DISTANCE), headerRowIndex)
    .flatMap((cells) => BLOCK_TITLE_PATTERN.exec(getCell(cells, 0))?.[1] ?? []);
  return names.at(-1) ?? null;
}
