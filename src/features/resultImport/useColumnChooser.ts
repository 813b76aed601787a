import { useEffect, useState } from 'react';
import type { Result } from '../../domain/result';
import type { FileError } from '../../formats/fileError';
import {
  readSheetPreview,
  suggestLocation,
  type SheetPreview,
} from '../../formats/results/readSheetPreview';
import type { ResultField } from '../../formats/results/resultFile';
import type { FileContent } from '../../formats/runReader';
import type { TableLocation } from '../../formats/tables/readTable';

export type ResultLocation = TableLocation<ResultField>;

/** Loads the rows of the chosen sheet, and holds the chosen header row and columns. */
export function useColumnChooser(content: FileContent, initialLocation: ResultLocation | null) {
  const [sheetIndex, setSheetIndex] = useState(initialLocation?.sheetIndex);
  const [preview, setPreview] = useState<SheetPreview | null>(null);
  const [chosenLocation, setChosenLocation] = useState(initialLocation);
  const [error, setError] = useState<FileError | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    function showPreview(result: Result<SheetPreview, FileError>): void {
      if (controller.signal.aborted) return;
      setError(result.ok ? null : result.error);
      if (result.ok) setPreview(result.value);
    }
    void readSheetPreview(content, { sheetIndex, signal: controller.signal }).then(showPreview);
    return () => controller.abort();
  }, [content, sheetIndex]);

  function setLocation(newLocation: ResultLocation): void {
    setChosenLocation(newLocation);
    setError(null);
  }

  const isChoiceCurrent = chosenLocation?.sheetIndex === preview?.sheetIndex;
  const suggestedLocation = preview && suggestLocation(preview, preview.suggestedHeaderRowIndex);
  const location = isChoiceCurrent ? chosenLocation : suggestedLocation;
  return { preview, location, error, setSheetIndex, setLocation, setError };
}
