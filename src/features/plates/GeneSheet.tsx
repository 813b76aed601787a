import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toggleElement } from '../../domain/collections';
import { formatCount } from '../../domain/formatNumber';
import { getNameKey, listDistinctNames } from '../../domain/names';
import { type LayoutGene, parseNameList, resolveGene } from '../../domain/plates/layoutGenes';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { GeneSymbol } from '../../ui/content/Text';
import { Chip } from '../../ui/controls/Chip';
import { TextField } from '../../ui/fields/TextField';
import { Row } from '../../ui/layout/Row';
import { FormSheet } from '../common/FormSheet';
import { NAME_LIST_RULES } from './nameListRules';

type GeneSheetProps = {
  title: string;
  genes: readonly LayoutGene[];
  knownGenes: readonly LayoutGene[];
  onChange: (genes: LayoutGene[]) => void;
  onClose: () => void;
};

type GeneChipsProps = {
  title: string;
  genes: readonly LayoutGene[];
  isChecked: (gene: LayoutGene) => boolean;
  getAccessibilityLabel: (gene: LayoutGene) => string;
  onToggle: (gene: LayoutGene) => void;
};

function GeneChips({ title, genes, isChecked, getAccessibilityLabel, onToggle }: GeneChipsProps) {
  if (genes.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Row isWrapping>
        {genes.map((gene) => (
          <Chip
            key={gene.name}
            isPill
            role="checkbox"
            label={<GeneSymbol>{gene.name}</GeneSymbol>}
            accessibilityLabel={getAccessibilityLabel(gene)}
            icon={isChecked(gene) ? Check : Plus}
            isSelected={isChecked(gene)}
            onPress={() => onToggle(gene)}
          />
        ))}
      </Row>
    </>
  );
}

/** Known genes are toggled as chips, and all others are typed. */
function useGeneForm({ genes: initialGenes, knownGenes }: GeneSheetProps) {
  const initialNames = initialGenes.map((gene) => gene.name);
  const isKnown = (name: string) => knownGenes.some((gene) => gene.name === name);
  const form = useForm({
    defaultValues: {
      text: initialNames.filter((name) => !isKnown(name)).join(', '),
      selectedNames: initialNames.filter(isKnown),
    },
  });
  const [text, selectedNames] = useWatch({
    control: form.control,
    name: ['text', 'selectedNames'],
  });
  const [isReferenceByKey, setIsReferenceByKey] = useState(
    () => new Map(initialGenes.map((gene) => [getNameKey(gene.name), gene.isReference])),
  );
  const names = [...parseNameList(text), ...selectedNames];
  const keptNames = initialNames.filter((name) => names.includes(name));
  const genes = listDistinctNames([...keptNames, ...names]).map((name) => {
    const gene = resolveGene(name, knownGenes);
    return { ...gene, isReference: isReferenceByKey.get(getNameKey(name)) ?? gene.isReference };
  });

  function toggleGene({ name }: LayoutGene) {
    form.setValue('selectedNames', toggleElement(selectedNames, name), { shouldDirty: true });
  }

  function toggleReference({ name, isReference }: LayoutGene) {
    setIsReferenceByKey(new Map(isReferenceByKey).set(getNameKey(name), !isReference));
  }

  return { form, genes, selectedNames, toggleGene, toggleReference };
}

/** Chooses several genes, and which of them are references. */
export function GeneSheet(props: GeneSheetProps) {
  const { form, genes, selectedNames, toggleGene, toggleReference } = useGeneForm(props);
  const referenceCount = genes.filter((gene) => gene.isReference).length;
  const submitForm = form.handleSubmit(() => {
    props.onClose();
    props.onChange(genes);
  });
  return (
    <FormSheet
      title={props.title}
      subtitle={`${formatCount(genes.length - referenceCount, 'target')}, ${formatCount(referenceCount, 'reference')}`}
      submitLabel="Done"
      isSubmitDisabled={genes.length === 0}
      isDirty={form.formState.isDirty}
      saveError={null}
      onSubmit={submitForm}
      onClose={props.onClose}
    >
      <TextField
        control={form.control}
        name="text"
        rules={NAME_LIST_RULES}
        label="Genes, separated by commas"
        placeholder="e.g. Il6, Tnf, Gapdh"
        autoCapitalize="words"
        autoFocus={props.genes.length + props.knownGenes.length === 0}
        multiline
      />
      <GeneChips
        title="From your primers and plates"
        genes={props.knownGenes}
        isChecked={(gene) => selectedNames.includes(gene.name)}
        getAccessibilityLabel={(gene) => `Use ${gene.name}`}
        onToggle={toggleGene}
      />
      <GeneChips
        title="Which are reference genes?"
        genes={genes}
        isChecked={(gene) => gene.isReference}
        getAccessibilityLabel={(gene) => `${gene.name} is a reference`}
        onToggle={toggleReference}
      />
    </FormSheet>
  );
}
