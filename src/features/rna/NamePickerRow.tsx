import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { RnaSample } from '../../data/records/rnaRecords';
import { listDistinctNames } from '../../domain/names';
import { ListRow } from '../../ui/content/ListRow';
import { SelectField } from '../../ui/fields/SelectField';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { SOURCE_HINT } from './designText';

const SHEET_TEXTS = {
  tissueSource: { title: 'Tissue or cells', subtitle: 'What the RNA was extracted from.' },
  groupName: { title: 'Group', subtitle: 'The condition to compare, such as Control.' },
  biologicalSourceId: { title: 'Donor or animal', subtitle: SOURCE_HINT },
};

type PickerField = keyof typeof SHEET_TEXTS;
type NamePickerRowProps = {
  field: PickerField;
  samples: readonly RnaSample[];
  /** Renders a field that shares a `Row`, instead of a list row. */
  flex?: number;
};

/** Sets `field` of the enclosing `FormProvider` to a name that `samples` use, or to a new one. */
export function NamePickerRow({ field, samples, flex }: NamePickerRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    value,
    onChange,
    onBlur: markTouched,
  } = useController<Record<PickerField, string>>({ name: field }).field;

  function selectName(name: string): void {
    onChange(name);
    markTouched();
  }

  function listOptions() {
    const names = listDistinctNames([...samples.map((sample) => sample[field]), value]);
    return ['', ...names].map((name) => ({ value: name, label: name || 'Not set' }));
  }

  const { title } = SHEET_TEXTS[field];
  const controlProps = { value: value || 'Not set', onPress: () => setIsOpen(true) };
  return (
    <>
      {flex === undefined ? (
        <ListRow {...controlProps} title={title} />
      ) : (
        <SelectField {...controlProps} label={title} flex={flex} />
      )}
      {isOpen && (
        <OptionSheet
          {...SHEET_TEXTS[field]}
          options={listOptions()}
          value={value}
          onChange={selectName}
          onCreate={selectName}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
