import { expect, seedPreview, shareFile, tapButton, tapControl, test } from '../support/browser';
import { insertNamedAnalysis, openResult } from '../support/resultBrowser';

const QUESTIONS = ['twoGroups', 'severalGroups', 'time', 'mainEffect', 'interaction', 'paired'];
const METERS_PER_INCH = 0.0254;

test.use({ colorScheme: 'dark' });

function readPrintSize(png) {
  const pixelsPerMeter = png.readUInt32BE(png.indexOf('pHYs') + 4);
  return {
    widthMm: Math.round((1000 * png.readUInt32BE(16)) / pixelsPerMeter),
    resolutionDpi: pixelsPerMeter * METERS_PER_INCH,
  };
}

/** Decodes `png` in the browser and returns the fraction of its pixels that are opaque white. */
function measureWhiteFraction(page, png) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const pixels = new Uint32Array(
      context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer,
    );
    return pixels.reduce((count, pixel) => count + Number(pixel === 0xffffffff), 0) / pixels.length;
  }, png.toString('base64'));
}

test('each question exports a PNG and an SVG on white from the dark theme', async ({ page }) => {
  await seedPreview(page, (transaction) => {
    for (const question of QUESTIONS)
      insertNamedAnalysis(transaction, { planName: question, question });
  });

  for (const question of QUESTIONS) {
    await openResult(page, question);
    await tapButton(page, 'Export');
    const png = await shareFile(page, 'Share PNG');
    await tapControl(page, 'radio', /^SVG figure/);
    await tapControl(page, 'radio', '88 mm');
    const svg = await shareFile(page, 'Share SVG');

    const whiteFraction = await measureWhiteFraction(page, png);
    expect(readPrintSize(png).widthMm).toBe(180);
    expect(readPrintSize(png).resolutionDpi).toBeGreaterThanOrEqual(300);
    expect(whiteFraction).toBeGreaterThan(0.7);
    expect(whiteFraction).toBeLessThan(0.99);
    expect(svg.toString()).toMatch(/width="88mm".*>Il6<.*simulated data/s);
  }
});
