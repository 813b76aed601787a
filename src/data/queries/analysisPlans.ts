import { createWellIndex } from '../../domain/analysis/wellIndex';
import { listStandardCurves } from '../../domain/analysis/standardCurves';
import { DEFAULT_CHART_OPTIONS } from '../../domain/charts/chartOptions';
import { areNamesEqual, getNameKey } from '../../domain/names';
import type { RecordReader } from '../storage/recordReader';
import { getExperimentData } from './analysisInput';
import { listPlans, listVisibleItems } from './catalog';
import { getChartOptions } from './chartOptions';
import { getExperiment } from './experiments';

export type PlanEditorData = NonNullable<ReturnType<typeof getPlanEditorData>>;
export type StandardCurvesData = NonNullable<ReturnType<typeof getStandardCurvesData>>;

/** `planId` is `null` for a new plan. */
export function getPlanEditorData(
  reader: RecordReader,
  experimentId: string,
  planId: string | null,
) {
  const experiment = getExperiment(reader, experimentId);
  const plans = listPlans(reader, experimentId);
  const plan = plans.find(({ id }) => id === planId) ?? null;
  if (!experiment || (planId !== null && !plan)) return null;
  return {
    experiment,
    plan,
    otherPlanNames: plans.filter(({ id }) => id !== planId).map(({ name }) => name),
    errorBarType: (plan ? getChartOptions(reader, plan.id) : DEFAULT_CHART_OPTIONS).errorBarType,
    primers: listVisibleItems(reader, 'primerTemplate'),
    experimentData: getExperimentData(reader, experimentId),
  };
}

export function getStandardCurvesData(reader: RecordReader, experimentId: string) {
  const experiment = getExperiment(reader, experimentId);
  if (!experiment) return null;
  const { runs } = getExperimentData(reader, experimentId);
  const wellIndex = createWellIndex(runs, []);
  const primers = listVisibleItems(reader, 'primerTemplate');
  const curves = listStandardCurves(runs).map((curve) => ({
    ...curve,
    isReference: wellIndex.get(getNameKey(curve.geneName))?.hasReferenceWells ?? false,
    primerEfficiencyPercent:
      primers.find(({ name }) => areNamesEqual(name, curve.geneName))?.efficiencyPercent ?? null,
  }));
  return { experiment, curves };
}
