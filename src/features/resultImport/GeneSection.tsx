import { useState } from 'react';
import { getNameKey } from '../../domain/names';
import type { LayoutGene } from '../../domain/plates/layoutGenes';
import { ROLE_NAMES } from '../../domain/plates/wellRoles';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { GeneSymbol, Span } from '../../ui/content/Text';
import { ChoiceRow } from '../../ui/controls/ChoiceRow';
import { SELECTION_INDICATOR_SIZE } from '../../ui/controls/SelectionIndicator';
import { MultiOptionSheet } from '../../ui/sheets/OptionSheet';
import { PreviewSection } from './PreviewSection';
import { RenamableRow } from './RenamableRow';
import { UnnamedGeneSection } from './UnnamedGeneSection';
import type { ImportDraft } from './useImportDraft';

/** Of a larger panel, only the reference genes are listed; a sheet offers the others. */
const MAX_LISTED_GENE_COUNT = 16;

/** Shows a new plate's genes with the suggested reference genes ticked. */
export function GeneSection({ genes, draft }: { genes: LayoutGene[]; draft: ImportDraft }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (genes.length === 0) return <UnnamedGeneSection draft={draft} />;
  const { isReferenceByGeneKey } = draft.choices;
  const referenceGenes = genes.filter((gene) => gene.isReference);
  const listedGenes =
    genes.length > MAX_LISTED_GENE_COUNT ? referenceGenes.slice(0, MAX_LISTED_GENE_COUNT) : genes;

  function setIsReference(name: string, isReference: boolean): void {
    draft.updateChoices({
      isReferenceByGeneKey: new Map(isReferenceByGeneKey).set(getNameKey(name), isReference),
    });
  }

  function setReferenceNames(names: string[]): void {
    draft.updateChoices({
      isReferenceByGeneKey: new Map(
        genes.map(({ name }) => [getNameKey(name), names.includes(name)]),
      ),
    });
  }

  function renameGene({ name, isReference }: LayoutGene, newName: string): void {
    draft.correctName({ field: 'geneName', oldName: name, newName });
    if (isReference) setIsReference(newName, true);
  }

  return (
    <PreviewSection
      title="Reference genes"
      detail={
        referenceGenes.length > 0 ? (
          `${referenceGenes.length} of ${genes.length}`
        ) : (
          <Span color="warning">None chosen</Span>
        )
      }
    >
      <ListSection leadingWidth={SELECTION_INDICATOR_SIZE}>
        {listedGenes.map((gene) => (
          <RenamableRow
            key={gene.name}
            name={gene.name}
            onRename={(newName) => renameGene(gene, newName)}
          >
            <ChoiceRow
              role="checkbox"
              accessibilityLabel={`${gene.name} is a reference gene`}
              title={<GeneSymbol>{gene.name}</GeneSymbol>}
              value={gene.isReference ? ROLE_NAMES.reference : ROLE_NAMES.target}
              isChecked={gene.isReference}
              onPress={() => setIsReference(gene.name, !gene.isReference)}
            />
          </RenamableRow>
        ))}
        {listedGenes.length < genes.length && (
          <ListRow
            title={`Choose from all ${genes.length} genes`}
            titleColor="accent"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListSection>
      {isSheetOpen && (
        <MultiOptionSheet
          title="Reference genes"
          options={genes.map(({ name }) => ({ value: name, label: name, isGeneSymbol: true }))}
          values={referenceGenes.map(({ name }) => name)}
          onChange={setReferenceNames}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </PreviewSection>
  );
}
