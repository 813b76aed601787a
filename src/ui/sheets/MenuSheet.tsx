import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ListRow } from '../content/ListRow';
import { ListSection } from '../content/ListSection';
import { IconButton } from '../controls/IconButton';
import { SIZE } from '../theme/tokens';
import { Sheet } from './Sheet';

export type MenuAction = {
  label: string;
  /** Explains the action, or why it is disabled. */
  description?: string;
  icon: LucideIcon;
  onPress: () => unknown;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type MenuProps = { title: string; subtitle?: string; actions: readonly MenuAction[] };

/** A list of actions. Choosing one closes the sheet and then runs it. */
export function MenuSheet({ actions, ...sheetProps }: MenuProps & { onClose: () => void }) {
  return (
    <Sheet {...sheetProps}>
      <ListSection leadingWidth={SIZE.icon}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            titleColor={action.isDestructive ? 'error' : undefined}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}

/** The "More" button of a header, with its sheet. */
export function MenuButton(props: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel="More" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
