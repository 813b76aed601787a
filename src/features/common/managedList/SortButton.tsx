import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import type { SortMode } from '../../../domain/listOrder';
import { Chip } from '../../../ui/controls/Chip';
import { IconButton } from '../../../ui/controls/IconButton';
import { usePane } from '../../../ui/layout/pane';
import { type Option, OptionSheet } from '../../../ui/sheets/OptionSheet';

const SORT_OPTIONS: Record<SortMode, Option<SortMode>> = {
  date: { value: 'date', label: 'Date', description: 'Newest first' },
  name: { value: 'name', label: 'Name', description: 'A to Z' },
  manual: { value: 'manual', label: 'By hand', description: 'Drag into your own order' },
};

export function SortButton({
  sortMode,
  onChange,
}: {
  sortMode: SortMode;
  onChange: (sortMode: SortMode) => void;
}) {
  const { isListPane } = usePane();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_OPTIONS[sortMode];
  const buttonProps = {
    icon: ArrowDownWideNarrow,
    accessibilityLabel: `Sort: ${label}`,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isListPane ? (
        <IconButton {...buttonProps} isFilled />
      ) : (
        <Chip {...buttonProps} role="button" label={label} />
      )}
      {isOpen && (
        <OptionSheet
          title="Sort"
          options={Object.values(SORT_OPTIONS)}
          value={sortMode}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
