import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleElement } from '../../domain/collections';
import { areNamesEqual, getNameKey, validateName } from '../../domain/names';
import { ListRow } from '../content/ListRow';
import { ListSection } from '../content/ListSection';
import { GeneSymbol, Text } from '../content/Text';
import { VirtualList } from '../content/VirtualList';
import { Button } from '../controls/Button';
import { ChoiceRow } from '../controls/ChoiceRow';
import { SELECTION_INDICATOR_SIZE } from '../controls/SelectionIndicator';
import { SearchField } from '../fields/SearchField';
import { Row } from '../layout/Row';
import { SIZE, SPACING } from '../theme/tokens';
import { Sheet, type SheetProps } from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  isGeneSymbol?: boolean;
  isDisabled?: boolean;
};

type CommonProps<Value> = Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> & {
  options: readonly Option<Value>[];
  /** Lets the user add a name that is not listed. `name` has passed `validateName`. */
  onCreate?: (name: string) => void;
};

type OptionListProps<Value> = CommonProps<Value> & {
  role: 'radio' | 'checkbox';
  selectedValues: readonly Value[];
  onPressOption: (value: Value) => void;
};

/** Longer lists get a search field and are virtualized. */
const MAX_SHORT_LIST_LENGTH = 12;

function OptionList<Value>({
  options,
  role,
  selectedValues,
  onPressOption,
  onCreate,
}: OptionListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;
  const searchKey = getNameKey(searchText);
  const matches = options.filter((option) => getNameKey(option.label).includes(searchKey));
  const newName = validateName(searchText);
  const canCreate =
    onCreate && newName.ok && !matches.some((option) => areNamesEqual(option.label, searchText));

  const renderOption = (option: Option<Value>) => (
    <ChoiceRow
      key={String(option.value)}
      role={role}
      title={option.isGeneSymbol ? <GeneSymbol>{option.label}</GeneSymbol> : option.label}
      subtitle={option.description}
      isChecked={selectedValues.includes(option.value)}
      isDisabled={option.isDisabled}
      onPress={() => onPressOption(option.value)}
    />
  );

  return (
    <View style={[styles.list, isLongList && styles.longList]}>
      {(isLongList || onCreate) && (
        <SearchField
          placeholder={onCreate ? 'Search or add a name' : 'Search'}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {canCreate && (
        <ListRow
          icon={Plus}
          title={`Add “${newName.value}”`}
          titleColor="accent"
          hasChevron={false}
          onPress={() => {
            setSearchText('');
            onCreate(newName.value);
          }}
        />
      )}
      {matches.length === 0 && !canCreate && (
        <Text color="textSecondary" align="center" style={styles.emptyText}>
          {searchText === '' ? 'Nothing to choose from yet' : 'No matches'}
        </Text>
      )}
      {isLongList ? (
        <VirtualList
          data={matches}
          extraData={selectedValues}
          keyExtractor={(option) => String(option.value)}
          estimatedItemSize={SIZE.listRowMinHeight}
          renderItem={({ item }) => renderOption(item)}
        />
      ) : (
        <ListSection leadingWidth={SELECTION_INDICATOR_SIZE}>
          {matches.map(renderOption)}
        </ListSection>
      )}
    </View>
  );
}

function OptionListSheet<Value>(props: OptionListProps<Value> & { footer?: ReactNode }) {
  const { title, subtitle, onClose, footer, options } = props;
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={footer}
      hasOwnScrollView={options.length > MAX_SHORT_LIST_LENGTH}
    >
      <OptionList {...props} />
    </Sheet>
  );
}

/** Chooses or creates one primitive value, and closes. */
export function OptionSheet<Value>({
  value,
  onChange,
  onCreate,
  ...props
}: CommonProps<Value> & { value: Value | null; onChange: (value: Value) => void }) {
  function selectValue(selectedValue: Value) {
    props.onClose();
    onChange(selectedValue);
  }

  function createValue(name: string) {
    props.onClose();
    onCreate?.(name);
  }

  const selectedValues = props.options
    .map((option) => option.value)
    .filter((optionValue) => optionValue === value);
  return (
    <OptionListSheet
      {...props}
      role="radio"
      selectedValues={selectedValues}
      onPressOption={selectValue}
      onCreate={onCreate && createValue}
    />
  );
}

/** Chooses several primitive values. Each tap calls `onChange` at once. */
export function MultiOptionSheet<Value>({
  values,
  onChange,
  ...props
}: CommonProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }) {
  const enabledValues = props.options
    .filter((option) => !option.isDisabled)
    .map((option) => option.value);
  const isAllSelected = values.length > 0 && enabledValues.every((value) => values.includes(value));

  function toggleValue(value: Value) {
    onChange(toggleElement(values, value));
  }

  const footer = (
    <Row align="stretch">
      <Button
        flex={2}
        variant="secondary"
        label={isAllSelected ? 'Select none' : 'Select all'}
        isDisabled={enabledValues.length === 0}
        onPress={() => onChange(isAllSelected ? [] : enabledValues)}
      />
      <Button flex={3} label="Done" onPress={props.onClose} />
    </Row>
  );
  return (
    <OptionListSheet
      {...props}
      role="checkbox"
      selectedValues={values}
      onPressOption={toggleValue}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  longList: { flex: 1, paddingHorizontal: SIZE.screenMargin },
  emptyText: { paddingVertical: SPACING.xxl },
});
