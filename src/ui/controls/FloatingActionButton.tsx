import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { usePane } from '../layout/pane';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';

/** Bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_ACTION_CLEARANCE = SIZE.buttonHeight + 2 * SPACING.lg;

/** For a `Screen`'s `floatingAction`. It fills the width of a tablet's list pane. */
export function FloatingActionButton({
  icon = Plus,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const { isListPane } = usePane();
  return isListPane ? (
    <Button {...buttonProps} icon={icon} variant="tonal" />
  ) : (
    <Button {...buttonProps} icon={icon} style={styles.floating} />
  );
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});
