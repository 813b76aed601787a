import { StyleSheet, View } from 'react-native';
import { CardListItem } from '../../ui/content/CardListItem';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { VirtualList } from '../../ui/content/VirtualList';
import { SPACING } from '../../ui/theme/tokens';
import { useStackNavigation } from '../common/routes';
import { SWATCH_SIZE, TemplateRow } from './TemplateRow';
import type { Template, TemplateSection } from './templateSections';

type TemplateEntry = { section: TemplateSection; template: Template };
type TemplateListProps = { sections: readonly TemplateSection[]; margin: number };

const ESTIMATED_ROW_HEIGHT = 64;
const PRIMER_SEPARATOR_INSET = SPACING.lg + SWATCH_SIZE + SPACING.md;

function TemplateListItem({ section, template }: TemplateEntry) {
  const navigation = useStackNavigation();
  const isFirst = template === section.templates[0];
  const params = { templateType: section.type, templateId: template.id };
  return (
    <>
      {isFirst && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} detail={section.detail} />
        </View>
      )}
      <CardListItem
        isFirst={isFirst}
        isLast={template === section.templates.at(-1)}
        separatorInset={section.type === 'primerTemplate' ? PRIMER_SEPARATOR_INSET : undefined}
      >
        <TemplateRow
          template={template}
          onPress={() => navigation.navigate('TemplateEditor', params)}
        />
      </CardListItem>
    </>
  );
}

export function TemplateList({ sections, margin }: TemplateListProps) {
  const entries = sections.flatMap((section) =>
    section.templates.map((template) => ({ section, template })),
  );
  return (
    <VirtualList
      data={entries}
      extraData={sections}
      keyExtractor={(entry) => entry.template.id}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      contentContainerStyle={{
        paddingLeft: margin,
        paddingRight: margin,
        paddingBottom: SPACING.xxl,
      }}
      renderItem={({ item }) => <TemplateListItem {...item} />}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingVertical: SPACING.md + SPACING.xxs } });
