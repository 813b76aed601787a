import { analyseExperiment } from '../../src/domain/analysis/analyseExperiment';
import { createDefaultPlanSettings } from '../../src/domain/analysis/planDefaults';
import { applyQuestion } from '../../src/domain/analysis/planFactors';
import { listPlanProblems } from '../../src/domain/analysis/planProblems';
import { createWellIndex } from '../../src/domain/analysis/wellIndex';
import { groupBy } from '../../src/domain/collections';
import { getPositionAtIndex } from '../../src/domain/plates/positions';

function createSample({ sample, group, timeHours, factors = {}, source }) {
  return {
    id: sample,
    name: sample,
    groupName: group ?? '',
    timeHours: timeHours ?? null,
    factors: Object.entries(factors).map(([factorName, levelName]) => ({ factorName, levelName })),
    biologicalSourceId: source ?? '',
  };
}

function createWellMeasurement(row, rowIndex) {
  return {
    well: {
      position: row.position ?? getPositionAtIndex(rowIndex, 384),
      geneName: row.gene,
      role: row.role ?? 'target',
      sampleId: row.sample ?? null,
      biologicalReplicate: 1,
      technicalReplicate: row.technicalReplicate ?? 1,
      quantity: row.quantity ?? null,
      skipNote: null,
    },
    rowIndex: row.isAbsent ? null : rowIndex,
    cq: row.cq,
    exclusionReason: row.exclusionReason ?? null,
  };
}

/**
 * Builds analysis input from one row per well: `{ sample, gene, cq }` and optionally `plate`,
 * `position`, `role`, `group`, `timeHours`, `factors`, `source`, `quantity`, `exclusionReason` and
 * `isAbsent`. Sample and plate names serve as ids. Runs are in the order of their first row.
 */
export function createExperimentData(rows) {
  const rowsBySample = groupBy(
    rows.filter((row) => row.sample),
    (row) => row.sample,
  );
  return {
    groupOrder: [],
    samples: [...rowsBySample.values()].map(([row]) => createSample(row)),
    runs: [...groupBy(rows, (row) => row.plate ?? 'Plate 1')].map(([plateName, plateRows]) => ({
      run: {
        importId: `${plateName} import`,
        plateId: plateName,
        plateName,
        fileName: `${plateName} (simulated).xlsx`,
        runDate: '2027-01-08',
      },
      wellMeasurements: plateRows.map(createWellMeasurement),
    })),
  };
}

/** Returns the prefilled settings with `overrides`. A `question` also sets the factors. */
export function createPlanSettings(data, overrides = {}) {
  const defaults = createDefaultPlanSettings(data, []);
  return {
    ...applyQuestion(defaults, data, overrides.question ?? defaults.question),
    ...overrides,
  };
}

/** Analyses `rows` as the app does. Throws if the plan is incomplete. */
export function analyseRows(rows, settingsOverrides = {}) {
  const data = createExperimentData(rows);
  const settings = createPlanSettings(data, settingsOverrides);
  const problems = listPlanProblems(
    data,
    createWellIndex(data.runs, settings.leftOutPlateIds),
    settings,
  );
  if (problems.length > 0) throw new Error(`Incomplete plan: ${JSON.stringify(problems)}`);
  return analyseExperiment(data, settings);
}

/**
 * Returns one Il6 and one Gapdh well for each of `deltaCqValues`; `null` is an undetected Il6.
 * Samples are named `Control 1` or, with a time, `Control 2 h 1`. `fields` go into every row.
 */
export function createGroupRows(group, deltaCqValues, { sources = [], ...fields } = {}) {
  const referenceCq = 20;
  const namePrefix = fields.timeHours === undefined ? group : `${group} ${fields.timeHours} h`;
  return deltaCqValues.flatMap((deltaCq, index) => {
    const sample = {
      sample: `${namePrefix} ${index + 1}`,
      group,
      source: sources[index],
      ...fields,
    };
    return [
      { ...sample, gene: 'Il6', cq: deltaCq === null ? null : referenceCq + deltaCq },
      { ...sample, gene: 'Gapdh', role: 'reference', cq: referenceCq },
    ];
  });
}

/** Returns a ten-fold dilution series in duplicate whose fitted efficiency is `efficiencyPercent`. */
export function createStandardRows(gene, efficiencyPercent) {
  return [1, 10, 100, 1_000, 10_000].flatMap((quantity) => {
    const cq = 32 - Math.log(quantity) / Math.log(1 + efficiencyPercent / 100);
    return [cq - 0.1, cq + 0.1].map((wellCq) => ({
      plate: 'Standards',
      gene,
      role: 'standard',
      quantity,
      cq: wellCq,
    }));
  });
}
