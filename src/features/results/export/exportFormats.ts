import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import PenTool from 'lucide-react-native/icons/pen-tool';

/** Keyed by file extension. */
export const EXPORT_FORMATS = {
  png: { title: 'PNG figure', shortName: 'PNG', icon: ImageIcon },
  svg: { title: 'SVG figure', shortName: 'SVG', icon: PenTool },
  csv: { title: 'CSV table', shortName: 'CSV', icon: FileText },
  xlsx: { title: 'Excel workbook', shortName: 'Excel', icon: FileSpreadsheet },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function isFigureFormat(format: ExportFormat): boolean {
  return format === 'png' || format === 'svg';
}
