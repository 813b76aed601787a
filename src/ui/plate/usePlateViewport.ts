import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { FULL_VIEWPORT, type Viewport } from '../../domain/plates/viewport';

export type PlateViewport = ReturnType<typeof usePlateViewport>;

/** `liveViewport` follows a gesture on the UI thread. `viewport` takes its value on release. */
export function usePlateViewport() {
  const [viewport, commitViewport] = useState(FULL_VIEWPORT);
  const liveViewport = useSharedValue(FULL_VIEWPORT);

  function setViewport(nextViewport: Viewport): void {
    liveViewport.set(nextViewport);
    commitViewport(nextViewport);
  }

  return { viewport, liveViewport, commitViewport, setViewport };
}
