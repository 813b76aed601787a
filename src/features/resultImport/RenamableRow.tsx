import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { validateName } from '../../domain/names';
import { IconButton } from '../../ui/controls/IconButton';
import { SPACING } from '../../ui/theme/tokens';
import { NameSheet } from '../common/NameSheet';

type DraftNameSheetProps = {
  title: string;
  initialName?: string;
  onSaved: (name: string) => void;
  onClose: () => void;
};

/** Asks for a name that stays in the preview until the import. */
export function DraftNameSheet(props: DraftNameSheetProps) {
  return <NameSheet submitLabel="Done" saveName={async (text) => validateName(text)} {...props} />;
}

type RenamableRowProps = {
  name: string;
  children: ReactNode;
  onRename: ((name: string) => void) | null;
};

/** Adds a rename button to the list row in `children`, unless `onRename` is `null`. */
export function RenamableRow({ name, children, onRename }: RenamableRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!onRename) return children;
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={Pencil}
        color="textSecondary"
        accessibilityLabel={`Rename ${name}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DraftNameSheet
          title="Rename"
          initialName={name}
          onSaved={onRename}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: { flex: 1 },
});
