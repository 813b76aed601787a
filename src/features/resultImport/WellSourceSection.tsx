import { useState } from 'react';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/formatNumber';
import { PLATE_DIMENSIONS } from '../../domain/plates/positions';
import type { ImportSource } from '../../domain/resultImport/planImport';
import type { ResultFile } from '../../formats/results/resultFile';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import type { ImportDraft } from './useImportDraft';

const FORMAT_OPTIONS = [
  { value: 96, label: '96' },
  { value: 384, label: '384' },
] as const;
const FORMAT_CONTROL_STYLE = { width: 116 };

/** Chooses one plate of a file that holds several, and the format of numbered wells. */
export function WellSourceSection({
  file,
  source,
  draft,
}: {
  file: ResultFile;
  source: ImportSource;
  draft: ImportDraft;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const plateOptions = [...groupBy(file.rows, (row) => row.plateName ?? '')].map(
    ([value, rows]) => ({
      value,
      label: value,
      description: formatCount(rows.length, 'value'),
    }),
  );
  const format = source.numericPositionFormat;
  if (plateOptions.length === 1 && format === null) return null;
  return (
    <>
      <ListSection>
        {plateOptions.length > 1 && (
          <ListRow
            title="Plate in the file"
            subtitle={`Import its ${plateOptions.length} plates one by one`}
            value={draft.filePlateName}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {format !== null && (
          <ListRow
            title="Numbered wells"
            subtitle={`Read as ${format} wells: ${PLATE_DIMENSIONS[format].columnCount + 1} is B01`}
            trailing={
              file.numericPositionFormat === 96 && (
                <SegmentedControl
                  accessibilityLabel="Format of numbered wells"
                  options={FORMAT_OPTIONS}
                  value={format}
                  onChange={(numberingFormat) => draft.updateSelection({ numberingFormat })}
                  style={FORMAT_CONTROL_STYLE}
                />
              )
            }
          />
        )}
      </ListSection>
      {isSheetOpen && (
        <OptionSheet
          title="Plate in the file"
          options={plateOptions}
          value={draft.filePlateName}
          onChange={(filePlateName) => draft.updateSelection({ filePlateName })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
