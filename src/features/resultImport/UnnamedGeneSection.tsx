import { useState } from 'react';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { PreviewSection } from './PreviewSection';
import { DraftNameSheet } from './RenamableRow';
import type { ImportDraft } from './useImportDraft';

/** Names the gene of a file without a gene column, such as a LightCycler 480 export. */
export function UnnamedGeneSection({ draft }: { draft: ImportDraft }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <PreviewSection title="Genes" detail="None in the file">
      <ListSection>
        <ListRow
          title="Name the gene"
          titleColor="accent"
          subtitle="If all wells share one gene"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListSection>
      {isSheetOpen && (
        <DraftNameSheet
          title="Gene in every well"
          onSaved={(newName) => draft.correctName({ field: 'geneName', oldName: '', newName })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </PreviewSection>
  );
}
