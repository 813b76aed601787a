import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/Services';

/** Keeps the display on while the calling screen is focused. */
export function useKeepScreenAwake(): void {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
}
