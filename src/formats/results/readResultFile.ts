import type { Result } from '../../domain/result';
import { openContainer } from '../containers/openContainer';
import type { FileError } from '../fileError';
import { reportProgress, runReader, type FileContent } from '../runReader';
import { readTable, type TableOptions } from '../tables/readTable';
import { parseRdml } from './parseRdml';
import { parseResultTable } from './parseResultTable';
import { RESULT_TABLE_SCHEMA, type ResultField, type ResultFile } from './resultFile';

/** Reads the Cq values of an instrument export: a workbook, delimited text or RDML. */
export function readResultFile(
  content: FileContent,
  options: TableOptions<ResultField> = {},
): Promise<Result<ResultFile, FileError>> {
  return runReader(async () => {
    const container = await openContainer(content, options);
    if (container.type === 'rdml') {
      await reportProgress(options, 0.7);
      return parseRdml(container.xml);
    }
    return readTable(container.workbook, RESULT_TABLE_SCHEMA, options, {
      parseTable: parseResultTable,
    });
  });
}
