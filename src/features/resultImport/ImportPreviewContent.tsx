import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { importResults } from '../../data/commands/importResults';
import { useRepository } from '../../data/hooks';
import type { ResultImport } from '../../data/records/importRecords';
import type { StorageError } from '../../data/storage/storageError';
import type { ImportTarget } from '../../domain/resultImport/importTarget';
import { countConflicts, type OpenDecision } from '../../domain/resultImport/planImport';
import type { ResultFile } from '../../formats/results/resultFile';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ScrollContent, type ScrollContentHandle } from '../../ui/layout/ScrollContent';
import { ChannelSection } from './ChannelSection';
import { ConfirmationSection } from './ConfirmationSection';
import { DestinationSection } from './DestinationSection';
import { DuplicateSection } from './DuplicateSection';
import { GeneSection } from './GeneSection';
import { GroupSection } from './GroupSection';
import { ImportFooter } from './ImportFooter';
import { ImportNotices } from './ImportNotices';
import { NameSection } from './NameSection';
import { RunSection } from './RunSection';
import { SummaryCard } from './SummaryCard';
import type { ImportDraft } from './useImportDraft';
import { useImportPlan } from './useImportPlan';
import { useNewNames } from './useNewNames';
import { WellSourceSection } from './WellSourceSection';

type ContentProps = {
  fileName: string;
  file: ResultFile;
  target: ImportTarget;
  draft: ImportDraft;
  /** The plate from which the import was opened. */
  requestedPlateId: string | null;
  onChooseColumns: () => void;
  onImported: (resultImport: ResultImport, isLayoutUnnamed: boolean) => void;
};

export function ImportPreviewContent({
  fileName,
  file,
  target,
  draft,
  requestedPlateId,
  onChooseColumns,
  onImported,
}: ContentProps) {
  const repository = useRepository();
  const { source, plan } = useImportPlan(file, target, draft);
  const newNames = useNewNames(fileName, target, draft);
  const [saveError, setSaveError] = useState<StorageError | null>(null);
  const scrollRef = useRef<ScrollContentHandle>(null);
  const duplicatesRef = useRef<View>(null);
  const channelsRef = useRef<View>(null);
  const confirmationsRef = useRef<View>(null);

  function scrollToDecision(decision: OpenDecision): void {
    const sectionRefs = new Map([
      ['duplicates', duplicatesRef],
      ['channels', channelsRef],
    ]);
    scrollRef.current?.scrollToView((sectionRefs.get(decision) ?? confirmationsRef).current);
  }

  async function submitImport(): Promise<void> {
    const result = await importResults(repository, {
      source,
      destination: {
        experimentId: target.experiment?.id ?? null,
        plateId: target.plate?.id ?? null,
      },
      choices: draft.choices,
      fileName,
      sheetName: file.sheetName,
      runDate: draft.runDate,
      newNames,
    });
    if (result.ok)
      onImported(result.value, plan.newLayout?.unnamedWellCount === plan.assignments.length);
    // An import is blocked only by a change from the paired device, which the preview then shows.
    else setSaveError(result.error.code === 'storageFailed' ? result.error : null);
  }

  const title = target.experiment
    ? `Import to ${target.plate?.name ?? 'a new plate'}`
    : 'Start from a file';
  // Conflicts can mean that the file belongs to another plate.
  const canChooseDestination = target.plate?.id !== requestedPlateId || countConflicts(plan) > 0;
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={fileName} backStyle="cancel" />}
      footer={
        <ImportFooter
          plan={plan}
          saveError={saveError}
          onJump={scrollToDecision}
          onSubmit={submitImport}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <SummaryCard plan={plan} file={file} />
        <ImportNotices plan={plan} />
        <WellSourceSection file={file} source={source} draft={draft} />
        {canChooseDestination && (
          <DestinationSection target={target} newNames={newNames} draft={draft} />
        )}
        <DuplicateSection ref={duplicatesRef} plan={plan} draft={draft} />
        <ChannelSection ref={channelsRef} plan={plan} draft={draft} />
        <NameSection plan={plan} draft={draft} />
        {plan.newLayout && <GroupSection samples={plan.newLayout.samples} draft={draft} />}
        {plan.newLayout && <GeneSection genes={plan.newLayout.genes} draft={draft} />}
        <ConfirmationSection ref={confirmationsRef} plan={plan} target={target} draft={draft} />
        <RunSection file={file} draft={draft} onChooseColumns={onChooseColumns} />
      </ScrollContent>
    </Screen>
  );
}
