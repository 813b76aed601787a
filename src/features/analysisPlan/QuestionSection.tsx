import { StyleSheet, View } from 'react-native';
import { formatQuestionName } from '../../domain/analysis/analysisText';
import { applyQuestion } from '../../domain/analysis/planFactors';
import { planSettingsSchema } from '../../domain/analysis/planSettings';
import { formatPlannedTest } from '../../domain/analysis/planText';
import { RichSpans } from '../../ui/charts/RichSpans';
import { Text } from '../../ui/content/Text';
import { Chip } from '../../ui/controls/Chip';
import { SPACING } from '../../ui/theme/tokens';
import { usePlanFormContext } from './usePlanForm';

export function QuestionSection() {
  const { settings, design, updateSettings } = usePlanFormContext();
  return (
    <>
      <View role="radiogroup" aria-label="Question" style={styles.chips}>
        {planSettingsSchema.shape.question.options.map((question) => (
          <Chip
            key={question}
            label={formatQuestionName(question)}
            isSelected={question === settings.question}
            onPress={() => updateSettings(applyQuestion(settings, design, question))}
            style={styles.chip}
          />
        ))}
      </View>
      <Text variant="subheadline" color="textSecondary" aria-live="polite" style={styles.sentence}>
        <RichSpans text={formatPlannedTest(settings)} />
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  sentence: { paddingHorizontal: SPACING.xs },
});
