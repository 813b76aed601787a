import Check from 'lucide-react-native/icons/check';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { OpenFlag } from '../../domain/dataChecks/flag';
import { formatCount } from '../../domain/formatNumber';
import { countExcludedWells, countLeftOutSamples } from '../../domain/results/resultDesign';
import { listResultNotes, type ResultNote } from '../../domain/results/resultNotes';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { GeneSymbol } from '../../ui/content/Text';
import { Banner } from '../../ui/feedback/Banner';
import { Sheet } from '../../ui/sheets/Sheet';
import { SIZE } from '../../ui/theme/tokens';
import { useStackNavigation } from '../common/routes';
import { ListBlock } from './ElementList';
import { useOpenResult } from './resultContext';

function useFlagNavigation(): (flag: OpenFlag) => void {
  const navigation = useStackNavigation();
  const { experimentId } = useOpenResult().item;
  return (flag) => {
    if (flag.kind === 'well') navigation.navigate('PlateQc', { importId: flag.importId });
    else navigation.navigate('ReferenceChecks', { experimentId });
  };
}

function renderNote(note: ResultNote, index: number, openFlag: (flag: OpenFlag) => void) {
  const { flag } = note;
  return (
    <ListRow
      key={index}
      icon={note.isWarning ? TriangleAlert : Info}
      titleColor={note.isWarning ? 'warning' : undefined}
      title={note.title}
      subtitle={note.message}
      onPress={flag && (() => openFlag(flag))}
    />
  );
}

/** Counts open flags and left-out samples above the charts. Renders nothing if there are none. */
export function ResultWarningBanner() {
  const { result, cqTerm } = useOpenResult();
  const openFlag = useFlagNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leftOutCount = countLeftOutSamples(result);
  const summaries = [
    result.openFlags.length > 0 && formatCount(result.openFlags.length, 'open flag'),
    leftOutCount > 0 && `${formatCount(leftOutCount, 'sample')} left out`,
  ].filter(Boolean);
  if (summaries.length === 0) return null;
  return (
    <ListBlock>
      <Banner
        tone="warning"
        title={summaries.join(', ')}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet
          title="To review"
          subtitle="As when this result was saved"
          onClose={() => setIsSheetOpen(false)}
        >
          <ListSection leadingWidth={SIZE.icon}>
            {listResultNotes(result, cqTerm)
              .filter(({ isWarning }) => isWarning)
              .map((note, index) => renderNote(note, index, openFlag))}
          </ListSection>
        </Sheet>
      )}
    </ListBlock>
  );
}

function ReferenceGenesText() {
  const { referenceGeneNames } = useOpenResult().result.settings;
  return (
    <>
      Normalised to <GeneSymbol>{referenceGeneNames.join(', ')}</GeneSymbol>
    </>
  );
}

/** The data checks, limitations and source files of the result. */
export function ResultNotes() {
  const { item, result, cqTerm } = useOpenResult();
  const openFlag = useFlagNavigation();
  const sources = [
    ...(result.isSimulated ? ['Simulated data'] : []),
    `${formatCount(countExcludedWells(result), 'well')} excluded`,
    ...new Set(item.sourceFileNames),
  ];
  return (
    <ListBlock>
      <SectionHeader title="About this result" />
      <ListSection leadingWidth={SIZE.icon}>
        {result.openFlags.length === 0 && (
          <ListRow icon={Check} titleColor="accent" title="No open data-check flags" />
        )}
        {listResultNotes(result, cqTerm).map((note, index) => renderNote(note, index, openFlag))}
        <ListRow
          icon={FileChartColumn}
          title={<ReferenceGenesText />}
          subtitle={sources.join(' · ')}
        />
      </ListSection>
    </ListBlock>
  );
}
