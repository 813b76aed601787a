import { DEFAULT_QPCR_TEMPLATE, DEFAULT_RT_TEMPLATE } from '../../data/records/shippedTemplates';
import { ProtocolFields } from '../common/protocolForm/ProtocolFields';
import {
  getProtocolFormValues,
  type ProtocolFormValues,
  readProtocolFormValues,
} from '../common/protocolForm/protocolFormValues';
import { RecipeFields } from '../common/recipeForm/RecipeFields';
import {
  getRecipeFormValues,
  readRecipeFormValues,
  type RecipeFormValues,
} from '../common/recipeForm/recipeFormValues';
import type { ScreenProps } from '../common/routes';
import { PrimerFields } from './PrimerFields';
import {
  BLANK_PRIMER,
  getPrimerFormValues,
  type PrimerFormValues,
  readPrimerFormValues,
} from './primerFormValues';
import { TemplateEditor, type TemplateForm } from './TemplateEditor';

const PRIMER_FORM: TemplateForm<'primerTemplate', PrimerFormValues> = {
  type: 'primerTemplate',
  initialFields: BLANK_PRIMER,
  getValues: getPrimerFormValues,
  readValues: readPrimerFormValues,
  Fields: PrimerFields,
};

const PROTOCOL_FORM: TemplateForm<'rtTemplate', ProtocolFormValues> = {
  type: 'rtTemplate',
  initialFields: { ...DEFAULT_RT_TEMPLATE, name: '' },
  getValues: getProtocolFormValues,
  readValues: readProtocolFormValues,
  Fields: ProtocolFields,
};

const RECIPE_FORM: TemplateForm<'qpcrTemplate', RecipeFormValues> = {
  type: 'qpcrTemplate',
  initialFields: { ...DEFAULT_QPCR_TEMPLATE, name: '' },
  getValues: getRecipeFormValues,
  readValues: readRecipeFormValues,
  Fields: RecipeFields,
};

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const { templateType, templateId } = route.params;
  switch (templateType) {
    case 'primerTemplate':
      return <TemplateEditor templateForm={PRIMER_FORM} templateId={templateId} />;
    case 'rtTemplate':
      return <TemplateEditor templateForm={PROTOCOL_FORM} templateId={templateId} />;
    case 'qpcrTemplate':
      return <TemplateEditor templateForm={RECIPE_FORM} templateId={templateId} />;
  }
}
