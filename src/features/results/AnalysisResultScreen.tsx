import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useQuery } from '../../data/hooks';
import { getResultStaleness } from '../../data/queries/resultStaleness';
import { getSavedResult, type SavedResult } from '../../data/queries/savedResults';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { usePane } from '../../ui/layout/pane';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { QueryScreen } from '../common/QueryScreen';
import type { ScreenProps } from '../common/routes';
import { ChartOptionsSheet } from './ChartOptionsSheet';
import { useContentWidth } from './ElementList';
import { ExportSheet } from './export/ExportSheet';
import { MethodsSheet } from './export/MethodsSheet';
import { Log2Toggle } from './Log2Toggle';
import { ResultBody, type ResultView } from './ResultBody';
import { ResultContext, useResultContextValue } from './resultContext';
import { ResultFooter, StaleResultFooter } from './ResultFooter';
import { ResultHeader, type ResultSheetName } from './ResultHeader';
import { isResultStale } from './StalenessBanner';

const VIEW_OPTIONS = [
  { value: 'cards', label: 'Cards' },
  { value: 'facets', label: 'Facets' },
  { value: 'table', label: 'Table' },
] as const;

function ViewToolbar({
  view,
  onChange,
}: {
  view: ResultView;
  onChange: (view: ResultView) => void;
}) {
  return (
    <Row style={{ width: useContentWidth(), alignSelf: 'center', paddingBottom: 10 }}>
      <SegmentedControl
        accessibilityLabel="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={onChange}
        style={{ flex: 1 }}
      />
      {view !== 'table' && <Log2Toggle />}
    </Row>
  );
}

function ResultContent({ savedResult }: { savedResult: SavedResult }) {
  const { width, height } = useWindowDimensions();
  const isWideLayout = usePane().isWide && width > height;
  const [view, setView] = useState<ResultView>('cards');
  const [sheetName, setSheetName] = useState<ResultSheetName | null>(null);
  const staleness = useQuery(getResultStaleness, savedResult.item.id);
  const isStale = isResultStale(staleness);
  const actionsProps = { isWideLayout, isStale, onOpenSheet: setSheetName };
  const Footer = isStale ? StaleResultFooter : ResultFooter;
  const closeSheet = () => setSheetName(null);
  return (
    <ResultContext value={useResultContextValue(savedResult)}>
      <Screen
        surface={isWideLayout ? 'surface' : 'background'}
        header={<ResultHeader {...actionsProps} />}
        footer={(isStale || !isWideLayout) && <Footer {...actionsProps} />}
      >
        {!isWideLayout && <ViewToolbar view={view} onChange={setView} />}
        <ResultBody view={isWideLayout ? 'wide' : view} staleness={staleness} />
        {sheetName === 'chart' && (
          <ChartOptionsSheet onChangeFacets={() => setView('facets')} onClose={closeSheet} />
        )}
        {sheetName === 'export' && (
          <ExportSheet
            isStale={isStale}
            onOpenMethods={() => setSheetName('methods')}
            onClose={closeSheet}
          />
        )}
        {sheetName === 'methods' && <MethodsSheet onClose={closeSheet} />}
      </Screen>
    </ResultContext>
  );
}

export function AnalysisResultScreen({ route }: ScreenProps<'AnalysisResult'>) {
  return (
    <QueryScreen query={useQuery(getSavedResult, route.params.resultId)} title="Result">
      {(savedResult) => <ResultContent key={route.params.resultId} savedResult={savedResult} />}
    </QueryScreen>
  );
}
