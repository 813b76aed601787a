import { createContext, useContext } from 'react';
import { useTheme } from './theme';

/** What a component is drawn on: a grey screen, a white screen or sheet, or a card. */
type Surface = 'background' | 'surface' | 'card';

export const SurfaceContext = createContext<Surface>('background');

/** Returns the fill that separates a field from the surface behind it. */
export function useFieldFill(): string {
  const { scheme, colors } = useTheme();
  const surface = useContext(SurfaceContext);
  if (surface === 'background') return colors.surface;
  return scheme === 'light' ? colors.background : colors.controlFill;
}
