import { useCatalogQuery } from '../../data/hooks';
import { listVisibleItems } from '../../data/queries/catalog';
import type { RecordOf } from '../../data/records/recordSchemas';
import { getElement } from '../../domain/collections';
import { sortByName } from '../../domain/names';
import { OptionSheet } from '../../ui/sheets/OptionSheet';

type TemplatePickerSheetProps<Type extends 'rtTemplate' | 'qpcrTemplate'> = {
  type: Type;
  currentName: string;
  describeTemplate: (template: RecordOf<Type>) => string;
  onChange: (template: RecordOf<Type>) => void;
  onClose: () => void;
};

/** Chooses an RT protocol or a qPCR recipe from the library. */
export function TemplatePickerSheet<Type extends 'rtTemplate' | 'qpcrTemplate'>({
  type,
  currentName,
  describeTemplate,
  onChange,
  onClose,
}: TemplatePickerSheetProps<Type>) {
  const templates = sortByName(useCatalogQuery(listVisibleItems<Type>, type), ({ name }) => name);
  return (
    <OptionSheet
      title="Template"
      options={templates.map((template, index) => ({
        value: index,
        label: template.name,
        description: describeTemplate(template),
      }))}
      value={templates.findIndex(({ name }) => name === currentName)}
      onChange={(index) => onChange(getElement(templates, index))}
      onClose={onClose}
    />
  );
}
