import {
  formatAdjustmentName,
  formatQuestionName,
  formatTestName,
} from '../../domain/analysis/analysisText';
import { createMethodsText } from '../../domain/analysis/methodsText';
import { getEfficiencyPercent } from '../../domain/analysis/planGenes';
import type { ResultContent } from '../../domain/analysis/resultContent';
import { getAdjustment, getTestMethod } from '../../domain/analysis/testMethod';
import { getElement } from '../../domain/collections';
import { listThresholdTexts } from '../../domain/dataChecks/thresholdText';
import type { CqTerm } from '../../domain/units';
import { createTable, type Table } from './table';

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function createPlanSection(content: ResultContent): Table {
  const { settings } = content;
  return [
    ['Setting', 'Value'],
    ['Experiment', content.experimentName],
    ['Simulated data', formatBoolean(content.isSimulated)],
    ['Plan', content.planName],
    ['Question', formatQuestionName(settings.question)],
    ...content.factors.map(({ name, levelNames, controlLevelIndex }) => [
      `Control (${name})`,
      getElement(levelNames, controlLevelIndex),
    ]),
    ...settings.sampleFilters.map(({ variable, levelName }) => [
      `Restricted to (${variable.name})`,
      levelName,
    ]),
    ...settings.pooledVariables.map(({ name }) => ['Pooled across', name]),
    ['Matched by source', formatBoolean(settings.isMatchedBySource)],
    ['Planned test', formatTestName(getTestMethod(settings))],
    ['Adjustment of comparisons', formatAdjustmentName(getAdjustment(settings))],
    ['Efficiency correction', formatBoolean(settings.isEfficiencyCorrected)],
    ['Runs stated to be comparable', formatBoolean(settings.hasComparableRuns)],
  ];
}

function createGeneSection({ settings }: ResultContent): Table {
  const createRow = (geneName: string, role: string) => [
    geneName,
    role,
    getEfficiencyPercent(settings.efficiencies, geneName),
  ];
  return [
    ['Gene', 'Role', 'Efficiency used (%)'],
    ...settings.targetGeneNames.map((geneName) => createRow(geneName, 'Target')),
    ...settings.referenceGeneNames.map((geneName) => createRow(geneName, 'Reference')),
  ];
}

function createRunSection({ runs }: ResultContent): Table {
  return [
    ['Plate', 'File', 'Run date'],
    ...runs.map(({ plateName, fileName, runDate }) => [plateName, fileName, runDate]),
  ];
}

function createCalibrationSection(
  { calibrations, runs, samples }: ResultContent,
  cqTerm: CqTerm,
): Table {
  if (calibrations.length === 0) return [];
  const getSampleName = (sampleIndex: number) => getElement(samples, sampleIndex).name;
  return createTable(
    [
      ['Calibrated gene', (row) => row.geneName],
      ['Plate', (row) => getElement(runs, row.runIndex).plateName],
      ['Calibrators', (row) => row.calibratorSampleIndexes.map(getSampleName).join(', ')],
      [`Calibrator mean ${cqTerm}`, (row) => row.calibratorMeanCq],
      ['Cycles subtracted', (row) => row.offsetCycles],
    ],
    calibrations,
  );
}

function createThresholdSection({ thresholds }: ResultContent, cqTerm: CqTerm): Table {
  return [
    ['Data check', 'Threshold', 'Unit'],
    ...listThresholdTexts(cqTerm).map(({ name, label, unit }) => [label, thresholds[name], unit]),
  ];
}

export function createSettingsTable(content: ResultContent, cqTerm: CqTerm): Table {
  const sections = [
    createPlanSection(content),
    createGeneSection(content),
    createRunSection(content),
    createCalibrationSection(content, cqTerm),
    createThresholdSection(content, cqTerm),
    [['Methods'], [createMethodsText(content, cqTerm)]],
  ];
  return sections.filter((rows) => rows.length > 0).flatMap((rows) => [...rows, []]);
}
