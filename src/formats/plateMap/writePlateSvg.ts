import { groupBy } from '../../domain/collections';
import { createLayoutAppearances, getRoleAppearance } from '../../domain/plates/layoutAppearances';
import {
  getRowLabel,
  getWellCoordinates,
  listPositions,
  PLATE_DIMENSIONS,
  type PlateFormat,
} from '../../domain/plates/positions';
import { type Layout, sortWells, type Well, type WellRole } from '../../domain/plates/well';
import {
  createMarkPath,
  createShapePath,
  getLabelFontSize,
  WELL_PITCH,
  type WellAppearance,
} from '../../domain/plates/wellPaths';
import { listAdjacentRanges, type PlateSamplesById } from '../../domain/plates/wellText';
import { escapeMarkup } from '../escapeMarkup';

/** Rows are further apart than columns, to reserve space for the gene names above the wells. */
const ROW_PITCH = 126;
const GENE_BAND_HEIGHT = ROW_PITCH - WELL_PITCH;
const AXIS_SIZE = 50;
const WELL_CENTER = WELL_PITCH / 2;
const TEXT_COLOR = '#101A1A';
const GENE_FONT_SIZES = { 96: 21, 384: 27 };
/** An upper estimate of the mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH_EM = 0.62;

function writeText(
  text: string,
  x: number,
  y: number,
  fontSize: number,
  color = TEXT_COLOR,
): string {
  return `<text x="${x}" y="${y}" dy="0.36em" font-size="${fontSize}" fill="${color}" text-anchor="middle">${escapeMarkup(text)}</text>`;
}

/** Draws one well at the position of A01. */
function writeWell({
  shape,
  fill,
  stroke,
  isDashed,
  isStruckThrough,
  label,
  labelColor,
}: WellAppearance): string {
  const pathData =
    createShapePath(shape, 'A01') + createMarkPath('strikeThrough', isStruckThrough ? ['A01'] : []);
  const path = `<path d="${pathData}" fill="${fill}" stroke="${stroke}" stroke-width="3" stroke-dasharray="${isDashed ? '11 8' : 'none'}"/>`;
  return label
    ? path + writeText(label, WELL_CENTER, WELL_CENTER, getLabelFontSize(label), labelColor)
    : path;
}

function getWellOrigin(position: string): { x: number; y: number } {
  const { rowIndex, columnIndex } = getWellCoordinates(position);
  return { x: columnIndex * WELL_PITCH, y: rowIndex * ROW_PITCH + GENE_BAND_HEIGHT };
}

function writeAxes(format: PlateFormat): string[] {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  const columnLabels = Array.from({ length: columnCount }, (_, index) =>
    writeText(String(index + 1), index * WELL_PITCH + WELL_CENTER, -AXIS_SIZE / 2, 32),
  );
  const rowLabels = Array.from({ length: rowCount }, (_, index) =>
    writeText(getRowLabel(index), -AXIS_SIZE / 2, (index + 1) * ROW_PITCH - WELL_CENTER, 32),
  );
  return [...columnLabels, ...rowLabels];
}

/** Names the genes above each run of adjacent wells that share them. */
function writeGeneLabels({ format, wells }: Layout): string[] {
  const wellsByPosition = groupBy(sortWells(wells), (well) => well.position);
  const formatGenes = (entries: Well[] = []) => entries.map((well) => well.geneName).join(' + ');
  const positionsByLabel = groupBy(wellsByPosition.keys(), (position) =>
    formatGenes(wellsByPosition.get(position)),
  );
  return [...positionsByLabel].flatMap(([label, positions]) =>
    listAdjacentRanges(positions).map(({ start, end }) => {
      const { x, y } = getWellOrigin(start);
      const width = getWellOrigin(end).x - x + WELL_PITCH - 16;
      const fontSize = Math.min(GENE_FONT_SIZES[format], width / (label.length * GLYPH_WIDTH_EM));
      const line = `<path d="M${x + 8} ${y + 10}v-8h${width}v8" fill="none" stroke="#7C8989" stroke-width="1.5"/>`;
      return `${line}<text x="${x + 10}" y="${y - 4}" font-size="${fontSize}" font-style="italic">${escapeMarkup(label)}</text>`;
    }),
  );
}

export function writeRoleSwatchSvg(role: WellRole): string {
  return `<svg viewBox="0 0 ${WELL_PITCH} ${WELL_PITCH}">${writeWell(getRoleAppearance(role, 'light'))}</svg>`;
}

export function writePlateSvg(layout: Layout, samplesById: PlateSamplesById): string {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[layout.format];
  const appearances = createLayoutAppearances(layout.wells, { scheme: 'light', samplesById });
  const wellElements = listPositions(layout.format).map((position) => {
    const { x, y } = getWellOrigin(position);
    const appearance = appearances.get(position) ?? getRoleAppearance('empty', 'light');
    return `<g transform="translate(${x} ${y})">${writeWell(appearance)}</g>`;
  });
  const viewBox = [
    -AXIS_SIZE,
    -AXIS_SIZE,
    columnCount * WELL_PITCH + AXIS_SIZE,
    rowCount * ROW_PITCH + AXIS_SIZE,
  ];
  const elements = [...writeAxes(layout.format), ...wellElements, ...writeGeneLabels(layout)];
  return `<svg class="plate" viewBox="${viewBox.join(' ')}" font-weight="600">${elements.join('')}</svg>`;
}
