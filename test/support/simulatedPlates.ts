import { insertExperiment } from '../../src/data/commands/experiments';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { insertPlate } from '../../src/data/commands/plates';
import { createAutoLayout } from '../../src/domain/plates/autoLayout';
import { resolveGene } from '../../src/domain/plates/layoutGenes';
import { createDraftSamples } from '../../src/domain/plates/layoutSamples';
import { unwrapResult } from './testRepository';

export const STUDY_GENE_NAMES =
  'Il6 Tnf Il1b Nos2 Arg1 Mrc1 Ccl2 Cxcl10 Il10 Dusp1 Fkbp5 Gapdh Hprt'.split(' ');

/** Inserts an experiment with the samples `Control 1`, … and `LPS 1`, … */
export function insertSampledExperiment(
  transaction,
  replicateCount,
  name = 'LPS response in BMDM',
) {
  const experimentId = insertExperiment(transaction, { name }).id;
  const batch = insertBatch(transaction, { experimentId, name: 'Batch 1' });
  const samples = insertSamples(
    transaction,
    batch,
    createDraftSamples(['Control', 'LPS'], replicateCount),
  );
  return { experimentId, samples };
}

/** Inserts a plate with each sample and NTC in triplicate, followed by `extraWells`. */
export function insertFilledPlate(
  transaction,
  { experimentId, samples },
  { name = 'Plate 1', format = 96, geneNames = ['Il6', 'Tnf', 'Gapdh'], extraWells = [] } = {},
) {
  const [wells] = unwrapResult(
    createAutoLayout({
      format,
      samples: samples.map(({ id }, index) => ({
        id,
        biologicalReplicate: (index % (samples.length / 2)) + 1,
      })),
      genes: geneNames.map((geneName) => resolveGene(geneName, [])),
      technicalReplicateCount: 3,
      ntcCountPerGene: 3,
    }),
  );
  return insertPlate(transaction, { experimentId, name, format, wells: [...wells, ...extraWells] });
}
