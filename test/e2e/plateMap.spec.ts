import { expect, test } from '@playwright/test';
import { getPlateDetail } from '../../src/data/queries/plates';
import { createWell } from '../../src/domain/plates/well';
import { writePlateMapHtml } from '../../src/formats/plateMap/writePlateMapHtml';
import {
  insertFilledPlate,
  insertSampledExperiment,
  STUDY_GENE_NAMES,
} from '../support/simulatedPlates';
import { openTestRepository, readQuery, seedRecords } from '../support/testRepository';

const STANDARD_WELLS = [1000, 100, 10].map((quantity, index) =>
  createWell(`H0${index + 1}`, { geneName: 'Il6', role: 'standard', quantity }),
);
const PLATES = [
  { format: 96, replicateCount: 4, extraWells: STANDARD_WELLS },
  { format: 384, replicateCount: 4, geneNames: STUDY_GENE_NAMES },
];

for (const { replicateCount, ...options } of PLATES) {
  test(`prints the map of a ${options.format}-well plate on one page`, async ({ page }) => {
    const { repository } = await openTestRepository();
    const { id } = await seedRecords(repository, (transaction) =>
      insertFilledPlate(transaction, insertSampledExperiment(transaction, replicateCount), options),
    );
    const { layout, recipe, choices } = await readQuery(repository, getPlateDetail, id);
    const titles = { title: 'Plate 1', subtitle: 'Simulated data' };
    await page.setContent(
      writePlateMapHtml({ ...titles, layout, recipe, samplesById: choices.samplesById }),
    );

    const pdf = await page.pdf({
      preferCSSPageSize: true,
      path: test.info().outputPath('map.pdf'),
    });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
