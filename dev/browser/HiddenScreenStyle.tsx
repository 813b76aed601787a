const HIDDEN_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }
`;

/**
 * Keeps a covered screen laid out, as a phone does. React Navigation hides it with `display: none`
 * in a browser. List rows then measure zero, and a long list mounts rows until React aborts.
 */
export function HiddenScreenStyle() {
  return <style>{HIDDEN_SCREEN_CSS}</style>;
}
