import type { ReactNode } from 'react';
import { ListRow } from '../../ui/content/ListRow';
import { MultiOptionSheet, type Option, OptionSheet } from '../../ui/sheets/OptionSheet';
import { getProblemField } from './fieldKeys';
import { usePlanFormContext } from './usePlanForm';

type SheetRowProps = {
  fieldKey: string;
  title: string;
  summary: ReactNode;
  renderSheet: (onClose: () => void) => ReactNode;
};
type PickerProps<Value> = {
  fieldKey: string;
  title: string;
  hint?: string;
  options: Option<Value>[];
};

/** A row that opens a sheet, when tapped or through a jump link. */
export function SheetRow({ fieldKey, title, summary, renderSheet }: SheetRowProps) {
  const { settings, problems, activeFieldKey, setActiveFieldKey } = usePlanFormContext();
  const isMissing = problems.some((problem) => getProblemField(problem, settings).key === fieldKey);
  return (
    <>
      <ListRow
        title={title}
        value={isMissing ? 'Choose' : summary}
        valueColor={isMissing ? 'warning' : undefined}
        onPress={() => setActiveFieldKey(fieldKey)}
      />
      {activeFieldKey === fieldKey && renderSheet(() => setActiveFieldKey(null))}
    </>
  );
}

export function PickerRow<Value>({
  fieldKey,
  hint,
  ...sheetProps
}: PickerProps<Value> & { value: Value | null; onChange: (value: Value) => void }) {
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <SheetRow
      fieldKey={fieldKey}
      title={sheetProps.title}
      summary={selectedOption?.label ?? 'Choose'}
      renderSheet={(onClose) => <OptionSheet {...sheetProps} subtitle={hint} onClose={onClose} />}
    />
  );
}

export function MultiPickerRow({
  fieldKey,
  hint,
  summary,
  ...sheetProps
}: PickerProps<string> & {
  summary: ReactNode;
  values: string[];
  onChange: (values: string[]) => void;
}) {
  return (
    <SheetRow
      fieldKey={fieldKey}
      title={sheetProps.title}
      summary={summary}
      renderSheet={(onClose) => (
        <MultiOptionSheet {...sheetProps} subtitle={hint} onClose={onClose} />
      )}
    />
  );
}
