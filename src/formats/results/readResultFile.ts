import type { PlateFormat } from '../../domain/plates/positions';
import type { Result } from '../../domain/result';
import { openContainer } from '../containers/openContainer';
import type { FileError } from '../fileError';
import { reportProgress, runReader, type FileContent } from '../runReader';
import { readTable, type TableOptions } from '../tables/readTable';
import { parseRdml } from './parseRdml';
import { parseResultTable } from './parseResultTable';
import { RESULT_TABLE_SCHEMA, type ResultField, type ResultFile } from './resultFile';

export type ResultReadOptions = TableOptions<ResultField> & {
  /** The format for well numbers. The default is the smallest format that holds them. */
  plateFormat?: PlateFormat;
};

/** Reads the Cq values of an instrument export: a workbook, delimited text or RDML. */
export function readResultFile(
  content: FileContent,
  options: ResultReadOptions = {},
): Promise<Result<ResultFile, FileError>> {
  return runReader(async () => {
    const container = await openContainer(content, options);
    if (container.type === 'rdml') {
      await reportProgress(options, 0.7);
      return parseRdml(container.xml, options.plateFormat);
    }
    return readTable(container.workbook, RESULT_TABLE_SCHEMA, options, {
      parseTable: (table) => parseResultTable(table, options.plateFormat),
    });
  });
}
