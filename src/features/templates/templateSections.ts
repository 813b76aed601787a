import type { TemplateType } from '../../data/commands/templates';
import { listVisibleItems } from '../../data/queries/catalog';
import type { RecordOf } from '../../data/records/recordSchemas';
import type { RecordReader } from '../../data/storage/recordReader';
import { getNameKey, sortByName } from '../../domain/names';

export type TemplateTab = 'primers' | 'protocols';
export type Template = RecordOf<TemplateType>;
export type TemplateSection = {
  title: string;
  detail: string;
  type: TemplateType;
  templates: Template[];
};

/** Returns the sections of `tab`, each with the templates whose name holds all `searchTerms`. */
export function listTemplateSections(
  reader: RecordReader,
  tab: TemplateTab,
  searchTerms: readonly string[],
): TemplateSection[] {
  function listMatches<Type extends TemplateType>(type: Type): RecordOf<Type>[] {
    const matches = listVisibleItems(reader, type).filter(({ name }) =>
      searchTerms.every((term) => getNameKey(name).includes(term)),
    );
    return sortByName(matches, (template) => template.name);
  }

  if (tab === 'protocols') {
    const detail = 'Reaction';
    return [
      { title: 'RT protocols', detail, type: 'rtTemplate', templates: listMatches('rtTemplate') },
      {
        title: 'qPCR recipes',
        detail,
        type: 'qpcrTemplate',
        templates: listMatches('qpcrTemplate'),
      },
    ];
  }
  const primers = listMatches('primerTemplate');
  return [true, false].map((isReference) => ({
    title: isReference ? 'Reference genes' : 'Target genes',
    detail: 'Efficiency',
    type: 'primerTemplate',
    templates: primers.filter((primer) => primer.isReference === isReference),
  }));
}
