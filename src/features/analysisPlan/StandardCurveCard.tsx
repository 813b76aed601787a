import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { savePrimerEfficiency } from '../../data/commands/savePrimerEfficiency';
import { useLocalValue, useRepository } from '../../data/hooks';
import type { StandardCurvesData } from '../../data/queries/analysisPlans';
import { isUnusualEfficiency, isValidEfficiency } from '../../domain/efficiency';
import { formatCount, formatFixed, MISSING_VALUE } from '../../domain/formatNumber';
import type { StandardCurveError, StandardCurveFit } from '../../domain/statistics/standardCurve';
import { Card } from '../../ui/content/Card';
import { MetricValue } from '../../ui/content/MetricValue';
import { GeneSymbol, Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Row } from '../../ui/layout/Row';
import { SPACING } from '../../ui/theme/tokens';
import { UNUSUAL_EFFICIENCY_WARNING } from '../common/efficiencyText';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';
import { StandardCurvePlot } from './StandardCurvePlot';

type Curve = StandardCurvesData['curves'][number];

const FIT_ERROR_MESSAGES: Record<StandardCurveError['code'], string> = {
  tooFewStandards: 'A curve needs at least 3 detected wells with 2 different quantities.',
  slopeNotNegative:
    'More template should amplify earlier. Check the quantities in the plate layout.',
};

function FitMetrics({ fit }: { fit: StandardCurveFit }) {
  const interval = fit.efficiencyPercentInterval;
  const intervalText = interval
    ? `${formatFixed(interval.lower, 1)}–${formatFixed(interval.upper, 1)} %`
    : MISSING_VALUE;
  return (
    <View>
      <Row align="flex-start" gap={SPACING.lg} isWrapping>
        <View style={styles.efficiency}>
          <MetricValue label="Efficiency" value={formatFixed(fit.efficiencyPercent, 1)} unit="%" />
        </View>
        <MetricValue label="Slope" value={formatFixed(fit.slope, 3)} variant="numberMedium" />
        <MetricValue label="R²" value={formatFixed(fit.rSquared, 4)} variant="numberMedium" />
      </Row>
      <Text variant="footnote" color="textSecondary">{`95% CI ${intervalText}`}</Text>
    </View>
  );
}

function SaveEfficiencyAction({ curve, fit }: { curve: Curve; fit: StandardCurveFit }) {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  const { geneName, isReference, primerEfficiencyPercent } = curve;
  const efficiencyPercent = Number(fit.efficiencyPercent.toFixed(1));
  if (!isValidEfficiency(efficiencyPercent)) {
    return (
      <Banner
        tone="error"
        title="Too far from 100 % to use"
        message="Check the quantities in the plate layout, and the dilution series."
      />
    );
  }

  async function saveEfficiency() {
    const result = await savePrimerEfficiency(repository, {
      geneName,
      efficiencyPercent,
      isReference,
    });
    if (!result.ok) showSaveFailure(result.error);
  }

  const isSaved = primerEfficiencyPercent === efficiencyPercent;
  const saveLabel =
    primerEfficiencyPercent === null
      ? 'Save to primer'
      : `Replace the primer’s ${formatFixed(primerEfficiencyPercent, 1)} %`;
  const label = isSaved ? 'Saved to primer' : saveLabel;
  return (
    <>
      {isUnusualEfficiency(efficiencyPercent) && (
        <Banner tone="warning" title={UNUSUAL_EFFICIENCY_WARNING} />
      )}
      <Button
        variant="tonal"
        isCompact
        label={label}
        accessibilityLabel={`${geneName}: ${label}`}
        icon={isSaved ? Check : undefined}
        isDisabled={isSaved}
        onPress={saveEfficiency}
      />
    </>
  );
}

export function StandardCurveCard({ curve, width }: { curve: Curve; width: number }) {
  const { cqTerm } = useLocalValue('units');
  const { geneName, run, points, omittedWellCount, fit } = curve;
  return (
    <Card isPadded style={[styles.card, { width }]}>
      <View>
        <Text variant="title" role="heading">
          <GeneSymbol>{geneName}</GeneSymbol>
        </Text>
        <Text variant="subheadline" color="textSecondary">
          {`${run.plateName} · ${formatCount(points.length, 'well')}`}
          {omittedWellCount > 0 && ` · ${omittedWellCount} excluded or without a value`}
        </Text>
      </View>
      {fit.ok && <FitMetrics fit={fit.value} />}
      {points.length > 0 && (
        <StandardCurvePlot
          points={points}
          fit={fit.ok ? fit.value : null}
          cqTerm={cqTerm}
          width={width - 2 * SPACING.lg}
        />
      )}
      {fit.ok ? (
        <SaveEfficiencyAction curve={curve} fit={fit.value} />
      ) : (
        <Banner tone="warning" title="No efficiency" message={FIT_ERROR_MESSAGES[fit.error.code]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, alignSelf: 'center', marginBottom: SPACING.md },
  efficiency: { flexGrow: 1, maxWidth: '100%' },
});
