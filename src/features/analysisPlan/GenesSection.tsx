import { useController } from 'react-hook-form';
import { includesName } from '../../domain/analysis/designVariables';
import { getNameKey, listDistinctNames } from '../../domain/names';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { GeneSymbol } from '../../ui/content/Text';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { FIELD_KEYS } from './fieldKeys';
import { MultiPickerRow } from './PickerRows';
import { usePlanFormContext } from './usePlanForm';

type GenePickerRowProps = {
  fieldKey: string;
  title: string;
  selectedNames: string[];
  /** The plan's references, which cannot also be targets. */
  reservedNames?: string[];
  onChange: (geneNames: string[]) => void;
};

const ERROR_BAR_OPTIONS = (['SD', 'SEM', 'CI'] as const).map((value) => ({ value, label: value }));

function GenePickerRow({
  selectedNames,
  reservedNames = [],
  onChange,
  ...rowProps
}: GenePickerRowProps) {
  const { wellIndex } = usePlanFormContext();
  const measuredNames = [...wellIndex.values()].map(({ name }) => name);
  const geneNames = listDistinctNames([...measuredNames, ...selectedNames]);

  function describeGene(name: string): string | undefined {
    if (!wellIndex.has(getNameKey(name))) return 'Not on the chosen plates';
    return includesName(reservedNames, name) ? 'Reference gene' : undefined;
  }

  return (
    <MultiPickerRow
      {...rowProps}
      summary={<GeneSymbol>{selectedNames.join(', ')}</GeneSymbol>}
      options={geneNames.map((name) => ({
        value: name,
        label: name,
        description: describeGene(name),
        isGeneSymbol: true,
        isDisabled: includesName(reservedNames, name),
      }))}
      values={geneNames.filter((name) => includesName(selectedNames, name))}
      onChange={(names) => onChange(geneNames.filter((name) => names.includes(name)))}
    />
  );
}

export function GenesSection() {
  const { form, settings, updateSettings } = usePlanFormContext();
  const { field: errorBarField } = useController({ control: form.control, name: 'errorBarType' });

  function setReferences(referenceGeneNames: string[]) {
    const targetGeneNames = settings.targetGeneNames.filter(
      (name) => !includesName(referenceGeneNames, name),
    );
    updateSettings({ referenceGeneNames, targetGeneNames });
  }

  return (
    <ListSection>
      <GenePickerRow
        fieldKey={FIELD_KEYS.targets}
        title="Target genes"
        selectedNames={settings.targetGeneNames}
        reservedNames={settings.referenceGeneNames}
        onChange={(targetGeneNames) => updateSettings({ targetGeneNames })}
      />
      <GenePickerRow
        fieldKey={FIELD_KEYS.references}
        title="Reference genes"
        selectedNames={settings.referenceGeneNames}
        onChange={setReferences}
      />
      <ListRow
        title="Error bars"
        trailing={
          <SegmentedControl
            accessibilityLabel="Error bars"
            options={ERROR_BAR_OPTIONS}
            value={errorBarField.value}
            onChange={errorBarField.onChange}
          />
        }
      />
    </ListSection>
  );
}
