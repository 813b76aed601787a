import type { ComponentType } from 'react';
import { collectGenes, getGeneRole, resolveGene } from '../../../domain/plates/layoutGenes';
import { createDraftSampleId, getBiologicalReplicates } from '../../../domain/plates/layoutSamples';
import { ROLE_NAMES } from '../../../domain/plates/wellRoles';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { GeneSheet } from '../GeneSheet';
import type { AssignProps } from './AssignFields';
import { DilutionSeriesSheet } from './DilutionSeriesSheet';
import { findCommonGeneText, findCommonValue } from './selectionText';
import { SkipNoteSheet } from './SkipNoteSheet';
import type { AssignSheetName } from './useWellSelection';

type SheetProps = AssignProps & { onClose: () => void };

const REPLICATE_OPTION_COUNT = 12;

function createNumberOptions(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
}

function SampleSheet({ selection, choices, onClose }: SheetProps) {
  function selectSample(sampleId: string) {
    const biologicalReplicate = getBiologicalReplicates(choices.samples).get(sampleId);
    selection.updateDraft({ sampleId, biologicalReplicate });
  }
  function createSample(name: string) {
    const sample = { id: createDraftSampleId(name), name, groupName: '' };
    selection.updateDraft({ sampleId: sample.id, biologicalReplicate: 1, draftSamples: [sample] });
  }
  return (
    <OptionSheet
      title="Sample"
      options={choices.samples.map(({ id, name, number, groupName }) => ({
        value: id,
        label: name,
        description: [`Sample ${number}`, groupName].filter(Boolean).join(' · '),
      }))}
      value={findCommonValue(selection.assignedWells.map((well) => well.sampleId)) ?? null}
      onChange={selectSample}
      onCreate={createSample}
      onClose={onClose}
    />
  );
}

function SingleGeneSheet({ selection, choices, onClose }: SheetProps) {
  const selectGene = (name: string) =>
    selection.updateDraft({ genes: [resolveGene(name, choices.knownGenes)] });
  return (
    <OptionSheet
      title="Gene"
      options={choices.knownGenes.map((gene) => ({
        value: gene.name,
        label: gene.name,
        description: ROLE_NAMES[getGeneRole(gene)],
        isGeneSymbol: true,
      }))}
      value={findCommonGeneText(selection.assignedWells) ?? null}
      onChange={selectGene}
      onCreate={selectGene}
      onClose={onClose}
    />
  );
}

function MultiplexSheet({ selection, choices, onClose }: SheetProps) {
  const { assignedWells } = selection;
  const geneNames = new Set(assignedWells.map((well) => well.geneName));
  return (
    <GeneSheet
      title="Genes in each well"
      genes={collectGenes([assignedWells], choices.knownGenes).filter(({ name }) =>
        geneNames.has(name),
      )}
      knownGenes={choices.knownGenes}
      onChange={(genes) => selection.updateDraft({ genes })}
      onClose={onClose}
    />
  );
}

function SeriesSheet({ selection, onClose }: SheetProps) {
  return (
    <DilutionSeriesSheet
      wells={selection.assignedWells}
      initialSeries={selection.draft.series}
      onChange={(series) => selection.updateDraft({ series })}
      onClose={onClose}
    />
  );
}

function BiologicalReplicateSheet({ selection, choices, onClose }: SheetProps) {
  const optionCount = Math.max(
    REPLICATE_OPTION_COUNT,
    ...getBiologicalReplicates(choices.samples).values(),
  );
  return (
    <OptionSheet
      title="Biological replicate"
      subtitle="A label for the plate list. The analysis counts each sample as one replicate."
      options={createNumberOptions(optionCount)}
      value={
        findCommonValue(selection.assignedWells.map((well) => well.biologicalReplicate)) ?? null
      }
      onChange={(biologicalReplicate) => selection.updateDraft({ biologicalReplicate })}
      onClose={onClose}
    />
  );
}

function TechnicalReplicateSheet({ selection, onClose }: SheetProps) {
  return (
    <OptionSheet<number | 'automatic'>
      title="Technical replicate"
      options={[
        { value: 'automatic', label: 'Number in order' },
        ...createNumberOptions(REPLICATE_OPTION_COUNT),
      ]}
      value={selection.draft.technicalReplicate ?? 'automatic'}
      onChange={(technicalReplicate) => selection.updateDraft({ technicalReplicate })}
      onClose={onClose}
    />
  );
}

const SHEETS: Record<AssignSheetName, ComponentType<SheetProps>> = {
  sample: SampleSheet,
  gene: SingleGeneSheet,
  multiplex: MultiplexSheet,
  series: SeriesSheet,
  biologicalReplicate: BiologicalReplicateSheet,
  technicalReplicate: TechnicalReplicateSheet,
  skip: SkipNoteSheet,
};

/** The sheet that edits one field of the assignment, if one is open. */
export function AssignSheet(props: AssignProps) {
  const { openSheet, setOpenSheet } = props.selection;
  if (!openSheet) return null;
  const OpenSheet = SHEETS[openSheet];
  return <OpenSheet {...props} onClose={() => setOpenSheet(null)} />;
}
