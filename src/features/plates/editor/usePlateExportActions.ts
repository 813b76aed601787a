import FolderDown from 'lucide-react-native/icons/folder-down';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { PlateDetail } from '../../../data/queries/plates';
import type { Result } from '../../../domain/result';
import { createFileName } from '../../../formats/createFileName';
import { listLayoutEntries } from '../../../formats/layouts/convertLayout';
import { writeLayoutFile } from '../../../formats/layouts/writeLayoutFile';
import {
  PLATE_MAP_PAGE_SIZE,
  writePlateMapHtml,
} from '../../../formats/plateMap/writePlateMapHtml';
import { CSV_MIME_TYPE } from '../../../formats/writeCsv';
import type { FileExportError, OutputFile, PdfDocument } from '../../../services/Files';
import { useServices } from '../../../services/Services';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import type { MenuAction } from '../../../ui/sheets/MenuSheet';

function createCsvFile({ experiment, plate, layout, choices }: PlateDetail): OutputFile {
  return {
    name: createFileName(`${plate.name} ${experiment.name}`, 'csv'),
    mimeType: CSV_MIME_TYPE,
    bytes: writeLayoutFile(listLayoutEntries(layout.wells, choices.samplesById)),
  };
}

function createPdfDocument({
  experiment,
  plate,
  layout,
  recipe,
  choices,
}: PlateDetail): PdfDocument {
  const subtitle = experiment.isSimulated ? `Simulated data · ${experiment.name}` : experiment.name;
  return {
    ...PLATE_MAP_PAGE_SIZE,
    name: createFileName(`${plate.name} ${experiment.name}`, 'pdf'),
    html: writePlateMapHtml({
      title: plate.name,
      subtitle,
      layout,
      recipe,
      samplesById: choices.samplesById,
    }),
  };
}

export function usePlateExportActions(detail: PlateDetail): MenuAction[] {
  const { files } = useServices();
  const showSnackbar = useSnackbar();

  async function reportExport(pendingExport: Promise<Result<unknown, FileExportError>>) {
    const result = await pendingExport;
    if (!result.ok)
      showSnackbar({ isError: true, message: 'Couldn’t export the plate. Try again.' });
    else if (result.value === 'saved') showSnackbar({ message: 'Plate list saved' });
  }

  return [
    {
      label: 'Plate map as PDF',
      description: 'One printable page, with the mixes',
      icon: Printer,
      onPress: () => reportExport(files.sharePdf(createPdfDocument(detail))),
    },
    {
      label: 'Share plate list as CSV',
      icon: Share,
      onPress: () => reportExport(files.shareFile(createCsvFile(detail))),
    },
    {
      label: 'Save plate list as CSV',
      icon: FolderDown,
      onPress: () => reportExport(files.saveFile(createCsvFile(detail))),
    },
  ];
}
