import { applyPreDilutions } from '../../../data/commands/rtRows';
import { useRepository } from '../../../data/hooks';
import { suggestPreDilutions } from '../../../domain/reverseTranscription/preDilution';
import { FormSheet } from '../../common/FormSheet';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { PreDilutionList } from '../PreDilutionList';
import type { RunSheetProps } from '../runSheet';

export function PreDilutionSheet({ calculation: { run, rows }, onClose }: RunSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const preDilutions = suggestPreDilutions(rows);
  return (
    <FormSheet
      title="Pre-dilute the RNA"
      subtitle="Mix these in fresh tubes. The table then shows volumes of the diluted RNA."
      submitLabel="Use pre-diluted RNA"
      isDirty={false}
      saveError={saveError}
      onSubmit={() => closeAfterSave(applyPreDilutions(repository, run.id, preDilutions))}
      onClose={onClose}
    >
      <PreDilutionList preDilutions={preDilutions} />
    </FormSheet>
  );
}
