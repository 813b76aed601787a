import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '../theme/tokens';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const OPEN_TIMING = { duration: DURATION_MS.sheet, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in, and calls `onDismiss` when the user drags it down. */
export function useSheetMotion(onDismiss: () => void) {
  const travelDistance = useWindowDimensions().height / 2;
  const offsetY = useSharedValue(travelDistance);
  useEffect(() => offsetY.set(withTiming(0, OPEN_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      // The sheet also returns after a dismissal, because `onDismiss` may ask first.
      offsetY.set(withTiming(0, OPEN_TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / travelDistance }));
  return { dragGesture, panelStyle, scrimStyle };
}
