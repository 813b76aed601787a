import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/controls/IconButton';
import { Row } from '../../../ui/layout/Row';

type ItemFieldsProps = {
  /** Completes the accessible name "Remove …". */
  itemName: string;
  nameField: ReactNode;
  children: ReactNode;
  /** `null` for an item that cannot be removed. */
  onRemove: (() => void) | null;
};

/** Lays out a reagent or an incubation: on one line if the width allows, and otherwise on two. */
export function ItemFields({ itemName, nameField, children, onRemove }: ItemFieldsProps) {
  return (
    <Row isWrapping align="flex-start">
      <Row gap={0} style={styles.half}>
        {nameField}
        {onRemove && (
          <IconButton
            icon={X}
            color="textSecondary"
            accessibilityLabel={`Remove ${itemName}`}
            onPress={onRemove}
          />
        )}
      </Row>
      <Row align="flex-start" style={styles.half}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 260 } });
