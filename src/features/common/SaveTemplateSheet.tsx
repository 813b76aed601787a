import {
  saveTemplate,
  type TemplateFields,
  type TemplateType,
} from '../../data/commands/templates';
import { useRepository } from '../../data/hooks';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { NameSheet } from './NameSheet';

type SaveTemplateSheetProps<Type extends TemplateType> = {
  type: Type;
  fields: TemplateFields<Type>;
  onClose: () => void;
};

/** Adds a run's protocol or a plate's recipe to the library as a new template. */
export function SaveTemplateSheet<Type extends TemplateType>({
  type,
  fields,
  onClose,
}: SaveTemplateSheetProps<Type>) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  return (
    <NameSheet
      title="Save as template"
      submitLabel="Save template"
      initialName={fields.name}
      saveName={(name) => saveTemplate(repository, type, { ...fields, id: undefined, name })}
      onSaved={() => showSnackbar({ message: 'Saved to your templates' })}
      onClose={onClose}
    />
  );
}
