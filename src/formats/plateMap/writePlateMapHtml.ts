import { subtractDecimals } from '../../domain/decimalArithmetic';
import { formatPipettedVolume, formatTrimmed } from '../../domain/formatNumber';
import type { QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import type { Layout } from '../../domain/plates/well';
import { listUsedRoles, ROLE_NAMES } from '../../domain/plates/wellRoles';
import { formatWellUsage, type PlateSamplesById } from '../../domain/plates/wellText';
import { calculateSum } from '../../domain/statistics/descriptive';
import { escapeMarkup } from '../escapeMarkup';
import { createMixTable, type KeyEntry, listKeyEntries } from './plateMapSections';
import { writePlateSvg, writeRoleSwatchSvg } from './writePlateSvg';

type PlateMap = {
  title: string;
  subtitle: string;
  layout: Layout;
  recipe: QpcrRecipe;
  samplesById: PlateSamplesById;
};

/** A4 portrait. */
export const PLATE_MAP_PAGE_SIZE = { widthPt: 595, heightPt: 842 };

// Lengths are percentages of the page width (vw), because print engines differ in their pixel size.
const CONTENT_WIDTH_VW = 90;
const TABLES_HEIGHT_VW = 39;
/** Reserves space for a low estimate of the line count, and prevents a second page. */
const TABLES_FRAME_HEIGHT_VW = 48;
const MAX_FONT_SIZE_VW = 1.55;
const FONT_SIZE_REDUCTION_FACTOR = 0.96;
const LINE_HEIGHT_EM = 1.5;
const GLYPH_WIDTH_EM = 0.62;
const COLUMN_GAP_EM = 1;
const KEY_COLUMN_WIDTH_EM = 13;
const GENE_CELL_WIDTH_PERCENT = 30;
/** The headings, the instruction and the table header. */
const FIXED_LINE_COUNT = 6;

const STYLES = `
@page { size: ${PLATE_MAP_PAGE_SIZE.widthPt}pt ${PLATE_MAP_PAGE_SIZE.heightPt}pt; margin: 0; }
* { margin: 0; box-sizing: border-box; }
body { padding: 4vw 5vw 0; font: ${MAX_FONT_SIZE_VW}vw/${LINE_HEIGHT_EM} Helvetica, Arial, sans-serif; color: #101A1A; }
h1 { font-size: 2.8vw; line-height: 1.3; }
h1, .subtitle { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
h2 { margin-top: 0.6em; font-size: 1.15em; }
.plate { display: block; width: 100%; height: 76vw; margin-top: 1vw; }
.legend { text-align: center; }
.legend svg { width: 1.2em; height: 1.2em; margin: 0 0.3em 0 1em; vertical-align: -0.25em; }
.frame { position: relative; height: ${TABLES_FRAME_HEIGHT_VW}vw; overflow: hidden; contain: strict; }
.tables { position: absolute; transform-origin: 0 0; overflow-wrap: anywhere; }
.key { column-width: ${KEY_COLUMN_WIDTH_EM}em; column-gap: ${COLUMN_GAP_EM}em; }
.key p { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0 0 0 0.6em; text-align: right; border-bottom: 0.03em solid #C4CFCE; }
td { white-space: nowrap; }
tr > :first-child { width: ${GENE_CELL_WIDTH_PERCENT}%; padding: 0; text-align: left; white-space: normal; }
td:first-child { font-style: italic; }`;

function estimateLineCount(texts: readonly string[], widthEm: number): number {
  return calculateSum(texts.map((text) => Math.ceil((text.length * GLYPH_WIDTH_EM) / widthEm)));
}

/** Returns the largest scale, up to 1, at which the key and the mixes fit below the plate. */
function fitTableScale(keyEntries: readonly KeyEntry[], mixRows: readonly string[][]): number {
  const keyTexts = keyEntries.map(({ term, text }) => `${term} ${text}`);
  const keyLineCount = estimateLineCount(keyTexts, KEY_COLUMN_WIDTH_EM);
  const geneTexts = mixRows.map(([geneText = '']) => geneText);
  for (let scale = 1; ; scale *= FONT_SIZE_REDUCTION_FACTOR) {
    const fontSizeVw = MAX_FONT_SIZE_VW * scale;
    const widthEm = CONTENT_WIDTH_VW / fontSizeVw;
    const keyColumnCount = Math.floor(widthEm / (KEY_COLUMN_WIDTH_EM + COLUMN_GAP_EM));
    const mixLineCount = estimateLineCount(geneTexts, (widthEm * GENE_CELL_WIDTH_PERCENT) / 100);
    const lineCount = FIXED_LINE_COUNT + Math.ceil(keyLineCount / keyColumnCount) + mixLineCount;
    if (lineCount * LINE_HEIGHT_EM * fontSizeVw <= TABLES_HEIGHT_VW) return scale;
  }
}

function writeTableRow(cells: readonly string[], tag: 'th' | 'td'): string {
  return `<tr>${cells.map((cell) => `<${tag}>${escapeMarkup(cell)}</${tag}>`).join('')}</tr>`;
}

function writeKeyEntry({ term, text }: KeyEntry): string {
  return `<p><b>${escapeMarkup(term)}</b> ${escapeMarkup(text)}</p>`;
}

function formatInstruction({ reactionVolumeUl, cdnaVolumeUl, lossFactor }: QpcrRecipe): string {
  const mixVolumeText = formatPipettedVolume(subtractDecimals(reactionVolumeUl, cdnaVolumeUl));
  return `Per well: ${mixVolumeText} µL mix + ${formatPipettedVolume(cdnaVolumeUl)} µL cDNA (water in NTC wells). Totals include ${formatTrimmed(lossFactor * 100)}% loss.`;
}

function writeTables({ layout, recipe, samplesById }: PlateMap): string {
  const keyEntries = listKeyEntries(layout.wells, samplesById);
  const { headers, rows } = createMixTable(recipe, layout.wells);
  // A transform shrinks the text, because Android's WebView enforces a minimum font size.
  const scale = fitTableScale(keyEntries, rows);
  return `<div class="tables" style="width: ${100 / scale}%; transform: scale(${scale})">
<h2>Samples</h2><div class="key">${keyEntries.map(writeKeyEntry).join('')}</div>
<h2>Master mixes (µL)</h2><p>${formatInstruction(recipe)}</p>
<table><thead>${writeTableRow(headers, 'th')}</thead>
<tbody>${rows.map((row) => writeTableRow(row, 'td')).join('')}</tbody></table></div>`;
}

/** Writes a page of `PLATE_MAP_PAGE_SIZE` with the plate, its samples and its master mixes. */
export function writePlateMapHtml(plateMap: PlateMap): string {
  const { title, subtitle, layout, samplesById } = plateMap;
  const legendItems = listUsedRoles(layout.wells).map(
    (role) => writeRoleSwatchSvg(role) + ROLE_NAMES[role],
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(title)}</title><style>${STYLES}</style></head><body>
<h1>${escapeMarkup(title)}</h1>
<p class="subtitle">${formatWellUsage(layout)} · ${escapeMarkup(subtitle)}</p>
${writePlateSvg(layout, samplesById)}<p class="legend">${legendItems.join('')}</p>
<div class="frame">${writeTables(plateMap)}</div></body></html>`;
}
