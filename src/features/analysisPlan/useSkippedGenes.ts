import { useEffect, useEffectEvent, useState } from 'react';
import { type Analysis, analyseExperimentByGene } from '../../domain/analysis/analyseExperiment';
import type { ExperimentData } from '../../domain/analysis/experimentData';
import type { SkipReason } from '../../domain/analysis/geneTest';
import type { PlanSettings } from '../../domain/analysis/planSettings';

type SkippedGene = { geneName: string; reason: SkipReason };

/** Dry-runs a complete plan, one gene per task, and returns the genes that would get no test. */
export function useSkippedGenes(
  experimentData: ExperimentData,
  settings: PlanSettings,
): SkippedGene[] {
  const [skippedGenes, setSkippedGenes] = useState<SkippedGene[]>([]);

  const handleAnalysis = useEffectEvent(({ genes }: Analysis) => {
    const latestGenes = genes.flatMap(({ geneName, test }) =>
      test.status === 'skipped' ? [{ geneName, reason: test.reason }] : [],
    );
    if (latestGenes.length > 0 || skippedGenes.length > 0) setSkippedGenes(latestGenes);
  });

  useEffect(() => {
    const steps = analyseExperimentByGene(experimentData, {
      ...settings,
      postHocTest: 'none',
      isEfficiencyCorrected: false,
    });
    let timer = setTimeout(runStep, 0);
    function runStep() {
      const step = steps.next();
      if (step.done) handleAnalysis(step.value);
      else timer = setTimeout(runStep, 0);
    }
    return () => clearTimeout(timer);
  }, [experimentData, settings]);

  return skippedGenes;
}
