import { useMemo, useState } from 'react';
import {
  type FigureOptions,
  getDefaultColumnWidth,
  layoutFigure,
} from '../../../domain/charts/layoutFigure';
import { getElement } from '../../../domain/collections';
import { useOpenResult } from '../resultContext';

/** Holds the figure's export options and returns the selected page. */
export function useFigure() {
  const openResult = useOpenResult();
  const [options, setOptions] = useState<FigureOptions>(() => ({
    columnWidth: getDefaultColumnWidth(openResult),
    hasLegend: true,
  }));
  const [requestedPageNumber, setPageNumber] = useState(1);
  const pages = useMemo(() => layoutFigure(openResult, options), [openResult, options]);
  const pageNumber = Math.min(requestedPageNumber, pages.length);
  return {
    options,
    changeOptions: (changes: Partial<FigureOptions>) => setOptions({ ...options, ...changes }),
    page: getElement(pages, pageNumber - 1),
    pageNumber,
    pageCount: pages.length,
    setPageNumber,
  };
}

export type Figure = ReturnType<typeof useFigure>;
