import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WellAppearance, WellAppearances } from '../../domain/plates/wellPaths';
import type { ImportPlan } from '../../domain/resultImport/planImport';
import type { ResultFile } from '../../formats/results/resultFile';
import { Card } from '../../ui/content/Card';
import { Icon } from '../../ui/content/Icon';
import { MetricValue } from '../../ui/content/MetricValue';
import { Separator } from '../../ui/content/Separator';
import { Text } from '../../ui/content/Text';
import { Touchable } from '../../ui/controls/Touchable';
import { usePane } from '../../ui/layout/pane';
import { PlateThumbnail } from '../../ui/plate/PlateThumbnail';
import { useTheme } from '../../ui/theme/theme';
import { SPACING, type Colors } from '../../ui/theme/tokens';
import { FindingsSheet } from './FindingsSheet';
import { getCountNoun, listPlannedWells } from './importText';
import { listFindings, PROBLEM_KINDS, type FindingKind, type Findings } from './listFindings';

const MAX_THUMBNAIL_WIDTH = 240;
const THUMBNAIL_PANE_FRACTION = 0.4;
const MIN_FOUR_COLUMN_WIDTH = 350;

function createAppearances(findings: Findings, colors: Colors): WellAppearances {
  // A later entry overrides an earlier one in the same well.
  const appearances: [FindingKind, WellAppearance][] = [
    ['Matched', { shape: 'circle', fill: colors.accent }],
    ['Odd values', { shape: 'diamond', fill: colors.warningIndicator }],
    ['Missing', { shape: 'circle', fill: colors.warningSubtle, stroke: colors.warningIndicator }],
    ['Conflicts', { shape: 'roundedSquare', fill: colors.warningIndicator }],
    ['Duplicates', { shape: 'slashedCircle', fill: colors.warningSubtle, stroke: colors.warning }],
  ];
  return new Map(
    appearances.flatMap(([kind, appearance]) =>
      findings[kind].flatMap(({ position }) => (position ? [[position, appearance] as const] : [])),
    ),
  );
}

function describeLocation({ location, sheetName, headerRowNumber }: ResultFile): string {
  if (!location) return 'RDML file';
  const sheetText = sheetName && `Sheet ${location.sheetIndex + 1}, “${sheetName}”`;
  const headerText =
    headerRowNumber === null ? 'No header row' : `Header on row ${headerRowNumber}`;
  return sheetText ? `${sheetText}\n${headerText}` : headerText;
}

export function SummaryCard({ plan, file }: { plan: ImportPlan; file: ResultFile }) {
  const { colors } = useTheme();
  const { width } = usePane();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const findings = useMemo(() => listFindings(plan, file.rejectedRows), [plan, file]);
  const wells = listPlannedWells(plan);
  const noun = getCountNoun(wells) === 'well' ? 'Wells' : 'Values';
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <MetricValue
            variant="numberDisplay"
            label={`${noun} ${plan.newLayout ? 'found' : 'matched'}`}
            value={String(findings.Matched.length)}
            unit={plan.newLayout ? undefined : `of ${wells.length}`}
          />
          <Text variant="footnote" color="textSecondary">
            {describeLocation(file)}
          </Text>
        </View>
        <PlateThumbnail
          format={plan.format}
          appearances={createAppearances(findings, colors)}
          width={Math.min(width * THUMBNAIL_PANE_FRACTION, MAX_THUMBNAIL_WIDTH)}
        />
      </View>
      <Separator />
      <Touchable
        aria-label={`Well lists. ${PROBLEM_KINDS.map((kind) => `${kind} ${findings[kind].length}`).join(', ')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.countsRow}
      >
        <View style={styles.counts}>
          {PROBLEM_KINDS.map((kind) => (
            <View key={kind} style={width < MIN_FOUR_COLUMN_WIDTH && styles.halfWidth}>
              <MetricValue
                variant="numberMedium"
                label={kind}
                value={String(findings[kind].length)}
                color={findings[kind].length > 0 ? 'warning' : undefined}
              />
            </View>
          ))}
        </View>
        <Icon icon={ChevronRight} color="controlBorder" size={18} />
      </Touchable>
      {isSheetOpen && <FindingsSheet findings={findings} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: SPACING.xs },
  halfWidth: { width: '48%' },
  countsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  counts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
