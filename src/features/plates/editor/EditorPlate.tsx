import Move from 'lucide-react-native/icons/move';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import { memo, useMemo, useState } from 'react';
import type { PlateDetail } from '../../../data/queries/plates';
import { listGeneRowSpans } from '../../../domain/plates/geneRowSpans';
import { createLayoutAppearances } from '../../../domain/plates/layoutAppearances';
import { formatWellContent, formatWellUsage } from '../../../domain/plates/wellText';
import { GeneSymbol } from '../../../ui/content/Text';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { PlateGrid } from '../../../ui/plate/PlateGrid';
import { RoleLegend, WellLegend } from '../../../ui/plate/RoleLegend';
import { useTheme } from '../../../ui/theme/theme';
import { CdnaDemandLink } from '../../common/CdnaDemandRow';
import type { WellColoring } from './useWellColoring';

type EditorPlateProps = {
  detail: PlateDetail;
  positions: ReadonlySet<string>;
  coloring: WellColoring;
  width: number;
  maxHeight: number;
  onSelectWells: (positions: string[]) => void;
  onResizeSelection: (positions: string[]) => void;
};

const DRAG_MODE_OPTIONS = [
  { value: false, label: 'Select', icon: SquareDashedMousePointer },
  { value: true, label: 'Pan', icon: Move },
];
const PLAIN_DRAG_MODE_OPTIONS = DRAG_MODE_OPTIONS.map(({ value, label }) => ({ value, label }));
const MIN_WIDTH_FOR_ICONS = 375;

function EditorLegend({ detail, coloring }: EditorPlateProps) {
  if (coloring?.mode !== 'gene')
    return <RoleLegend wells={detail.layout.wells} isShapeOnly={coloring !== null} />;
  const items = [...coloring.colorsByKey].map(([geneName, { fill, stroke }]) => ({
    key: geneName,
    label: <GeneSymbol>{geneName}</GeneSymbol>,
    appearance: { shape: 'circle', fill, stroke } as const,
  }));
  return <WellLegend items={items} />;
}

export const EditorPlate = memo(function EditorPlate(props: EditorPlateProps) {
  const { detail, positions, coloring, width, maxHeight } = props;
  const { format, wells } = detail.layout;
  const { samplesById } = detail.choices;
  const { scheme } = useTheme();
  const { isWide, isTablet } = usePane();
  const [isPanMode, setIsPanMode] = useState(false);
  const getColors = coloring?.getColors;
  const appearances = useMemo(
    () =>
      createLayoutAppearances(wells, {
        scheme,
        samplesById,
        getColors,
        activePositions: positions,
      }),
    [wells, scheme, samplesById, getColors, positions],
  );
  const geneRowSpans = useMemo(() => listGeneRowSpans(wells, format), [wells, format]);
  const describeWell = (position: string) =>
    formatWellContent(
      wells.filter((well) => well.position === position),
      samplesById,
    );

  const legend = (
    <Row justify="space-between">
      <EditorLegend {...props} />
      {isWide && isTablet && <CdnaDemandLink experimentId={detail.experiment.id} />}
    </Row>
  );
  const hasIcons = isWide || width >= MIN_WIDTH_FOR_ICONS;
  const dragModeControl = (
    <SegmentedControl
      accessibilityLabel="Dragging"
      options={hasIcons ? DRAG_MODE_OPTIONS : PLAIN_DRAG_MODE_OPTIONS}
      isVertical={isWide}
      value={isPanMode}
      onChange={setIsPanMode}
      style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
    />
  );
  return (
    <PlateGrid
      format={format}
      width={width}
      maxHeight={maxHeight}
      appearances={appearances}
      geneRowSpans={geneRowSpans}
      selectedPositions={positions}
      isPanMode={isPanMode}
      accessibilityLabel={`Plate layout, ${formatWellUsage(detail.layout)}`}
      describeWell={describeWell}
      legend={legend}
      toolbarContent={dragModeControl}
      isToolbarVertical={isWide}
      onSelectWells={props.onSelectWells}
      onResizeSelection={props.onResizeSelection}
    />
  );
});
