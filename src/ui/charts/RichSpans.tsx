import { createRichText, type RichText, type TextRun } from '../../domain/charts/richText';
import { GeneSymbol, Span } from '../content/Text';

/** Content of a `Text`. In a string, statistical symbols such as n and p become italic. */
export function RichSpans({ text }: { text: string | TextRun | RichText }) {
  return createRichText(text).map((run, index) => {
    if (run.isItalic) return <GeneSymbol key={index}>{run.text}</GeneSymbol>;
    if (!run.isBold) return run.text;
    return (
      <Span key={index} weight="600">
        {run.text}
      </Span>
    );
  });
}
