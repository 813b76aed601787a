import type { ResultFile } from '../../formats/results/resultFile';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { DateRow } from '../../ui/controls/DateRow';
import { PreviewSection } from './PreviewSection';
import type { ImportDraft } from './useImportDraft';

type RunSectionProps = { file: ResultFile; draft: ImportDraft; onChooseColumns: () => void };

export function RunSection({ file, draft, onChooseColumns }: RunSectionProps) {
  return (
    <PreviewSection
      title="Run"
      detail={file.runDate === null ? 'No clear date in the file' : undefined}
    >
      <ListSection>
        <DateRow title="Run date" date={draft.runDate} onChange={draft.setRunDate} />
        {file.location && (
          <ListRow title="Sheet and columns" value="Change" onPress={onChooseColumns} />
        )}
      </ListSection>
    </PreviewSection>
  );
}
