import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../../domain/formatNumber';
import { type AssignmentProblem, findAssignmentProblem } from '../../../domain/plates/assignWells';
import { formatPositionRanges } from '../../../domain/plates/wellText';
import { IconBadge } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { TextButton } from '../../../ui/controls/TextButton';
import { Touchable } from '../../../ui/controls/Touchable';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { SaveErrorBanner } from '../../common/SaveButton';
import { type AssignProps, ContentFields, ReplicateFields } from './AssignFields';
import { RoleSelector } from './RoleSelector';
import { findCommonValue } from './selectionText';

const MAX_FIELDS_HEIGHT_FRACTION = 0.24;
const PROBLEM_LABELS: Record<AssignmentProblem, string> = {
  missingSampleOrGene: 'Needs sample or gene',
  missingGene: 'Needs a gene',
  missingQuantity: 'Needs a quantity',
};

function SelectionHeader({ selection }: AssignProps) {
  const { positions, storedWells, setOpenSheet } = selection;
  const skipNotes = storedWells.map((well) => well.skipNote);
  const isSkipped = skipNotes.length > 0 && !skipNotes.includes(null);
  const subtitle = [formatPositionRanges(positions), findCommonValue(skipNotes)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap={0} style={styles.header}>
      <View style={styles.fill}>
        <Text variant="title" numberOfLines={1} role="heading" aria-live="polite">
          {formatCount(positions.size, 'well')}
        </Text>
        <Text variant="subheadline" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <TextButton label="Multiplex" onPress={() => setOpenSheet('multiplex')} />
      {storedWells.length > 0 && (
        <TextButton
          label={isSkipped ? 'Unskip' : 'Skip'}
          onPress={() => (isSkipped ? selection.saveSkipNote(null) : setOpenSheet('skip'))}
        />
      )}
      <Touchable
        aria-label="Deselect wells"
        onPress={selection.resetSelection}
        style={styles.closeButton}
      >
        <IconBadge icon={X} tone="neutral" size={32} />
      </Touchable>
    </Row>
  );
}

function SelectionRoles({ selection }: AssignProps) {
  const role = findCommonValue(selection.assignedWells.map((well) => well.role));
  return (
    <RoleSelector
      value={role ?? null}
      onChange={(nextRole) => selection.updateDraft({ role: nextRole })}
    />
  );
}

function ClearButton({ selection, flex }: AssignProps & { flex: number }) {
  return (
    <Button
      flex={flex}
      variant="secondary"
      label="Clear"
      isDisabled={selection.storedWells.length === 0}
      onPress={selection.clearSelectedWells}
    />
  );
}

function AssignButton({ selection, flex }: AssignProps & { flex: number }) {
  const problem = findAssignmentProblem(selection.assignedWells);
  return (
    <Button
      flex={flex}
      label={
        problem
          ? PROBLEM_LABELS[problem]
          : `Assign ${formatCount(selection.positions.size, 'well')}`
      }
      isDisabled={problem !== null}
      onPress={selection.saveAssignment}
    />
  );
}

/** One column. The fields scroll if they need more than `maxFieldsHeight`. */
export function AssignPanel({
  maxFieldsHeight,
  ...props
}: AssignProps & { maxFieldsHeight?: number }) {
  return (
    <View style={styles.column}>
      <SelectionHeader {...props} />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: maxFieldsHeight }}
        contentContainerStyle={styles.fields}
      >
        <SelectionRoles {...props} />
        <Row>
          <ContentFields {...props} />
        </Row>
        <Row>
          <ReplicateFields {...props} />
        </Row>
      </ScrollView>
      <SaveErrorBanner error={props.selection.saveError} />
      <Row align="stretch">
        <ClearButton {...props} flex={1} />
        <AssignButton {...props} flex={2} />
      </Row>
    </View>
  );
}

/** Looks like a sheet, but has no scrim, so that the plate above it stays usable. */
export function BottomAssignPanel(props: AssignProps) {
  const { height } = useWindowDimensions();
  return (
    <BottomActionBar isElevated>
      <AssignPanel {...props} maxFieldsHeight={height * MAX_FIELDS_HEIGHT_FRACTION} />
    </BottomActionBar>
  );
}

/** Two rows across a tablet's pane. */
export function WideAssignPanel(props: AssignProps) {
  return (
    <BottomActionBar>
      <SaveErrorBanner error={props.selection.saveError} />
      <Row>
        <View style={styles.wideHeader}>
          <SelectionHeader {...props} />
        </View>
        <View style={styles.wideRoles}>
          <SelectionRoles {...props} />
        </View>
        <ClearButton {...props} flex={1} />
      </Row>
      <Row align="stretch">
        <ContentFields {...props} />
        <ReplicateFields {...props} />
        <AssignButton {...props} flex={1.1} />
      </Row>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: SPACING.xs, marginRight: -SPACING.sm },
  closeButton: { padding: SPACING.sm },
  column: { flexShrink: 1, gap: SPACING.sm },
  fields: { gap: SPACING.sm },
  wideHeader: { flex: 3.6 },
  wideRoles: { flex: 4.4 },
});
