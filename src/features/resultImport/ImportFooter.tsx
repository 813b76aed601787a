import { StyleSheet, View } from 'react-native';
import type { StorageError } from '../../data/storage/storageError';
import { formatCount } from '../../domain/formatNumber';
import type { ImportPlan, OpenDecision } from '../../domain/resultImport/planImport';
import { ValidationSummaryBar } from '../../ui/feedback/ValidationSummaryBar';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { usePane } from '../../ui/layout/pane';
import { SPACING } from '../../ui/theme/tokens';
import { SaveButton } from '../common/SaveButton';
import { getCountNoun, listPlannedWells } from './importText';

const DECISION_LABELS: Record<OpenDecision, string> = {
  duplicates: 'Duplicates',
  channels: 'Match genes',
  wellOnly: 'Match by well',
  partialImport: 'Partial import',
  replacement: 'Replace results',
};

type ImportFooterProps = {
  plan: ImportPlan;
  saveError: StorageError | null;
  onJump: (decision: OpenDecision) => void;
  onSubmit: () => Promise<void>;
};

export function ImportFooter({ plan, saveError, onJump, onSubmit }: ImportFooterProps) {
  const { openDecisions, assignments } = plan;
  const { isWide, isTablet } = usePane();
  const isLandscapePhone = isWide && !isTablet;
  return (
    <BottomActionBar>
      <View style={[styles.stack, isLandscapePhone && styles.row]}>
        {openDecisions.length > 0 && (
          <View style={isLandscapePhone && styles.decisions}>
            <ValidationSummaryBar
              title={`${openDecisions.length} still to confirm`}
              items={openDecisions.map((key) => ({
                key,
                label: DECISION_LABELS[key],
                onPress: () => onJump(key),
              }))}
            />
          </View>
        )}
        <View style={[styles.stack, isLandscapePhone && styles.action]}>
          <SaveButton
            label={`Import ${formatCount(assignments.length, getCountNoun(listPlannedWells(plan)))}`}
            error={saveError}
            isDisabled={openDecisions.length > 0 || assignments.length === 0}
            onPress={onSubmit}
          />
        </View>
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg },
  decisions: { flex: 3 },
  action: { flex: 1 },
});
