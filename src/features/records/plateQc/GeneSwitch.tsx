import { ScrollView, StyleSheet } from 'react-native';
import { GeneSymbol } from '../../../ui/content/Text';
import { Chip } from '../../../ui/controls/Chip';
import { SIZE, SPACING } from '../../../ui/theme/tokens';

type GeneSwitchProps = {
  geneNames: readonly string[];
  geneName: string;
  onChange: (geneName: string) => void;
};

export function GeneSwitch({ geneNames, geneName, onChange }: GeneSwitchProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="Gene shown"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {geneNames.map((name) => (
        <Chip
          key={name}
          isPill
          label={<GeneSymbol>{name}</GeneSymbol>}
          isSelected={name === geneName}
          onPress={() => onChange(name)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chip: { maxWidth: 180 },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  content: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SIZE.screenMargin,
    paddingVertical: SPACING.xs,
  },
});
