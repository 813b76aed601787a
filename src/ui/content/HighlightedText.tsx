import { createContext, useContext } from 'react';
import { splitAtMatches } from '../../domain/search';
import { useTheme } from '../theme/theme';
import { Span } from './Text';

export const SearchTermsContext = createContext<readonly string[]>([]);

/** Content of a `Text` that marks the terms of the enclosing list's search. */
export function HighlightedText({ text, isItalic }: { text: string; isItalic?: boolean }) {
  const { colors } = useTheme();
  const searchTerms = useContext(SearchTermsContext);
  if (searchTerms.length === 0) return text;
  return splitAtMatches(text, searchTerms).map((segment, index) =>
    segment.isMatch ? (
      <Span
        key={index}
        isItalic={isItalic}
        color="textPrimary"
        style={{ backgroundColor: colors.searchHighlight }}
      >
        {segment.text}
      </Span>
    ) : (
      segment.text
    ),
  );
}
