import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { Row } from '../../ui/layout/Row';
import { AnalysisProgressBar } from '../common/AnalysisProgressBar';
import { useOpenResult } from './resultContext';
import type { ResultActionsProps } from './ResultHeader';
import { useRerun } from './useRerun';

/** The footer of a stale result. The wide layout has Chart and Export in its header. */
export function StaleResultFooter({ isWideLayout, onOpenSheet }: ResultActionsProps) {
  const { rerunPlan, progress } = useRerun(useOpenResult().item);
  return (
    <BottomActionBar>
      {progress && <AnalysisProgressBar progress={progress} />}
      <Row>
        {!isWideLayout && (
          <>
            <IconButton
              icon={SlidersHorizontal}
              accessibilityLabel="Chart"
              onPress={() => onOpenSheet('chart')}
            />
            <Button
              flex={1}
              variant="secondary"
              icon={Share}
              label="Export"
              onPress={() => onOpenSheet('export')}
            />
          </>
        )}
        <Button flex={1.2} icon={RefreshCw} label="Rerun" onPress={rerunPlan} />
      </Row>
    </BottomActionBar>
  );
}

export function ResultFooter({ onOpenSheet }: ResultActionsProps) {
  return (
    <BottomActionBar>
      <Row>
        <Button
          flex={1}
          variant="secondary"
          icon={SlidersHorizontal}
          label="Chart"
          onPress={() => onOpenSheet('chart')}
        />
        <Button flex={1.45} icon={Share} label="Export" onPress={() => onOpenSheet('export')} />
      </Row>
    </BottomActionBar>
  );
}
