import type { AnalysisProgress } from '../../domain/analysis/analyseExperiment';
import { formatCount } from '../../domain/formatNumber';
import { ProgressBar } from '../../ui/content/ProgressBar';
import { Text } from '../../ui/content/Text';

export function AnalysisProgressBar({ progress }: { progress: AnalysisProgress }) {
  return (
    <>
      <Text variant="subheadline" color="textSecondary">
        {`Analysed ${progress.completedGeneCount} of ${formatCount(progress.geneCount, 'gene')}`}
      </Text>
      <ProgressBar
        accessibilityLabel="Analysis progress"
        fraction={progress.completedGeneCount / progress.geneCount}
      />
    </>
  );
}
