import { useState } from 'react';
import { getNameKey } from '../../domain/names';
import type { ChannelQuestion } from '../../domain/resultImport/matchRows';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { GeneSymbol } from '../../ui/content/Text';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { PreviewSection, type JumpTargetProps } from './PreviewSection';
import type { SectionProps } from './useImportDraft';

function ChannelRow({
  question,
  onAnswer,
}: {
  question: ChannelQuestion;
  onAnswer: (channelName: string | null) => void;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const geneName = question.geneName || 'No gene';
  const options = [
    ...question.channelNames.map((value) => ({ value, label: value || 'Unnamed rows' })),
    { value: null, label: 'Not in the file' },
  ];
  const answerLabel = options.find(({ value }) => value === question.answer)?.label;
  return (
    <>
      <ListRow
        title={<GeneSymbol>{geneName}</GeneSymbol>}
        value={answerLabel ?? 'Choose'}
        valueColor={answerLabel ? undefined : 'warning'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<ChannelQuestion['answer']>
          title={geneName}
          subtitle="Which dye or name in the file is this gene?"
          options={options}
          value={question.answer}
          onChange={(value) => onAnswer(value ?? null)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Asks which of a multiplex well's rows belongs to each gene that the file does not name. */
export function ChannelSection({ ref, plan, draft }: SectionProps & JumpTargetProps) {
  if (plan.channelQuestions.length === 0) return null;

  function setChannel(geneName: string, channelName: string | null): void {
    draft.updateChoices({
      channelNamesByGeneKey: new Map(draft.choices.channelNamesByGeneKey).set(
        getNameKey(geneName),
        channelName,
      ),
    });
  }

  return (
    <PreviewSection ref={ref} title="Match genes" detail="Dye or name in the file">
      <ListSection>
        {plan.channelQuestions.map((question) => (
          <ChannelRow
            key={question.geneName}
            question={question}
            onAnswer={(channelName) => setChannel(question.geneName, channelName)}
          />
        ))}
      </ListSection>
    </PreviewSection>
  );
}
