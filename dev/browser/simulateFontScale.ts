import { Dimensions, type TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null; stateNode: unknown };

/** Matches each outermost `Text` and each `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"]';

/** React Native for Web drops the scaling props, so they are read from the element's React fiber. */
function getMaxFontScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
  let fiber = (Reflect.get(element, fiberKey) as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (!allowFontScaling) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

/** Applies `localStorage.fontScale` as a phone applies its system text size. */
export function simulateFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale'));
  if (!fontScale) return;

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach((element) => {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    });
  }).observe(document.body, { childList: true, subtree: true });
}
