import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../data/hooks';
import { suggestLocation, type SheetPreview } from '../../formats/results/readSheetPreview';
import { SelectField } from '../../ui/fields/SelectField';
import { usePane } from '../../ui/layout/pane';
import { Row } from '../../ui/layout/Row';
import { OptionSheet, type Option } from '../../ui/sheets/OptionSheet';
import { CHOOSABLE_FIELDS, getColumnLabel, listFilledColumns } from './columnLabels';
import type { ResultLocation } from './useColumnChooser';

const NO_INDEX = -1;
const EXAMPLE_COUNT = 4;

type IndexFieldProps = {
  label: string;
  options: Option<number>[];
  value: number;
  onChange: (value: number) => void;
};

type LocationFieldsProps = {
  preview: SheetPreview;
  location: ResultLocation;
  onSheetChange: (sheetIndex: number) => void;
  onChange: (location: ResultLocation) => void;
};

function IndexField({ label, ...sheetProps }: IndexFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { isWide } = usePane();
  const option = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <View style={isWide ? styles.quarterWidth : styles.halfWidth}>
      <SelectField
        label={label}
        value={option?.label ?? 'Choose'}
        valueColor={option ? undefined : 'warning'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={label} {...sheetProps} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function formatExamples(cells: readonly (string | undefined)[]): string {
  return cells.filter(Boolean).slice(0, EXAMPLE_COUNT).join(' · ');
}

function listHeaderOptions({ rows, firstRowNumber }: SheetPreview): Option<number>[] {
  const rowOptions = rows
    .map((cells, value) => ({
      value,
      label: `Row ${firstRowNumber + value}`,
      description: formatExamples(cells),
    }))
    .filter(({ description }) => description !== '');
  return [{ value: NO_INDEX, label: 'No header' }, ...rowOptions];
}

function listColumnOptions({ rows }: SheetPreview, headerRowIndex: number): Option<number>[] {
  return listFilledColumns(rows.slice(Math.max(0, headerRowIndex))).map((value) => ({
    value,
    label: rows[headerRowIndex]?.[value] || `Column ${getColumnLabel(value)}`,
    description: formatExamples(rows.slice(headerRowIndex + 1).map((cells) => cells[value])),
  }));
}

export function LocationFields({
  preview,
  location,
  onSheetChange,
  onChange,
}: LocationFieldsProps) {
  const { cqTerm } = useLocalValue('units');
  const labels = { position: 'Well', cq: cqTerm, sample: 'Sample', gene: 'Gene', dye: 'Dye' };
  const requiredOptions = listColumnOptions(preview, location.headerRowIndex);
  const optionalOptions = [{ value: NO_INDEX, label: 'None' }, ...requiredOptions];
  return (
    <Row isWrapping>
      {preview.sheetNames.length > 1 && (
        <IndexField
          label="Sheet"
          options={preview.sheetNames.map((name, value) => ({
            value,
            label: name ?? 'Top of the file',
          }))}
          value={preview.sheetIndex}
          onChange={onSheetChange}
        />
      )}
      <IndexField
        label="Header row"
        options={listHeaderOptions(preview)}
        value={location.headerRowIndex}
        onChange={(rowIndex) => onChange(suggestLocation(preview, rowIndex))}
      />
      {CHOOSABLE_FIELDS.map((field) => (
        <IndexField
          key={field}
          label={labels[field]}
          options={field === 'position' || field === 'cq' ? requiredOptions : optionalOptions}
          value={location.columns[field] ?? NO_INDEX}
          onChange={(index) =>
            onChange({
              ...location,
              columns: { ...location.columns, [field]: index === NO_INDEX ? undefined : index },
            })
          }
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '45%' },
  quarterWidth: { flexGrow: 1, flexBasis: '22%' },
});
