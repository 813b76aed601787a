import { useState } from 'react';
import type { StorageError } from '../../data/storage/storageError';
import type { AnalysisProgress } from '../../domain/analysis/analyseExperiment';
import { listLevelNames } from '../../domain/analysis/designVariables';
import type { PlanProblem } from '../../domain/analysis/planProblems';
import { getElement } from '../../domain/collections';
import { formatCount } from '../../domain/formatNumber';
import { GeneSymbol } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { type OpenItem, ValidationSummaryBar } from '../../ui/feedback/ValidationSummaryBar';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { AnalysisProgressBar } from '../common/AnalysisProgressBar';
import { useStackNavigation } from '../common/routes';
import { SaveErrorBanner } from '../common/SaveButton';
import { getProblemField } from './fieldKeys';
import { usePlanFormContext } from './usePlanForm';

type PlanFooterProps = {
  saveError: StorageError | null;
  onRun: (onProgress: (progress: AnalysisProgress) => void) => Promise<void>;
};

function MissingInputs() {
  const navigation = useStackNavigation();
  const { data, design, settings, problems, setActiveFieldKey } = usePlanFormContext();

  function isMissingFromDesign(problem: PlanProblem): boolean {
    if (problem.code !== 'invalidLevels') return problem.code === 'noMatchedSources';
    return (
      listLevelNames(design, getElement(settings.factors, problem.factorIndex).variable).length < 2
    );
  }

  function createJumpLink(problem: PlanProblem): OpenItem {
    const { key, label } = getProblemField(problem, settings);
    return {
      key: JSON.stringify(problem),
      label:
        'geneName' in problem ? (
          <>
            <GeneSymbol>{problem.geneName}</GeneSymbol> {label}
          </>
        ) : (
          label
        ),
      onPress() {
        if (isMissingFromDesign(problem))
          navigation.navigate('DesignTable', { experimentId: data.experiment.id });
        else setActiveFieldKey(key);
      },
    };
  }

  return (
    <ValidationSummaryBar
      title={`${formatCount(problems.length, 'input')} missing`}
      items={problems.map(createJumpLink)}
    />
  );
}

export function PlanFooter({ saveError, onRun }: PlanFooterProps) {
  const { problems } = usePlanFormContext();
  const [progress, setProgress] = useState<AnalysisProgress | null>(null);
  return (
    <BottomActionBar>
      <MissingInputs />
      <SaveErrorBanner error={saveError} />
      {progress && <AnalysisProgressBar progress={progress} />}
      <Button
        label="Run analysis"
        isDisabled={problems.length > 0}
        onPress={() => onRun(setProgress).finally(() => setProgress(null))}
      />
    </BottomActionBar>
  );
}
