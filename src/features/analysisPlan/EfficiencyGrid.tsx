import { Fragment, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { splitIntoChunks } from '../../domain/collections';
import { isUnusualEfficiency } from '../../domain/efficiency';
import { GeneSymbol, MAX_CONTROL_FONT_SCALE, Text, useIsLargeText } from '../../ui/content/Text';
import { FieldError } from '../../ui/fields/FieldError';
import { TextInput, type TextInputHandle } from '../../ui/fields/TextInput';
import { usePane } from '../../ui/layout/pane';
import { Row } from '../../ui/layout/Row';
import { createStylesHook, useTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { type EfficiencyField, mergeEfficiencyTexts } from './efficiencyFields';
import { FIELD_KEYS } from './fieldKeys';
import { usePlanFormContext } from './usePlanForm';

const MIN_CELL_WIDTH = 120;
const MAX_COLUMN_COUNT = 6;
/** `9` and `10` are out of range, but start a valid percentage. */
const UNFINISHED_TEXT_PATTERN = /^\d{1,2}$/;

function getVisibleError(
  { geneName, text, errorMessage }: EfficiencyField,
  activeFieldKey: string | null,
) {
  const isTyping = activeFieldKey === FIELD_KEYS.getEfficiencyKey(geneName);
  return isTyping && UNFINISHED_TEXT_PATTERN.test(text) ? null : errorMessage;
}

function EfficiencyCell({ field }: { field: EfficiencyField }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { efficiencyTexts, setEfficiencyTexts, activeFieldKey, setActiveFieldKey } =
    usePlanFormContext();
  const inputRef = useRef<TextInputHandle>(null);
  const { geneName, efficiencyPercent } = field;
  const fieldKey = FIELD_KEYS.getEfficiencyKey(geneName);
  const isActive = activeFieldKey === fieldKey;
  const isBlank = field.text.trim() === '';

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.cell,
        isBlank && styles.blank,
        isActive && styles.focused,
        getVisibleError(field, activeFieldKey) !== null && styles.invalid,
      ]}
    >
      <Text aria-hidden variant="unit" color="textSecondary" numberOfLines={1}>
        <GeneSymbol>{geneName}</GeneSymbol>
      </Text>
      <Row gap={SPACING.xxs}>
        <TextInput
          ref={inputRef}
          accessibilityLabel={`${geneName} efficiency`}
          accessibilityHint="Percent"
          variant="numberMedium"
          inputMode="decimal"
          selectTextOnFocus
          placeholder="Enter"
          placeholderTextColor={colors.warning}
          value={field.text}
          onChangeText={(text) =>
            setEfficiencyTexts(mergeEfficiencyTexts(efficiencyTexts, [{ geneName, text }]))
          }
          onFocus={() => setActiveFieldKey(fieldKey)}
          onBlur={() => setActiveFieldKey((key) => (key === fieldKey ? null : key))}
          style={[
            styles.input,
            efficiencyPercent !== null && isUnusualEfficiency(efficiencyPercent) && styles.unusual,
          ]}
        />
        {!isBlank && (
          <Text aria-hidden variant="unit" color="textSecondary">
            %
          </Text>
        )}
      </Row>
    </Pressable>
  );
}

export function EfficiencyGrid() {
  const styles = useStyles();
  const { efficiencyFields, activeFieldKey } = usePlanFormContext();
  const minCellWidth = MIN_CELL_WIDTH * (useIsLargeText() ? MAX_CONTROL_FONT_SCALE : 1);
  const columnCount = Math.min(Math.floor(usePane().width / minCellWidth), MAX_COLUMN_COUNT);

  return splitIntoChunks(efficiencyFields, columnCount).map((fields, rowIndex) => {
    const errorMessage = fields
      .map((field) => getVisibleError(field, activeFieldKey))
      .find(Boolean);
    return (
      <Fragment key={rowIndex}>
        <View style={styles.row}>
          {fields.map((field) => (
            <View key={field.geneName} style={[styles.column, { width: `${100 / columnCount}%` }]}>
              <EfficiencyCell field={field} />
            </View>
          ))}
        </View>
        {Boolean(errorMessage) && (
          <View style={styles.error}>
            <FieldError message={errorMessage} />
          </View>
        )}
      </Fragment>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  // The negative margin moves the last column's border out of the card.
  row: { flexDirection: 'row', marginRight: -1, borderTopWidth: 1, borderColor: colors.separator },
  column: { borderRightWidth: 1, borderColor: colors.separator },
  cell: {
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  blank: { backgroundColor: colors.warningSubtle },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: { flex: 1, minHeight: 26 },
  unusual: { color: colors.warning },
  error: { padding: SPACING.md, borderTopWidth: 1, borderColor: colors.separator },
}));
