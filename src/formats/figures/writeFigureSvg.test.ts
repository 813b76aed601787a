import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createChartInput } from '../../../test/support/chartInput';
import { layoutFigure } from '../../domain/charts/layoutFigure';
import { writeFigureSvg } from './writeFigureSvg';

function writeSvgText(simulation, columnWidth = 'double') {
  const [page] = layoutFigure(createChartInput(simulation), { columnWidth, hasLegend: true });
  return Buffer.from(writeFigureSvg(page)).toString();
}

function parseSvg(text) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', htmlEntities: true };
  return new XMLParser(options).parse(text).svg;
}

test.each([
  ['single', '88mm'],
  ['double', '180mm'],
])('a %s-column figure is %s wide on white', (columnWidth, expectedWidth) => {
  const svg = parseSvg(writeSvgText({}, columnWidth));

  expect(svg).toMatchObject({ width: expectedWidth, rect: { fill: '#FFFFFF' } });
});

test('a name with markup stays editable text', () => {
  const text = writeSvgText({ targetGeneNames: ['Il6'], groupNames: ['Control', '<b>&"x"'] });

  const labels = parseSvg(text).g.flatMap((group) => group.text);
  expect(XMLValidator.validate(text)).toBe(true);
  expect(labels.map((label) => label['#text'])).toContain('<b>&"x"');
});

test('drops characters that XML forbids', () => {
  const text = writeSvgText({ groupNames: ['Control', 'L\u0000P\ud800S'] });

  expect(text).toContain('>LPS</text>');
});
