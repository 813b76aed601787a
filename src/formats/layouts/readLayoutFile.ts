import type { Result } from '../../domain/result';
import { openWorkbook } from '../containers/openContainer';
import type { FileError } from '../fileError';
import { runReader, type FileContent } from '../runReader';
import { readTable, type TableOptions } from '../tables/readTable';
import type { LayoutFile } from './layoutFile';
import { parseLayoutGrids } from './parseLayoutGrids';
import { LAYOUT_TABLE_SCHEMA, parseLayoutTable, type LayoutField } from './parseLayoutTable';

/** Reads a plate layout from a table of wells or from plate-shaped grids. Omits empty wells. */
export function readLayoutFile(
  content: FileContent,
  options: TableOptions<LayoutField> = {},
): Promise<Result<LayoutFile, FileError>> {
  return runReader(async () =>
    readTable(await openWorkbook(content, options), LAYOUT_TABLE_SCHEMA, options, {
      parseTable: parseLayoutTable,
      parseHeaderlessSheet: parseLayoutGrids,
    }),
  );
}
