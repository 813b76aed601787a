import { useState } from 'react';
import { getCalendarDate } from '../../../domain/dates';
import { yieldToEventLoop } from '../../../domain/yieldToEventLoop';
import { createFileName } from '../../../formats/createFileName';
import { writeResultCsv } from '../../../formats/exports/writeResultCsv';
import { writeResultWorkbook, XLSX_MIME_TYPE } from '../../../formats/exports/writeResultWorkbook';
import { getPngSize, setPngPrintWidth } from '../../../formats/figures/pngResolution';
import { writeFigureSvg } from '../../../formats/figures/writeFigureSvg';
import { CSV_MIME_TYPE } from '../../../formats/writeCsv';
import type { OutputFile } from '../../../services/Files';
import { useServices } from '../../../services/Services';
import { usePngRenderer } from '../../../ui/charts/usePngRenderer';
import { useOpenResult } from '../resultContext';
import { type ExportFormat, isFigureFormat } from './exportFormats';
import type { Figure } from './useFigure';

export type ExportState =
  { status: 'idle' | 'working' | 'failed' } | { status: 'saved'; fileName: string };

/** Reserves characters in a file name for the date and the page number. */
const MAX_TITLE_LENGTH = 36;

/** The caller renders `pngCanvas`. */
export function useResultExport(format: ExportFormat, { page, pageNumber, pageCount }: Figure) {
  const { files } = useServices();
  const { item, result, cqTerm } = useOpenResult();
  const { renderPng, pngCanvas } = usePngRenderer();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  function getFileName(): string {
    const title = [...item.name].slice(0, MAX_TITLE_LENGTH).join('');
    const pageSuffix = isFigureFormat(format) && pageCount > 1 ? ` page ${pageNumber}` : '';
    return createFileName(`${title} ${getCalendarDate(item.createdAt)}${pageSuffix}`, format);
  }

  async function createContent(): Promise<Omit<OutputFile, 'name'> | null> {
    switch (format) {
      case 'png': {
        const size = getPngSize(page);
        const png = size && (await renderPng(page, size));
        return png && { mimeType: 'image/png', bytes: setPngPrintWidth(png, page.widthMm) };
      }
      case 'svg':
        return { mimeType: 'image/svg+xml', bytes: writeFigureSvg(page) };
      case 'csv':
        return { mimeType: CSV_MIME_TYPE, bytes: writeResultCsv(result, cqTerm) };
      case 'xlsx':
        return { mimeType: XLSX_MIME_TYPE, bytes: writeResultWorkbook(result, cqTerm) };
    }
  }

  async function exportResult(method: 'saveFile' | 'shareFile'): Promise<void> {
    if (state.status === 'working') return;
    setState({ status: 'working' });
    // The writers are synchronous, so the button's spinner must render first.
    await yieldToEventLoop();
    const fileName = getFileName();
    const content = await createContent();
    const outcome = content && (await files[method]({ ...content, name: fileName }));
    if (!outcome?.ok) setState({ status: 'failed' });
    else setState(outcome.value === 'saved' ? { status: 'saved', fileName } : { status: 'idle' });
  }

  return { exportResult, state, pngCanvas };
}
