import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { ImportDetails } from '../../../data/queries/importDetails';
import { getWellStatus } from '../../../domain/analysis/measurements';
import type { ImportChecks } from '../../../domain/dataChecks/findWellFlags';
import { formatMeasuredValue, formatWellStatus } from '../../../domain/dataChecks/wellStatusText';
import { formatCount } from '../../../domain/formatNumber';
import { areNamesEqual, listDistinctNames } from '../../../domain/names';
import { listGeneRowSpans } from '../../../domain/plates/geneRowSpans';
import type { Layout } from '../../../domain/plates/well';
import { countWells, formatWellContent } from '../../../domain/plates/wellText';
import type { WellMeasurement } from '../../../domain/resultImport/joinWellMeasurements';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { CqColorScale } from '../../../ui/heatmap/CqColorScale';
import { PlateGrid } from '../../../ui/plate/PlateGrid';
import { WellLegend } from '../../../ui/plate/RoleLegend';
import type { PlateViewport } from '../../../ui/plate/usePlateViewport';
import { useTheme } from '../../../ui/theme/theme';
import { type Colors, SPACING } from '../../../ui/theme/tokens';
import type { WellKey } from '../well/WellSheet';
import { createCqAppearance, getStatusAppearances } from './cqAppearances';
import { GeneSwitch } from './GeneSwitch';

type CqHeatmapProps = {
  details: ImportDetails;
  width: number;
  maxHeight: number;
  plateViewport: PlateViewport;
  /** The gene that a multiplex plate shows. `null` selects the first. */
  geneName: string | null;
  onChangeGene: (geneName: string) => void;
  onOpenWell: (well: WellKey) => void;
};

const LEGEND_STATUSES = ['notDetected', 'absent', 'excluded'] as const;

function createHeatmap(
  { wells }: Layout,
  checks: ImportChecks,
  chosenGeneName: string | null,
  colors: Colors,
) {
  const isMultiplex = countWells(wells) < wells.length;
  const geneNames = isMultiplex ? listDistinctNames(wells.map((well) => well.geneName)) : [];
  const geneName = geneNames.find((name) => name === chosenGeneName) ?? geneNames[0];
  const measurements = checks.measurements.filter(
    ({ well }) => !geneName || areNamesEqual(well.geneName, geneName),
  );
  const flagged = new Set<WellMeasurement>(checks.openFlags.map((flag) => flag.measurement));
  const statuses = new Set(measurements.map(getWellStatus));
  return {
    geneNames,
    geneName,
    // A well that lacks the shown gene keeps a measurement of another gene.
    measurementsByPosition: new Map(
      [...checks.measurements, ...measurements].map((measurement) => [
        measurement.well.position,
        measurement,
      ]),
    ),
    appearances: new Map(
      measurements.map((measurement) => [
        measurement.well.position,
        { ...createCqAppearance(measurement, colors), isFlagged: flagged.has(measurement) },
      ]),
    ),
    legendItems: LEGEND_STATUSES.filter((status) => statuses.has(status)).map((status) => ({
      key: status,
      label: formatWellStatus(status),
      appearance: getStatusAppearances(colors)[status],
    })),
  };
}

export function CqHeatmap({
  details,
  width,
  maxHeight,
  plateViewport,
  geneName,
  onChangeGene,
  onOpenWell,
}: CqHeatmapProps) {
  const { layout, checks, samplesById } = details;
  const { colors } = useTheme();
  const { cqTerm } = useLocalValue('units');
  const showSnackbar = useSnackbar();
  const heatmap = useMemo(
    () => createHeatmap(layout, checks, geneName, colors),
    [layout, checks, geneName, colors],
  );
  const geneRowSpans = useMemo(() => listGeneRowSpans(layout.wells, layout.format), [layout]);

  function describeWell(position: string): string {
    const measurement = heatmap.measurementsByPosition.get(position);
    if (!measurement) {
      return formatWellContent(
        layout.wells.filter((well) => well.position === position),
        samplesById,
      );
    }
    const flagText = heatmap.appearances.get(position)?.isFlagged ? ', flagged' : '';
    return `${formatWellContent([measurement.well], samplesById)} · ${formatMeasuredValue(measurement)}${flagText}`;
  }

  function handlePressWell(position: string): void {
    const measurement = heatmap.measurementsByPosition.get(position);
    if (measurement) onOpenWell(measurement.well);
    else showSnackbar({ message: `${position}: ${describeWell(position)}` });
  }

  return (
    <View style={styles.heatmap}>
      {heatmap.geneName !== undefined && (
        <GeneSwitch
          geneNames={heatmap.geneNames}
          geneName={heatmap.geneName}
          onChange={onChangeGene}
        />
      )}
      <PlateGrid
        format={layout.format}
        width={width}
        maxHeight={maxHeight}
        plateViewport={plateViewport}
        appearances={heatmap.appearances}
        geneRowSpans={heatmap.geneName === undefined ? geneRowSpans : undefined}
        accessibilityLabel={`${cqTerm} heatmap of ${details.plateName}, ${formatCount(checks.openFlags.length, 'flag')}`}
        describeWell={describeWell}
        onPressWell={handlePressWell}
        legend={heatmap.legendItems.length > 0 && <WellLegend items={heatmap.legendItems} />}
        toolbarContent={<CqColorScale cqTerm={cqTerm} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
