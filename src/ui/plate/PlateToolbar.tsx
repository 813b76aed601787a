import List from 'lucide-react-native/icons/list';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM } from '../../domain/plates/viewport';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { SPACING } from '../theme/tokens';
import { type WellListProps, WellListSheet } from './WellListSheet';

type PlateToolbarProps = {
  children: ReactNode;
  zoom: number;
  onZoom: (factor: number) => void;
  wellList: WellListProps;
};

const ZOOM_STEP_FACTOR = 2;

export function PlateToolbar({ children, zoom, onZoom, wellList }: PlateToolbarProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <Row gap={SPACING.xs} style={styles.toolbar}>
      <View style={styles.content}>{children}</View>
      <IconButton
        isFilled
        icon={List}
        accessibilityLabel="List wells"
        onPress={() => setIsListOpen(true)}
      />
      <IconButton
        isFilled
        icon={ZoomOut}
        accessibilityLabel="Zoom out"
        isDisabled={zoom <= 1}
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        isFilled
        icon={ZoomIn}
        accessibilityLabel="Zoom in"
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
      {isListOpen && <WellListSheet {...wellList} onClose={() => setIsListOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.md },
  content: { flex: 1 },
});
