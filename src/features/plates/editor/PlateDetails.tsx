import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { PlateDetail } from '../../../data/queries/plates';
import { groupBy } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatNumber';
import { isWellIncomplete } from '../../../domain/plates/layoutChanges';
import type { Well } from '../../../domain/plates/well';
import { countWells, formatPositionRanges } from '../../../domain/plates/wellText';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { Banner } from '../../../ui/feedback/Banner';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { CdnaDemandRow } from '../../common/CdnaDemandRow';
import { usePlatingAction } from '../../common/usePlatingAction';
import { SampleKey } from './SampleKey';
import { usePlateLinks } from './usePlateLinks';
import type { ColorMode, WellColoring } from './useWellColoring';

type PlateDetailsProps = {
  detail: PlateDetail;
  coloring: WellColoring;
  width: number;
  hasDemandRow: boolean;
  onChangeColorMode: (mode: ColorMode) => void;
};

const COLOR_MODE_OPTIONS = [
  { value: 'role', label: 'Role' },
  { value: 'gene', label: 'Gene' },
  { value: 'sample', label: 'Sample' },
] as const;

function LayoutBanner({ detail }: { detail: PlateDetail }) {
  const { cqTerm } = useLocalValue('units');
  const { wells } = detail.layout;
  const incompleteWells = wells.filter(isWellIncomplete);
  const hint = 'Tap or drag over wells, or tap a row or column label, to assign them.';
  if (wells.length > 0 && incompleteWells.length === 0) return null;
  const summary =
    wells.length === 0
      ? 'This plate is empty'
      : `A sample or gene is missing in ${formatCount(countWells(incompleteWells), 'well')}`;
  if (detail.activeImport) {
    return (
      <Banner
        tone="warning"
        title={`${cqTerm} values are kept and wait for names`}
        message={`${summary}. ${hint}`}
      />
    );
  }
  if (wells.length === 0) return <Banner tone="neutral" title={summary} message={hint} />;
  return (
    <Banner
      tone="warning"
      title={summary}
      message={formatPositionRanges(incompleteWells.map((well) => well.position))}
    />
  );
}

function SkipNotes({ wells }: { wells: readonly Well[] }) {
  const wellsByNote = groupBy(wells, (well) => well.skipNote);
  wellsByNote.delete(null);
  if (wellsByNote.size === 0) return null;
  return (
    <>
      <SectionHeader title="Skipped wells" />
      <ListSection>
        {[...wellsByNote].map(([note, noteWells]) => (
          <ListRow
            key={note}
            title={formatPositionRanges(noteWells.map((well) => well.position))}
            subtitle={note}
          />
        ))}
      </ListSection>
    </>
  );
}

/** Everything below the plate: its key, its stock and the links to its mixes and results. */
export function PlateDetails({
  detail,
  coloring,
  width,
  hasDemandRow,
  onChangeColorMode,
}: PlateDetailsProps) {
  const { plate, layout, recipe, activeImport, choices } = detail;
  const links = usePlateLinks(detail);
  const { isPlated, platingAction } = usePlatingAction(plate);
  const colorModeControl = (
    <SegmentedControl
      accessibilityLabel="Colour by"
      options={COLOR_MODE_OPTIONS}
      value={coloring?.mode ?? 'role'}
      onChange={onChangeColorMode}
    />
  );
  return (
    <View style={styles.details}>
      <LayoutBanner detail={detail} />
      <ListSection>
        <ListRow title="Colour by" trailing={colorModeControl} />
        {hasDemandRow && <CdnaDemandRow experimentId={plate.experimentId} />}
      </ListSection>
      <SampleKey
        wells={layout.wells}
        samplesById={choices.samplesById}
        coloring={coloring}
        width={width}
      />
      <SkipNotes wells={layout.wells} />
      <ListSection>
        <ListRow title="Recipe and mixes" value={recipe.name} onPress={links.mixes.onPress} />
        <SwitchRow
          title="Plated"
          subtitle="Takes its cDNA from stock"
          value={isPlated}
          onChange={platingAction.onPress}
        />
        <ListRow
          title={links.results.label}
          value={activeImport?.name}
          onPress={links.results.onPress}
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SIZE.screenMargin, paddingVertical: SPACING.md },
});
