import { formatCount } from '../../domain/formatNumber';
import type { FileError, TableKind } from '../../formats/fileError';
import { BYTES_PER_MB } from '../../formats/fileLimits';
import type { FileAccessError } from '../../services/Files';

export type FileReadError = FileError | FileAccessError;

const TITLES: Record<FileReadError['code'], string> = {
  fileAccessDenied: 'Couldn’t open the file',
  emptyFile: 'There is nothing to read',
  fileTooLarge: 'This file is too large',
  inflatedPartTooLarge: 'This file holds too much data',
  tooManyRows: 'This table is too long',
  passwordProtectedFile: 'This file has a password',
  corruptFile: 'This file is incomplete or damaged',
  unsupportedFile: 'This kind of file can’t be read',
  tableNotFound: 'No table recognised',
  unknownConcentrationUnit: 'Unknown unit',
  ambiguousFileNumber: 'A number is unclear',
  readCancelled: 'Reading cancelled',
};

const MISSING_TABLE_MESSAGES: Record<TableKind, string> = {
  results:
    'No table has both a Well column and a Cq or Ct column. Export the results for each well, or choose the columns yourself.',
  concentrations:
    'No table has both a Sample Name column and a Concentration column. Use a NanoDrop, DeNovix or Qubit export, or add these headings.',
  layout:
    'No layout was found. Use the columns Well, Sample and Gene, or a grid of 8 × 12 or 16 × 24 names.',
};

/** Returns a heading for the message of `formatFileError`. */
export function formatFileErrorTitle(error: FileReadError): string {
  return TITLES[error.code];
}

/** Returns the cause and the remedy. The message is complete without its title. */
export function formatFileError(error: FileReadError): string {
  switch (error.code) {
    case 'fileAccessDenied':
      return 'Access was denied and nothing was imported. Allow access, then try again.';
    case 'emptyFile':
      return 'The file or the copied text is empty. Export or copy the table again.';
    case 'fileTooLarge':
      return `The limit is ${error.maxSizeBytes / BYTES_PER_MB} MB for this kind of file. Export it again without raw data and curves.`;
    case 'inflatedPartTooLarge':
      return `A part of the file is over ${error.maxSizeBytes / BYTES_PER_MB} MB when unpacked. Export it again without raw data and curves.`;
    case 'tooManyRows':
      return `The limit is ${formatCount(error.maxRowCount, 'row')} per table. Export one plate or batch at a time.`;
    case 'passwordProtectedFile':
      return 'Open the workbook on a computer and save a copy without a password.';
    case 'corruptFile':
      return 'Part of the file is missing or unreadable. Copy or export it again.';
    case 'unsupportedFile':
      return 'Choose an Excel, CSV or text export. Run files such as .eds, .pcrd, .rex and .ixo must first be exported from the instrument’s software.';
    case 'tableNotFound':
      return MISSING_TABLE_MESSAGES[error.tableKind];
    case 'unknownConcentrationUnit':
      return `Row ${error.rowNumber} is in “${error.text}”. Export the concentrations in ng/µL.`;
    case 'ambiguousFileNumber':
      return `“${error.text}” in row ${error.rowNumber} could mean ${error.text.replace(',', '')} or ${error.text.replace(',', '.')}. Write it in one of these ways.`;
    case 'readCancelled':
      return 'Reading was cancelled. Nothing was imported.';
  }
}
