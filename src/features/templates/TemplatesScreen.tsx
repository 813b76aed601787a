import Dna from 'lucide-react-native/icons/dna';
import Grip from 'lucide-react-native/icons/grip';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import type { TemplateType } from '../../data/commands/templates';
import { useCatalogQuery } from '../../data/hooks';
import { parseSearchTerms } from '../../domain/search';
import { SearchTermsContext } from '../../ui/content/HighlightedText';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { usePane } from '../../ui/layout/pane';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { MenuSheet } from '../../ui/sheets/MenuSheet';
import { SPACING } from '../../ui/theme/tokens';
import { useStackNavigation } from '../common/routes';
import { TemplateList } from './TemplateList';
import { listTemplateSections, type TemplateTab } from './templateSections';

type LibraryContentProps = {
  tab: TemplateTab;
  searchText: string;
  margin: number;
  onClearSearch: () => void;
};

const TAB_OPTIONS: { value: TemplateTab; label: string }[] = [
  { value: 'primers', label: 'Primers' },
  { value: 'protocols', label: 'Protocols' },
];

const EMPTY_MESSAGES: Record<TemplateTab, string> = {
  primers: 'Save a gene once. Plates and analyses then know its role and efficiency.',
  protocols: 'Save an RT protocol or a qPCR recipe to reuse it in any run or plate.',
};

function CreateBar({ tab }: { tab: TemplateTab }) {
  const navigation = useStackNavigation();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const openEditor = (templateType: TemplateType) =>
    navigation.navigate('TemplateEditor', { templateType });
  const protocolActions = [
    { label: 'RT protocol', icon: Dna, onPress: () => openEditor('rtTemplate') },
    { label: 'qPCR recipe', icon: Grip, onPress: () => openEditor('qpcrTemplate') },
  ];
  return (
    <BottomActionBar>
      {tab === 'primers' ? (
        <Button icon={Plus} label="New primer" onPress={() => openEditor('primerTemplate')} />
      ) : (
        <Button icon={Plus} label="New protocol" onPress={() => setIsChoosingType(true)} />
      )}
      {isChoosingType && (
        <MenuSheet
          title="New protocol"
          actions={protocolActions}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </BottomActionBar>
  );
}

function LibraryContent({ tab, searchText, margin, onClearSearch }: LibraryContentProps) {
  const searchTerms = parseSearchTerms(searchText);
  const sections = useCatalogQuery(listTemplateSections, tab, searchTerms);
  if (sections.some((section) => section.templates.length > 0)) {
    return (
      <SearchTermsContext value={searchTerms}>
        <TemplateList key={tab} sections={sections} margin={margin} />
      </SearchTermsContext>
    );
  }
  if (searchTerms.length === 0) {
    return <EmptyState icon={Library} title={`No ${tab} yet`} message={EMPTY_MESSAGES[tab]} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message={`None of your ${tab} has that name.`}
    >
      <Button variant="tonal" label="Clear search" onPress={onClearSearch} />
    </EmptyState>
  );
}

export function TemplatesScreen() {
  const { margin } = usePane();
  const [tab, setTab] = useState<TemplateTab>('primers');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const searchButton = (
    <IconButton
      icon={isSearching ? X : Search}
      accessibilityLabel={isSearching ? 'Close search' : 'Search'}
      onPress={() => setSearchText(isSearching ? null : '')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Templates" actions={searchButton} />}
      footer={<CreateBar tab={tab} />}
    >
      <View style={{ paddingHorizontal: margin, paddingVertical: SPACING.xs, gap: SPACING.sm }}>
        <SegmentedControl
          accessibilityLabel="Kind of template"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
        {isSearching && (
          <SearchField
            autoFocus
            placeholder={`Search ${tab}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </View>
      <LibraryContent
        tab={tab}
        searchText={searchText ?? ''}
        margin={margin}
        onClearSearch={() => setSearchText('')}
      />
    </Screen>
  );
}
