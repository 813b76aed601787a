import { expect, getVisibleText, loadRecords, test } from '../support/browser';
import { openExampleStorage } from '../support/exampleStorage';

/** For each library, a string that occurs only in its source. */
const LIBRARY_MARKERS = {
  SheetJS: 'Unsupported ZIP file',
  jstat: 'gammaln',
  '@noble/curves': 'invalid ristretto255',
  '@noble/ciphers': 'arx: counter overflow',
  'big.js': '[big.js] ',
};

/** The outermost function around `marker` is the factory of its Metro module. */
function isModuleEvaluated({ source, functions }, marker) {
  const markerOffset = source.indexOf(marker);
  expect(markerOffset, `Offset of "${marker}" in the bundle`).toBeGreaterThan(0);
  const [, factoryRange] = functions
    .map(({ ranges }) => ranges[0])
    .filter(({ startOffset, endOffset }) => startOffset < markerOffset && markerOffset < endOffset);
  return factoryRange.count > 0;
}

test('start-up evaluates neither SheetJS nor statistics nor cryptography', async ({ page }) => {
  await loadRecords(page, await openExampleStorage());
  await page.coverage.startJSCoverage();

  await page.reload();
  await expect(getVisibleText(page, 'Next steps')).toBeVisible();

  const scripts = await page.coverage.stopJSCoverage();
  const bundle = scripts.find(({ source }) => source.includes(LIBRARY_MARKERS.SheetJS));
  const evaluatedNames = Object.keys(LIBRARY_MARKERS).filter((name) =>
    isModuleEvaluated(bundle, LIBRARY_MARKERS[name]),
  );
  // The overview needs big.js, which shows that the method detects an evaluated library.
  expect(evaluatedNames).toEqual(['big.js']);
});
