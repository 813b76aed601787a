import List from 'lucide-react-native/icons/list';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM } from '../../domain/plates/viewport';
import { IconButton } from '../controls/IconButton';
import { SPACING } from '../theme/tokens';
import { type WellListProps, WellListSheet } from './WellListSheet';

type PlateToolbarProps = {
  children: ReactNode;
  isVertical: boolean;
  zoom: number;
  onZoom: (factor: number) => void;
  wellList: WellListProps;
};

const ZOOM_STEP_FACTOR = 2;

export function PlateToolbar({ children, isVertical, zoom, onZoom, wellList }: PlateToolbarProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <View style={[styles.toolbar, !isVertical && styles.horizontal]}>
      <View style={!isVertical && styles.content}>{children}</View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  content: { flex: 1 },
});
