// Each step starts on the screen on which the previous step of an experiment ends.
import { chooseFile, expect, fillField, getVisibleText, tapButton, tapControl } from './browser';
import { createConcentrationTable } from './rnaBatches';
import { writeSimulatedWorkbook } from './simulatedExports';

export const VOLUME_FIELDS = { 'Elution volume': '50', 'Usable volume': '45' };

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
}

export async function expectHeading(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function createExperiment(page, name) {
  await tapButton(page, 'New experiment');
  await fillField(page, 'Name', name);
  await tapButton(page, 'Create experiment');
}

export async function addToExperiment(page, actionLabel) {
  await tapButton(page, 'Add to experiment');
  await tapButton(page.getByRole('dialog'), actionLabel);
}

/** Creates a batch from the experiment's home, and fills in the form for many samples. */
export async function fillBatchForm(page, textsByLabel) {
  await addToExperiment(page, 'New batch');
  await tapButton(page, 'Create batch');
  await tapButton(page, 'Add many samples');
  await fillFields(page, { ...textsByLabel, ...VOLUME_FIELDS });
}

export async function pasteConcentrations(page, sampleNames) {
  const rows = sampleNames.map((name, index) => [name, 180 + 11.5 * index, 2.04, 2.1]);
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    createConcentrationTable(rows),
  );
  await tapButton(page, 'Add measurements');
  await tapButton(page, /^Import or paste/);
  await tapButton(page, 'Paste a table');
  await tapButton(page, `Import ${sampleNames.length} samples`);
}

export async function confirmProduct(page, sampleCount) {
  await tapButton(page, 'Confirm product');
  await fillField(page, 'Dilution', '10');
  await tapButton(page, `Add ${sampleCount} samples to stock`);
}

export async function enterGenes(page, geneNames) {
  await tapButton(page, 'Add genes');
  await fillField(page, 'Genes, separated by commas', geneNames.join(', '));
  await tapButton(page, 'Done');
}

/** `stepNames` are the genes of the plate, then its samples and controls. */
export async function completePipettingGuide(page, stepNames) {
  for (const name of stepNames.slice(1)) await tapButton(page, `Next: ${name}`);
  await tapButton(page, 'Finish');
  await tapButton(page, 'Mark as plated');
}

export async function importWells(page, fileName, wells) {
  await chooseFile(page, 'Choose a file', { name: fileName, bytes: writeSimulatedWorkbook(wells) });
  await tapButton(page, `Import ${wells.length} wells`);
  await expect(getVisibleText(page, `${wells.length} wells imported`)).toBeVisible();
}

/** Adds a factor to the design table, and takes its levels from the sample names. */
export async function addFactorFromNames(page, factorName, levelsPattern) {
  await tapButton(page, 'New factor');
  await fillField(page, 'Name', factorName);
  await tapButton(page, 'Add factor');
  await tapButton(page, `Set ${factorName} for all samples`);
  await tapControl(page, 'radio', levelsPattern);
}

export async function expectChart(page, descriptionPattern) {
  await expect(page.getByRole('img', { name: descriptionPattern }).first()).toBeVisible();
}
