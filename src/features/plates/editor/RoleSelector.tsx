import { View } from 'react-native';
import type { Well } from '../../../domain/plates/well';
import { ASSIGNABLE_ROLES, ROLE_NAMES } from '../../../domain/plates/wellRoles';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { RoleSwatch } from '../../../ui/plate/RoleLegend';
import { useFieldFill } from '../../../ui/theme/surface';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

type RoleSelectorProps = {
  /** `null` if the wells have different roles. */
  value: Well['role'] | null;
  onChange: (role: Well['role']) => void;
};

export function RoleSelector({ value, onChange }: RoleSelectorProps) {
  const styles = useStyles();
  const backgroundColor = useFieldFill();
  return (
    <View role="radiogroup" aria-label="Role" style={styles.group}>
      {ASSIGNABLE_ROLES.map((role) => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[styles.option, { backgroundColor }, role === value && styles.selected]}
        >
          <RoleSwatch wellRole={role} size={24} />
          <Text
            variant="caption"
            weight={role === value ? '700' : '500'}
            color={role === value ? 'accent' : 'textPrimary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {ROLE_NAMES[role]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', gap: 5 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 50,
    minHeight: 60,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
