const GENE_SYMBOL_CSS = `
  span[style*='Italic'] {
    font-feature-settings: 'ss04';
  }
`;

/**
 * Applies stylistic set 4 to gene symbols, as a phone does. react-native-web passes `fontVariant`
 * to the CSS property `font-variant`, which has no value `stylistic-four`.
 */
export function GeneSymbolStyle() {
  return <style>{GENE_SYMBOL_CSS}</style>;
}
